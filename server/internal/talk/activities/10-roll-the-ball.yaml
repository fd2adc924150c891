id: roll-the-ball
skill: turn_taking
title: 'To me, to you'
summary: 'Roll a pretend ball, and some words with it.'
icon: {prop: ball}

steps:
  - scene:
      setting: playground
      sky: morning
      shot: close
      seed: 5
      figures:
        - {role: child, pose: kneel, expression: happy}
        - {prop: ball}
    altText: '{{.Child}} gets ready to roll a ball.'
    2-3:
      en: 'Roll to you… Roll to me!'
      hi: 'गेंद तुम्हारी… अब गेंद मेरी!'
      ml: 'പന്ത് അങ്ങോട്ട്… പന്ത് ഇങ്ങോട്ട്!'
      fr: 'Le ballon à toi… Le ballon à moi !'
      tip: 'Roll a pretend ball, hold out your hands, and wait for it to come back.'
    4-5:
      en: 'I roll the ball to you. Whose turn is it now?'
      hi: 'मैंने गेंद तुम्हारी ओर लुढ़काई। अब किसकी बारी?'
      ml: 'ഞാൻ പന്ത് ഉരുട്ടിത്തന്നു. ഇനി ആരാ ഉരുട്ടേണ്ടത്?'
      fr: 'Je fais rouler le ballon vers toi. C’est à qui, maintenant ?'
      tip: 'A real ball or a rolled-up sock shows whose turn it is.'
    6-8:
      en: 'Whoever has the ball does the talking. Catch! What made you laugh today?'
      hi: 'जिसके पास गेंद, उसी की बात। लो पकड़ो! आज किस बात पर हँसी आई?'
      ml: 'പന്ത് കിട്ടുന്നയാൾ സംസാരിക്കണം. പിടിച്ചോ! ഇന്ന് എന്തു കണ്ടിട്ടാ ചിരിച്ചത്?'
      fr: 'Qui a le ballon a la parole. Attrape ! Qu’est-ce qui t’a fait rire aujourd’hui ?'
      tip: 'Pass a real ball or a rolled-up sock. The one without it listens.'

  - scene:
      setting: garden
      sky: afternoon
      shot: medium
      seed: 6
      figures:
        - {role: child, pose: offer, expression: laugh, heldProp: ball}
      people: [{pose: sit, expression: happy, mood: happy}]
    altText: '{{.Child}} passes the ball to {{.Helper}}.'
    2-3:
      en: 'Your turn. And now… {{.Helper}}!'
      hi: 'पहले तुम। और अब… {{.Helper}}!'
      ml: 'ആദ്യം നീ. ഇനി… {{.Helper}}!'
      fr: 'À toi. Et maintenant… {{.Helper}} !'
      tip: 'Point to each player in turn, and pause before the name.'
    4-5:
      en: 'You, then me, then {{.Helper}}. Who comes next?'
      hi: 'पहले तुम, फिर मैं, फिर {{.Helper}}। अब कौन?'
      ml: 'ആദ്യം നീ, പിന്നെ ഞാൻ, പിന്നെ {{.Helper}}. അടുത്തതാരാ?'
      fr: 'Toi, puis moi, puis {{.Helper}}. Et ensuite, c’est à qui ?'
      tip: 'Let {{.Child}} call out the turns, and wait to be called.'
    6-8:
      en: 'Send the ball to {{.Helper}} with a question. What would you like to know?'
      hi: 'गेंद के साथ {{.Helper}} को एक सवाल भी भेजो। क्या पूछना है?'
      ml: 'അടുത്തത് {{.Helper}}. പന്തിന്റെ കൂടെ ഒരു ചോദ്യവും വേണം. എന്തു ചോദിക്കും?'
      fr: 'Le ballon est pour {{.Helper}}, avec une question. Que veux-tu savoir ?'
      tip: 'Answer in their voice, and roll a question back.'

  - subject: word
    scene:
      setting: beach
      sky: afternoon
      shot: medium
      seed: 1
      figures:
        - {role: child, pose: run, expression: laugh}
        - {prop: ball}
    altText: '{{.Child}} chases the ball along the beach.'
    2-3:
      en: 'Catch my word: ‘{{.Item}}’!'
      hi: 'मेरा शब्द पकड़ो: ‘{{.Item}}’!'
      ml: 'ഈ വാക്ക് പിടിച്ചോ: ‘{{.Item}}’!'
      fr: 'Attrape mon mot : “{{.Item}}” !'
      tip: 'Push the word across with your hands. Any sound sends it back.'
    4-5:
      en: 'I’m rolling you a word: ‘{{.Item}}’. Roll one back!'
      hi: 'गेंद के साथ एक शब्द आया: ‘{{.Item}}’। अब तुम एक भेजो!'
      ml: 'പന്തിന്റെ കൂടെ ഒരു വാക്ക്: ‘{{.Item}}’. ഇനി ഒന്ന് ഇങ്ങോട്ട്!'
      fr: 'Je t’envoie un mot : “{{.Item}}”. Renvoie-m’en un !'
      tip: 'Catch the word by repeating it, then roll a new one.'
    6-8:
      en: 'I roll you ‘{{.Item}}’. Roll back the first word it makes you think of.'
      hi: 'मेरा शब्द है ‘{{.Item}}’। इसे सुनकर जो शब्द सूझे, वह वापस भेजो।'
      ml: 'എന്റെ വാക്ക് ‘{{.Item}}’. അതു കേട്ടപ്പോൾ ഓർമ്മ വന്ന വാക്ക് തിരിച്ചു താ.'
      fr: 'Je t’envoie “{{.Item}}”. Renvoie-moi le premier mot qui te vient à l’esprit.'
      tip: 'Keep the chain going, and see how far from the first word you end up.'

  - scene:
      setting: meadow
      sky: afternoon
      shot: medium
      seed: 2
      figures:
        - {role: child, pose: hold, expression: smile, heldProp: ball}
        - {creature: puppy, mood: sad, facing: left}
    altText: 'A puppy waits while {{.Child}} holds the ball.'
    2-3:
      en: 'Wait, puppy. Wait… Your turn!'
      hi: 'रुको, पिल्ले। रुको… अब तुम्हारी बारी!'
      ml: 'നിൽക്ക്, നായ്ക്കുട്ടീ… ഇനി നീ!'
      fr: 'Attends, petit chien… À toi !'
      tip: 'Stretch out the waiting, and let {{.Child}} end it with a sound.'
    4-5:
      en: 'The puppy wants a turn too. What can we tell it?'
      hi: 'पिल्ले को भी खेलना है। उससे क्या कहें?'
      ml: 'നായ്ക്കുട്ടിക്കും കളിക്കണം. അതിനോട് എന്തു പറയും?'
      fr: 'Le chiot veut jouer aussi. Qu’est-ce qu’on lui dit ?'
      tip: 'Be the puppy, and wait to be told that it’s your turn.'
    6-8:
      en: 'The puppy hasn’t had a turn yet. How can we make the game fair?'
      hi: 'पिल्ले की बारी अब तक नहीं आई। क्या करें कि सबको मौका मिले?'
      ml: 'നായ്ക്കുട്ടിക്ക് ഇതുവരെ പന്ത് കിട്ടിയില്ല. എല്ലാവർക്കും കിട്ടാൻ എന്തു ചെയ്യാം?'
      fr: 'Le chiot n’a pas encore joué. Comment faire pour que ce soit juste ?'
      tip: 'Link it to a real game. Take turns to suggest a rule.'

  - storyPage: 5
    subject: creature
    scene:
      setting: playground
      sky: sunset
      shot: medium
      seed: 3
      figures:
        - {role: child, pose: cheer, expression: laugh}
        - {prop: ball}
        - {creature: robot, mood: happy, facing: left}
    altText: '{{.Child}} plays ball with a little {{.Companion}}.'
    2-3:
      en: 'To the {{.Companion}}… {{.Item}}! To you…'
      hi: '{{.Companion.Oblique}} की बारी… {{.Item}}! अब तुम…'
      ml: 'ഇനി {{.Companion}}… {{.Item}}! ഇനി നീ…'
      fr: 'Pour {{elideWord "le" .Companion}}… {{.Item}} ! Pour toi…'
      tip: 'Roll your pretend ball to the picture, and then to {{.Child}}.'
    4-5:
      en: 'If the {{.Companion}} catches it: {{.Item}}! What’s your catching sound?'
      hi: 'गेंद {{.Companion.Oblique}} को मिले, तो: {{.Item}}! और तुम्हें मिले, तो?'
      ml: '{{.Companion}} പന്ത് പിടിച്ചാൽ: {{.Item}}! നീ പിടിച്ചാലോ?'
      fr: 'Si {{elideWord "le" .Companion}} l’attrape : {{.Item}} ! Et toi, tu fais quel bruit ?'
      tip: 'Give everyone a catching sound, and go round again.'
    6-8:
      en: 'One sentence each! One day, the {{.Companion}} found a magic ball…'
      hi: 'एक वाक्य मेरा, एक तुम्हारा! एक दिन {{.Companion.Oblique}} को जादुई गेंद मिली…'
      ml: 'ഓരോ വാക്യം മാറിമാറി! ഒരു ദിവസം {{.Companion}} ഒരു മാന്ത്രികപ്പന്ത് കണ്ടു…'
      fr: 'Une phrase à tour de rôle ! Un jour, {{elideWord "le" .Companion}} trouve un ballon magique…'
      tip: 'One sentence each. Build on what {{.Child}} has just said.'
