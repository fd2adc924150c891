languages: {en: English, hi: हिन्दी, ml: മലയാളം, fr: Français}

themes:
  animals: {en: Animals, hi: जानवर, ml: മൃഗങ്ങൾ, fr: Animaux}
  school: {en: School, hi: स्कूल, ml: സ്കൂൾ, fr: École}
  family: {en: Family, hi: परिवार, ml: കുടുംബം, fr: Famille}
  trains: {en: Trains, hi: रेलगाड़ी, ml: തീവണ്ടി, fr: Trains}
  dragons: {en: Dragons, hi: ड्रैगन, ml: ഡ്രാഗൺ, fr: Dragons}
  familiar_words: {en: Our words, hi: हमारे शब्द, ml: നമ്മുടെ വാക്കുകൾ, fr: Nos mots}
  custom: {en: My idea, hi: मेरी कल्पना, ml: എന്റെ ആശയം, fr: Mon idée}

morals:
  kindness: {en: Kindness, hi: दयालुता, ml: ദയ, fr: Gentillesse}
  confidence: {en: Confidence, hi: आत्मविश्वास, ml: ആത്മവിശ്വാസം, fr: Confiance en soi}
  patience: {en: Patience, hi: धीरज, ml: ക്ഷമ, fr: Patience}
  teamwork: {en: Teamwork, hi: मिल-जुलकर काम, ml: ഒത്തൊരുമ, fr: Entraide}
  feelings: {en: Understanding feelings, hi: भावनाओं को समझना, ml: വികാരങ്ങൾ അറിയൽ, fr: Comprendre les émotions}
  sharing: {en: Sharing, hi: बाँटना, ml: പങ്കുവയ്ക്കൽ, fr: Partage}
  honesty: {en: Honesty, hi: ईमानदारी, ml: സത്യസന്ധത, fr: Honnêteté}
  courage: {en: Courage, hi: हिम्मत, ml: ധൈര്യം, fr: Courage}
  gratitude: {en: Gratitude, hi: आभार, ml: നന്ദി, fr: Gratitude}
  perseverance: {en: Trying again, hi: लगन, ml: പരിശ്രമം, fr: Persévérance}
  apology: {en: Saying sorry, hi: माफ़ी माँगना, ml: മാപ്പു പറയൽ, fr: Demander pardon}
  nature: {en: Caring for nature, hi: प्रकृति की देखभाल, ml: പ്രകൃതിസ്നേഹം, fr: Respect de la nature}
