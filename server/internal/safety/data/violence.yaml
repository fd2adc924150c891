refused: {en: "kill, gun"}
