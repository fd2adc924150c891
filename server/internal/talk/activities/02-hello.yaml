id: hello
skill: first_words
title: 'Hello, {{.Helper}}!'
summary: 'Wave to the faces {{.Child}} knows best.'
icon: {creature: bear, mood: happy}
startsWithFirstPerson: true

steps:
  - scene:
      setting: garden
      sky: morning
      shot: medium
      seed: 3
      figures:
        - {role: child, pose: wave, expression: happy}
      people: [{pose: wave, expression: happy, mood: happy}]
    altText: '{{.Child}} waves to {{.Helper}} in the garden.'
    2-3:
      en: 'It’s {{.Helper}}! Hello, {{.Helper}}!'
      hi: 'नमस्ते, {{.Helper}}! नमस्ते!'
      ml: 'ദാ, {{.Helper}}! ഹായ്!'
      fr: 'C’est {{.Helper}} ! Coucou !'
      tip: 'Wave as you say it, then wait. A wave or a look is a hello too.'
    4-5:
      en: 'Look who’s come to see you. It’s… {{.Helper}}!'
      hi: 'देखो, तुमसे मिलने कौन आया… {{.Helper}}!'
      ml: 'നോക്കിക്കേ, ആരാ വന്നത്… {{.Helper}}!'
      fr: 'Regarde qui vient te voir. C’est… {{.Helper}} !'
      tip: 'Pause before the name, in case {{.Child}} wants to say it first.'
    6-8:
      en: 'Here comes {{.Helper}}! How many ways can we say hello?'
      hi: 'देखो, {{.Helper}}! हम कितने तरीकों से नमस्ते कह सकते हैं?'
      ml: 'ദാ, {{.Helper}} വന്നു! നമുക്ക് എങ്ങനെയൊക്കെ ഹലോ പറയാം?'
      fr: 'Voilà {{.Helper}} ! De combien de façons peut-on dire bonjour ?'
      tip: 'Take turns. Greetings from any of your family’s languages count.'

  - scene:
      setting: playground
      sky: afternoon
      shot: medium
      seed: 4
      figures:
        - {role: child, pose: run, expression: laugh}
      people: [{pose: wave, expression: laugh, mood: happy}]
    altText: '{{.Child}} runs to meet {{.Helper}} at the playground.'
    2-3:
      en: 'Who’s there? Peekaboo, {{.Helper}}!'
      hi: 'कौन छिपा है? अरे, {{.Helper}}!'
      ml: 'ഒളിച്ചേ… കണ്ടേ! {{.Helper}}!'
      fr: 'Qui est là ? Coucou, c’est {{.Helper}} !'
      tip: 'Cover the face with your hand, pause, and then lift it.'
    4-5:
      en: 'There’s {{.Helper}}! A loud hello or a quiet hello?'
      hi: '{{.Helper}} को नमस्ते कैसे कहें? ज़ोर से या धीरे से?'
      ml: 'ദാ, {{.Helper}}! ഹലോ ഉറക്കെ പറയണോ, പതുക്കെ പറയണോ?'
      fr: 'Voilà {{.Helper}} ! On dit bonjour tout fort ou tout bas ?'
      tip: 'Offer the two choices, and say it the way {{.Child}} picks.'
    6-8:
      en: 'Funny, gentle, playful… Which word suits {{.Helper}} best?'
      hi: 'हँसमुख, शांत, नटखट… {{.Helper}} के लिए कौन-सा शब्द सबसे सही है?'
      ml: 'തമാശ, സ്നേഹം, കുസൃതി… {{.Helper}} എന്ന് കേട്ടാൽ ഏതാ ഓർമ്മ വരുന്നത്?'
      fr: 'Drôle, calme, espiègle… Quel mot choisis-tu pour {{.Helper}} ?'
      tip: 'Repeat the word that {{.Child}} chooses, and add one of your own.'

  - storyPage: 1
    scene:
      setting: meadow
      sky: morning
      shot: close
      seed: 5
      figures:
        - {role: child, pose: cheer, expression: laugh}
        - {prop: butterfly}
    altText: '{{.Child}} cheers at a butterfly in a meadow.'
    2-3:
      en: 'Who’s that? It’s you, {{.Child}}!'
      hi: 'यह कौन है? {{.Child}}!'
      ml: 'ഇതാരാ? {{.Child}}!'
      fr: 'C’est qui ? C’est toi, {{.Child}} !'
      tip: 'Point to the picture, then to {{.Child}}. Wait for a smile or a sound.'
    4-5:
      en: 'Hello, {{.Child}}! I see your nose. What else can we see?'
      hi: 'नमस्ते, {{.Child}}! यह रही तुम्हारी नाक। और क्या दिख रहा है?'
      ml: 'ദാ, {{.Child}}! ഇതാ മൂക്ക്. വേറെ എന്തൊക്കെ കാണാം?'
      fr: 'Bonjour, {{.Child}} ! Je vois ton nez. Et quoi d’autre ?'
      tip: 'Touch each one on the page, then find it on yourselves.'
    6-8:
      en: 'That’s you! Which three words would tell a new friend about you?'
      hi: 'यह तो तुम हो! नए दोस्त को अपने बारे में तीन शब्दों में बताओ।'
      ml: 'ഇത് നീയല്ലേ! നിന്നെപ്പറ്റി മൂന്നു വാക്കിൽ പറയാമോ?'
      fr: 'C’est toi ! Quels sont les trois mots qui te décrivent le mieux ?'
      tip: 'Pretend you’ve never met, and introduce yourself too.'

  - storyPage: 5
    subject: creature
    scene:
      setting: mountain
      sky: afternoon
      shot: medium
      seed: 6
      figures:
        - {role: child, pose: wave, expression: wonder}
        - {creature: dragon, mood: happy, facing: left}
    altText: '{{.Child}} meets a little {{.Companion}} in the mountains.'
    2-3:
      en: 'Hello, little {{.Companion}}! {{.Item}}!'
      hi: 'नमस्ते, {{.Companion.Oblique}} जी! {{.Item}}!'
      ml: 'ദാ, {{.Companion}}! ഹായ്! {{.Item}}!'
      fr: 'Bonjour, petit {{.Companion}} ! {{.Item}} !'
      tip: 'Answer in the character’s voice whenever {{.Child}} waves or speaks.'
    4-5:
      en: 'Here’s the {{.Companion}}. What shall we say?'
      hi: 'यह रहा {{.Companion}}। इससे क्या कहें?'
      ml: 'ദാ, {{.Companion}}. നമുക്ക് എന്തു പറയാം?'
      fr: 'Voici {{elideWord "le" .Companion}}. Qu’est-ce qu’on lui dit ?'
      tip: 'Be the character, and answer whatever {{.Child}} says.'
    6-8:
      en: 'I’ll be the {{.Companion}}, and we’ve only just met. What will you ask me?'
      hi: 'मान लो, मैं {{.Companion}} हूँ और हम अभी मिले हैं। मुझसे कुछ पूछो!'
      ml: 'ഞാനാണ് {{.Companion}}. നമ്മൾ ആദ്യമായി കാണുകയാ. എന്നോട് എന്തു ചോദിക്കും?'
      fr: 'Je suis {{elideWord "le" .Companion}}, et on vient de se rencontrer. Que veux-tu me demander ?'
      tip: 'Stay in character, and ask one question back.'

  - scene:
      setting: station
      sky: sunset
      shot: medium
      seed: 1
      figures:
        - {role: child, pose: wave, expression: smile}
        - {prop: suitcase}
      people: [{pose: wave, expression: smile, mood: calm}]
    altText: '{{.Child}} waves goodbye to {{.Helper}} at the station.'
    2-3:
      en: 'Bye-bye, {{.Helper}}! Bye…'
      hi: 'टाटा, {{.Helper}}! टा…'
      ml: '{{.Helper}} പോകുന്നു. റ്റാറ്റാ!'
      fr: 'Oh, {{.Helper}} s’en va. Au revoir !'
      tip: 'Use the same wave and word the next time someone leaves.'
    4-5:
      en: 'It’s time for {{.Helper}} to go. What do we say?'
      hi: 'अब {{.Helper}} को जाना है। हम क्या कहेंगे?'
      ml: '{{.Helper}} പോകാൻ ഇറങ്ങി. നമ്മൾ എന്താ പറയുക?'
      fr: 'C’est l’heure, {{.Helper}} s’en va. Qu’est-ce qu’on dit ?'
      tip: 'Link it to today: who did you both say goodbye to?'
    6-8:
      en: 'Let’s invent a special goodbye, just for {{.Helper}}. How does it go?'
      hi: 'चलो, {{.Helper}} को टाटा कहने का नया तरीका बनाएँ। कैसा हो?'
      ml: '{{.Helper}} പോകുന്നു. യാത്ര പറയാൻ പുതിയൊരു രീതി ഉണ്ടാക്കിയാലോ?'
      fr: 'Inventons un au revoir rien que pour {{.Helper}}. Ça donne quoi ?'
      tip: 'Keep it, and use it at the next real goodbye.'
