id: knock-knock
skill: turn_taking
title: 'Knock, knock'
summary: 'Take turns tapping, and see who’s there.'
icon: {prop: egg-cracked}

steps:
  - scene:
      setting: garden
      sky: afternoon
      shot: close
      seed: 4
      figures:
        - {role: child, pose: kneel, expression: happy}
        - {prop: egg}
    altText: '{{.Child}} kneels and taps a big speckled egg.'
    2-3:
      en: 'My turn: tap, tap. Your turn!'
      hi: 'मेरी बारी: ठक-ठक। अब तुम!'
      ml: 'ഞാൻ മുട്ടാം: ടക് ടക്. ഇനി നീ!'
      fr: 'À moi : toc, toc. À toi !'
      tip: 'Pause and smile. A look, a tap or a sound all count as a turn.'
    4-5:
      en: 'My turn: tap, tap, tap. Now it’s {{.Child}}’s turn!'
      hi: 'मेरी बारी: ठक, ठक, ठक। अब {{.Child}} की बारी!'
      ml: 'ആദ്യം ഞാൻ: ടക്, ടക്, ടക്. ഇനി {{.Child}} മുട്ടട്ടെ!'
      fr: 'À moi : toc, toc, toc. Au tour {{elideWord "de" .Child}} !'
      tip: 'Pause and smile. A look, a tap or a sound all count as a turn.'
    6-8:
      en: 'I’ll tap a secret code on the egg. Copy it, then make one for me.'
      hi: 'अंडे पर मेरी खुफ़िया दस्तक सुनो और दोहराओ। फिर तुम्हारी बारी!'
      ml: 'ഞാൻ മുട്ടയിൽ ഒരു താളം കൊട്ടാം. അതുപോലെ കൊട്ടണേ. പിന്നെ നിന്റെ താളം!'
      fr: 'Je tape un code secret sur l’œuf. Répète-le, puis inventes-en un pour moi.'
      tip: 'Swap after each go, and make the pattern a little longer.'

  - scene:
      setting: garden
      sky: afternoon
      shot: close
      seed: 5
      figures:
        - {role: child, pose: think, expression: wonder}
        - {prop: egg-cracked}
    altText: '{{.Child}} watches the egg begin to crack.'
    2-3:
      en: 'Crack! I listen… Now you listen.'
      hi: 'चटक! मैंने सुना… अब तुम सुनो।'
      ml: 'ടിക്! ഞാൻ കേട്ടു… ഇനി നീ കേൾക്ക്.'
      fr: 'Crac ! J’écoute… À toi d’écouter.'
      tip: 'Cup your ear, then lean towards {{.Child}} and wait.'
    4-5:
      en: 'Crack! I think it’s a giraffe. Who do you think it is?'
      hi: 'चटक! मुझे लगता है, अंदर जिराफ़ है। तुम्हें क्या लगता है?'
      ml: 'പൊട്ടുന്നു! അകത്ത് ജിറാഫാണെന്നാ എനിക്ക് തോന്നുന്നത്. നിനക്കോ?'
      fr: 'Crac ! Moi, je crois que c’est une girafe. Et toi ?'
      tip: 'One guess each, back and forth. Silly guesses are welcome.'
    6-8:
      en: 'Decide who’s inside, but don’t tell me. I’ll ask, and you say yes or no.'
      hi: 'सोचो अंदर कौन है, पर बताना मत। मेरे सवालों पर बस हाँ या ना कहना।'
      ml: 'അകത്ത് ആരാണെന്ന് മനസ്സിൽ വിചാരിക്ക്. ഞാൻ ചോദിച്ചു ചോദിച്ച് കണ്ടുപിടിക്കാം.'
      fr: 'Imagine qui est dedans, sans me le dire. Réponds-moi par oui ou par non.'
      tip: 'Ask one question, then listen. Swap when you’ve guessed.'

  - scene:
      setting: garden
      sky: sunset
      shot: medium
      seed: 6
      figures:
        - {role: child, pose: cheer, expression: laugh}
        - {prop: egg-hatched}
        - {creature: dragon, mood: happy, facing: left}
    altText: '{{.Child}} cheers as a baby dragon hatches.'
    2-3:
      en: 'Pop! Hello, dragon! Now you.'
      hi: 'फट! नमस्ते, ड्रैगन! अब तुम बोलो।'
      ml: 'ടപ്പേ! ഹായ്, ഡ്രാഗൺ! ഇനി നീ.'
      fr: 'Pop ! Bonjour, dragon ! À toi.'
      tip: 'Copy whatever {{.Child}} does, then wait again. That’s a conversation.'
    4-5:
      en: 'A baby dragon! I’ll say hello, and then you say something.'
      hi: 'नन्हा ड्रैगन! पहले मेरी नमस्ते, फिर तुम कुछ कहो।'
      ml: 'കുട്ടിഡ്രാഗൺ! ആദ്യം ഞാൻ ഹലോ പറയാം. പിന്നെ നീ എന്തെങ്കിലും പറയണേ.'
      fr: 'Un bébé dragon ! Je lui dis bonjour, et après, c’est toi qui parles.'
      tip: 'Keep your turns as short as the ones {{.Child}} takes.'
    6-8:
      en: 'It’s a dragon, and it needs a name. One idea from you, one from me.'
      hi: 'यह तो ड्रैगन है! इसका नाम क्या रखें? एक सुझाव तुम्हारा, एक मेरा।'
      ml: 'ഡ്രാഗണാണല്ലോ! ഇതിനൊരു പേരിടണം. ഒരു പേര് നീ പറയ്, ഒന്ന് ഞാനും.'
      fr: 'C’est un dragon, et il lui faut un nom. Une idée à toi, une à moi.'
      tip: 'Say what you like about each idea before you add yours.'

  - scene:
      setting: living-room
      sky: morning
      shot: medium
      seed: 1
      figures:
        - {role: child, pose: wave, expression: laugh}
        - {prop: door}
      people: [{pose: wave, expression: laugh, mood: happy}]
    altText: '{{.Child}} meets {{.Helper}} at a door.'
    2-3:
      en: 'Knock, knock! It’s {{.Helper}}! You knock.'
      hi: 'खट-खट! अरे, {{.Helper}}! अब तुम करो।'
      ml: 'ടക് ടക്! ദാ, {{.Helper}}! ഇനി നീ മുട്ട്.'
      fr: 'Toc, toc ! C’est {{.Helper}} ! À toi.'
      tip: 'Knock on something real, then offer it to {{.Child}}.'
    4-5:
      en: 'Knock, knock! Who’s there? It’s {{.Helper}}! Now you knock.'
      hi: 'खट-खट! कौन है? {{.Helper}}! अब तुम खटखटाओ।'
      ml: 'ടക് ടക്! ആരാ അത്? {{.Helper}}! ഇനി നീ മുട്ടിക്കേ.'
      fr: 'Toc, toc ! Qui est là ? C’est {{.Helper}} ! À toi de toquer.'
      tip: 'Swap parts each time: one knocks, and the other asks who’s there.'
    6-8:
      en: 'Knock, knock! I’m {{.Helper}}, and I have big news. What will you ask me?'
      hi: 'खट-खट! मैं {{.Helper}} हूँ, और मेरे पास एक बड़ी खबर है। पूछो तो!'
      ml: 'ടക് ടക്! ഞാനാണ് {{.Helper}}. ഒരു വിശേഷം പറയാനുണ്ട്. എന്താണെന്ന് ചോദിക്ക്!'
      fr: 'Toc, toc ! Je suis {{.Helper}}, et j’ai une grande nouvelle. Pose-moi des questions !'
      tip: 'Chat on the doorstep for a few turns, then swap parts.'

  - storyPage: 1
    subject: object
    scene:
      setting: bedroom
      sky: afternoon
      shot: close
      seed: 2
      figures:
        - {role: child, pose: kneel, expression: wonder}
        - {prop: gift}
    altText: '{{.Child}} taps a wrapped present.'
    2-3:
      en: 'I tap {{.Item}}. You tap…'
      hi: 'ठक-ठक, {{.Item}}! अब तुम छुओ।'
      ml: 'ടക് ടക്, {{.Item}}! ഇനി നീ തൊട്.'
      fr: 'Je touche {{.Item}}. Tu touches…'
      tip: 'Name whatever {{.Child}} taps, then take your turn again.'
    4-5:
      en: 'I’m tapping {{.Item}}. What will you tap?'
      hi: 'मेरी उँगली के नीचे {{.Item}} है। अब तुम कुछ छुओ!'
      ml: 'ഞാൻ തൊട്ടത് {{.Item}}. നീ എന്തിലാ തൊടുന്നത്?'
      fr: 'Moi, je touche {{.Item}}. Et toi, tu touches quoi ?'
      tip: 'One tap and one word each, for as long as it’s fun.'
    6-8:
      en: 'Knock, knock! Pretend you’re {{.Item}}, and you can talk. How’s your day?'
      hi: 'खट-खट! मान लो, तुम {{.Item}} हो। बताओ, आज का दिन कैसा रहा?'
      ml: 'ടക് ടക്! നീയാണ് {{.Item}} എന്ന് വിചാരിക്ക്. എന്തുണ്ട് വിശേഷം?'
      fr: 'Toc, toc ! Imagine que tu es {{.Item}}. Comment se passe ta journée ?'
      tip: 'Interview it for a few turns. Then {{.Child}} picks something for you to be.'
