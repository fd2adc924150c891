id: ready-steady
skill: first_words
title: 'Ready, steady…'
summary: 'Pause, and let {{.Child}} start the train.'
icon: {creature: engine, mood: happy}

steps:
  - scene:
      setting: station
      sky: morning
      shot: medium
      seed: 4
      figures:
        - {role: child, pose: reach-up, expression: happy, heldProp: flag}
        - {creature: engine, mood: calm, facing: left}
    altText: '{{.Child}} holds up a green flag for a little engine.'
    2-3:
      en: 'The train’s waiting. Ready, steady…'
      hi: 'रेल खड़ी है। एक, दो…'
      ml: 'തീവണ്ടി റെഡി! ഒന്ന്, രണ്ട്…'
      fr: 'Le train attend. Un, deux…'
      tip: 'Stop before the last word and look expectant. Any sound starts the train.'
    4-5:
      en: 'The train is waiting for your word. Ready, steady…'
      hi: 'तुम्हारे कहने पर ही रेल चलेगी। एक, दो…'
      ml: 'നീ പറഞ്ഞാലേ തീവണ്ടി പോകൂ. ഒന്ന്, രണ്ട്…'
      fr: 'Le train attend ton signal. À vos marques, prêts…'
      tip: 'Leave the last word to {{.Child}}. After a good pause, say it yourself.'
    6-8:
      en: 'You’re the guard. Make the announcement: where is this train going?'
      hi: 'आज तुम गार्ड हो। घोषणा करो: यह रेल कहाँ जा रही है?'
      ml: 'ഇന്ന് നീയാണ് ഗാർഡ്. ഈ വണ്ടി എങ്ങോട്ടാണെന്ന് വിളിച്ചുപറയാമോ?'
      fr: 'C’est toi qui donnes le départ. Fais l’annonce : où va ce train ?'
      tip: 'Offer a station word to borrow, like ‘passenger’ or ‘platform’.'

  - scene:
      setting: railway
      sky: afternoon
      shot: wide
      seat: steam-train
      seed: 5
      figures:
        - {role: child, pose: wave, expression: laugh}
    altText: '{{.Child}} rides a steam train through the hills.'
    2-3:
      en: 'Choo, choo, choo… and stop!'
      hi: 'छुक-छुक, छुक-छुक… रुको!'
      ml: 'ഛുക് ഛുക്, ഛുക് ഛുക്… നിന്നു!'
      fr: 'Tchou, tchou, tchou… et stop !'
      tip: 'Rock together, then freeze. Wait for a wriggle or a word to go again.'
    4-5:
      en: 'Off we go! Shall we go fast or slow?'
      hi: 'रेल चल पड़ी! तेज़ चलें या धीरे?'
      ml: 'വണ്ടി വിട്ടു! വേഗം പോണോ, പതുക്കെ പോണോ?'
      fr: 'C’est parti ! On roule vite ou doucement ?'
      tip: 'Offer both words, then chug along at the speed {{.Child}} picks.'
    6-8:
      en: 'Is your train crawling, rattling or zooming? What else could it do?'
      hi: 'तुम्हारी रेल रेंग रही है या सरपट दौड़ रही है? और कैसे चल सकती है?'
      ml: 'നിന്റെ വണ്ടി ഇഴയുകയാണോ, കുതിക്കുകയാണോ? വേറെ എങ്ങനെയൊക്കെ പോകാം?'
      fr: 'Ton train se traîne, cahote ou file ? Que peut-il faire d’autre ?'
      tip: 'Take turns to find another word for moving, and act it out.'

  - scene:
      setting: beach
      sky: morning
      shot: medium
      seed: 6
      figures:
        - {role: child, pose: run, expression: laugh}
      people: [{pose: wave, expression: laugh, mood: happy}]
    altText: '{{.Child}} runs along the beach to {{.Helper}}.'
    2-3:
      en: 'Run to {{.Helper}}! Ready, steady…'
      hi: '{{.Helper}} के पास दौड़ो! एक, दो…'
      ml: 'ദാ, {{.Helper}}! ഓടാം? ഒന്ന്, രണ്ട്…'
      fr: 'Cours voir {{.Helper}} ! Un, deux…'
      tip: 'Run your fingers up an arm when {{.Child}} looks or makes a sound.'
    4-5:
      en: 'Let’s get to {{.Helper}}. Shall we run or hop?'
      hi: '{{.Helper}} के पास कैसे जाएँ? दौड़कर या कूदकर?'
      ml: '{{.Helper}} കാത്തിരിക്കുന്നു. ഓടിപ്പോണോ, ചാടിപ്പോണോ?'
      fr: 'On va rejoindre {{.Helper}}. En courant ou en sautant ?'
      tip: 'Repeat the word {{.Child}} chooses, and do it with your fingers.'
    6-8:
      en: 'You could dash, tiptoe or waddle to {{.Helper}}. What’s the silliest way?'
      hi: '{{.Helper}} तक फुदककर जाएँ या दबे पाँव? सबसे मज़ेदार चाल कौन-सी होगी?'
      ml: '{{.Helper}} കാത്തിരിക്കുന്നു. തുള്ളിച്ചാടിയോ പമ്മിപ്പമ്മിയോ, എങ്ങനെ പോകുന്നതാ രസം?'
      fr: 'Pour rejoindre {{.Helper}}, tu peux bondir, ramper ou te dandiner. Quoi de plus drôle ?'
      tip: 'One of you names a way to move, and the other does it. Then swap.'

  - scene:
      setting: meadow
      sky: dusk
      shot: wide
      seat: rocket
      seed: 1
      figures:
        - {role: child, pose: wave, expression: wonder}
    altText: '{{.Child}} looks out of a rocket at dusk.'
    2-3:
      en: 'A rocket! Up, up, and…'
      hi: 'रॉकेट! ऊपर, ऊपर, और…'
      ml: 'റോക്കറ്റ്! മേലോട്ട്, മേലോട്ട്, പിന്നെയും…'
      fr: 'Une fusée ! Ça monte, ça monte, ça…'
      tip: 'Lift your arms a little with each word, and pause before the last one.'
    4-5:
      en: 'Now it’s a rocket! Three, two, one…'
      hi: 'अब रॉकेट की बारी! तीन, दो, एक…'
      ml: 'ഇനി റോക്കറ്റിൽ പോകാം! മൂന്ന്, രണ്ട്, ഒന്ന്…'
      fr: 'Et maintenant, la fusée ! Trois, deux, un…'
      tip: 'Slow down as you count, and let {{.Child}} launch it.'
    6-8:
      en: 'Captain {{.Child}}, start the countdown! What can you see from up there?'
      hi: 'कप्तान {{.Child}}, उलटी गिनती शुरू करो! ऊपर से क्या-क्या दिखेगा?'
      ml: 'ക്യാപ്റ്റൻ {{.Child}}, കൗണ്ട്ഡൗൺ തുടങ്ങൂ! മുകളിൽ ചെന്നാൽ എന്തൊക്കെ കാണാം?'
      fr: 'Capitaine {{.Child}}, lance le compte à rebours ! Que verras-tu de là-haut ?'
      tip: 'Be mission control. Repeat each report, and add one space word.'

  - storyPage: 1
    subject: object
    scene:
      setting: meadow
      sky: afternoon
      shot: medium
      weather: wind
      seed: 2
      figures:
        - {role: child, pose: point, expression: laugh, heldProp: kite}
    altText: '{{.Child}} flies a kite in a windy meadow.'
    2-3:
      en: 'Ready, steady… there’s {{.Item}}!'
      hi: 'एक, दो, तीन… {{.Item}}!'
      ml: 'ഒന്ന്, രണ്ട്, മൂന്ന്… {{.Item}}!'
      fr: 'Un, deux, trois… voilà {{.Item}} !'
      tip: 'Hide it under your hand. Pause, then show it as you say its name.'
    4-5:
      en: 'When I say go, touch {{.Item}}. Ready, steady…'
      hi: 'तीन गिनते ही दिखाना, {{.Item}} कहाँ है। एक, दो…'
      ml: 'മൂന്ന് എണ്ണുമ്പോൾ {{.Item}} കാണിച്ചുതരണേ. ഒന്ന്, രണ്ട്…'
      fr: 'À trois, touche {{.Item}}. Un, deux…'
      tip: 'Then swap: {{.Child}} names something, and says when you may go.'
    6-8:
      en: 'Let’s think of words that describe {{.Item}}. Ready, steady, go!'
      hi: 'देखो, {{.Item}}! इसके बारे में बारी-बारी एक शब्द बोलें। एक, दो, तीन!'
      ml: 'ദാ, {{.Item}}! ഇതിനെപ്പറ്റി മാറിമാറി ഓരോ വാക്ക് പറയാം. റെഡി?'
      fr: 'Trouvons des mots pour décrire {{.Item}}. Un, deux, trois, partez !'
      tip: 'Take turns, one word each: its colour, its size, how it might feel.'
