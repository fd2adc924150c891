id: you-tell-it
skill: little_sentences
title: 'You tell it'
summary: 'Tell a story together from its pictures.'
icon: {prop: book}

steps:
  - storyPage: 1
    scene:
      setting: beach
      sky: morning
      shot: medium
      seed: 3
      figures:
        - {role: child, pose: kneel, expression: happy}
        - {prop: sandcastle}
        - {creature: puppy, mood: happy, facing: left}
    altText: '{{.Child}} builds a sandcastle with a puppy.'
    2-3:
      en: 'Story time! Here’s {{.Child}}. And here’s…'
      hi: 'कहानी शुरू! यह है {{.Child}}। और यह…'
      ml: 'കഥ തുടങ്ങാം! ഇത് {{.Child}}. പിന്നെ ഇത്…'
      fr: 'Une histoire ! Voici {{.Child}}. Et voici…'
      tip: 'Point and pause. Put two or three words to whatever {{.Child}} notices.'
    4-5:
      en: 'Let’s tell it together. One day, {{.Child}}…'
      hi: 'चलो, मिलकर कहानी सुनाएँ। एक दिन {{.Child}} ने…'
      ml: 'നമുക്ക് ഒന്നിച്ച് കഥ പറയാം. ഒരു ദിവസം {{.Child}}…'
      fr: 'On raconte ensemble. Un jour, {{.Child}}…'
      tip: 'Start the sentence and wait. It needn’t match any book.'
    6-8:
      en: 'You’re the storyteller today. Where are we, and how does it all begin?'
      hi: 'आज कहानी तुम सुनाओ। यह कौन-सी जगह है, और शुरुआत कैसे होती है?'
      ml: 'ഇന്ന് നീ കഥ പറയ്. ഇത് എവിടെയാ? എങ്ങനെയാ തുടക്കം?'
      fr: 'Aujourd’hui, c’est toi qui racontes. Où sommes-nous, et comment tout commence ?'
      tip: 'Be the audience. A new version is as welcome as the old one.'

  - storyPage: 2
    scene:
      setting: beach
      sky: overcast
      shot: medium
      seed: 4
      figures:
        - {role: child, pose: stand, expression: worried}
        - {prop: sandcastle-fallen}
        - {prop: sea-wave, facing: left}
    altText: 'A wave knocks over the sandcastle, and {{.Child}} looks worried.'
    2-3:
      en: 'Oh! Look, look. What happened?'
      hi: 'अरे! देखो, देखो। क्या हुआ?'
      ml: 'അയ്യോ! നോക്കിക്കേ. എന്തു പറ്റി?'
      fr: 'Oh ! Regarde. Que se passe-t-il ?'
      tip: 'Let your face tell it. A gasp from {{.Child}} is part of the story.'
    4-5:
      en: 'And then… oh! What’s happening here?'
      hi: 'और फिर… अरे! यहाँ क्या हो रहा है?'
      ml: 'എന്നിട്ട്… അയ്യോ! ഇവിടെ എന്താ നടക്കുന്നത്?'
      fr: 'Et puis… oh ! Qu’est-ce qui se passe ici ?'
      tip: 'Repeat what you hear, and add one word.'
    6-8:
      en: 'Every story needs a problem. What’s the trouble in this one?'
      hi: 'हर कहानी में कोई मुश्किल आती है। इसमें क्या मुश्किल आई?'
      ml: 'എല്ലാ കഥയിലും ഒരു പ്രശ്നം കാണും. ഇതിൽ എന്താ പ്രശ്നം?'
      fr: 'Dans chaque histoire, il y a un problème. Ici, lequel ?'
      tip: 'React more than you ask. A gasp keeps a story going.'

  - storyPage: 4
    scene:
      setting: beach
      sky: afternoon
      shot: close
      seed: 5
      figures:
        - {role: child, pose: think, expression: thoughtful}
        - {prop: bucket}
    altText: '{{.Child}} looks at a bucket and thinks.'
    2-3:
      en: 'Hmm. Look at your face!'
      hi: 'हम्म। अपना चेहरा तो देखो!'
      ml: 'ഉം… ആ മുഖം നോക്കിക്കേ!'
      fr: 'Hum. Regarde ton visage !'
      tip: 'Copy the face in the picture, and say what you see in a few words.'
    4-5:
      en: 'Hmm, time for an idea. What could you do?'
      hi: 'हम्म, कोई तरकीब चाहिए। अब क्या करें?'
      ml: 'ഉം… ഒരു സൂത്രം വേണമല്ലോ. ഇനി എന്തു ചെയ്യും?'
      fr: 'Hum, il faut une idée. Que peux-tu faire ?'
      tip: 'Wait quietly. If it helps, offer two ideas to choose from.'
    6-8:
      en: 'Look at your face here. What are you thinking, and what’s the plan?'
      hi: 'यहाँ अपना चेहरा देखो। मन में क्या चल रहा है? क्या तरकीब सूझी?'
      ml: 'ഇവിടെ നിന്റെ മുഖം നോക്ക്. എന്താ ആലോചന? എന്തു സൂത്രമാ തോന്നിയത്?'
      fr: 'Regarde ton visage. À quoi penses-tu ? Quel est ton plan ?'
      tip: 'Thoughts are harder to tell than actions, so leave a long pause.'

  - storyPage: 5
    scene:
      setting: beach
      sky: afternoon
      shot: medium
      weather: rainbow
      seed: 6
      figures:
        - {role: child, pose: cheer, expression: laugh}
        - {prop: sandcastle}
      people: [{pose: wave, expression: laugh, mood: happy}]
    altText: '{{.Child}} and {{.Helper}} cheer beside a new sandcastle.'
    2-3:
      en: 'Hooray! {{.Child}} did it!'
      hi: 'वाह! {{.Child}} ने कर दिखाया!'
      ml: 'ഹായ്! {{.Child}} കലക്കി!'
      fr: 'Bravo ! {{.Child}} a réussi !'
      tip: 'Clap together. Repeat any word that you hear, and add one.'
    4-5:
      en: 'You did it! Tell me what you did.'
      hi: 'तुमने कर दिखाया! बताओ, तुमने क्या किया?'
      ml: 'കലക്കിയല്ലോ! നീ എന്താ ചെയ്തത്?'
      fr: 'Tu as réussi ! Raconte-moi ce que tu as fait.'
      tip: 'Say the answer back as a line from a storybook.'
    6-8:
      en: 'This is the big moment! How did you make things better?'
      hi: 'अब आया असली मोड़! तुमने सब ठीक कैसे किया?'
      ml: 'ഇതാണ് കഥയിലെ പ്രധാന ഭാഗം! നീ എങ്ങനെയാ എല്ലാം ശരിയാക്കിയത്?'
      fr: 'C’est le grand moment ! Comment as-tu arrangé les choses ?'
      tip: 'Offer a joining word when it’s needed: so, suddenly, at last.'

  - storyPage: 6
    scene:
      setting: beach
      sky: sunset
      shot: medium
      seed: 1
      figures:
        - {role: child, pose: sit, expression: content}
        - {creature: puppy, mood: asleep, facing: left}
        - {prop: shell}
    altText: '{{.Child}} rests beside the sleeping puppy at sunset.'
    2-3:
      en: 'All better now. The… end!'
      hi: 'सब ठीक हो गया। कहानी… खत्म!'
      ml: 'എല്ലാം ശരിയായി. കഥ… തീർന്നു!'
      fr: 'Tout va bien. L’histoire est… finie !'
      tip: 'Close your hands like a book, and leave the last word to {{.Child}}.'
    4-5:
      en: 'And in the end… How does our story finish?'
      hi: 'और आखिर में… हमारी कहानी कैसे खत्म हुई?'
      ml: 'അങ്ങനെ അവസാനം… നമ്മുടെ കഥ എങ്ങനെയാ തീർന്നത്?'
      fr: 'Et à la fin… Comment se termine notre histoire ?'
      tip: 'Let {{.Child}} have the last word. Then share your favourite part.'
    6-8:
      en: 'Tell me the ending. Has anything like this ever happened to you?'
      hi: 'अब अंत सुनाओ। क्या तुम्हारे साथ सच में कभी ऐसा कुछ हुआ है?'
      ml: 'ഇനി അവസാനം പറയ്. ശരിക്കും ഇതുപോലെ എപ്പോഴെങ്കിലും ഉണ്ടായിട്ടുണ്ടോ?'
      fr: 'Raconte-moi la fin. Ça t’est déjà arrivé pour de vrai, une chose pareille ?'
      tip: 'Link it to real life, and tell a little story of your own in return.'
