id: where-is-it
skill: understanding
title: 'Where is it?'
summary: 'Hunt for things, faces and one small snail.'
icon: {prop: snail}

steps:
  - storyPage: 1
    subject: object
    scene:
      setting: beach
      sky: morning
      shot: medium
      seed: 2
      figures:
        - {prop: bucket}
        - {role: child, pose: stand, expression: happy}
        - {prop: shell}
    altText: '{{.Child}} stands between a bucket and a shell on the beach.'
    2-3:
      en: 'Where’s {{.Item}}?'
      hi: '{{.Item}} कहाँ है?'
      ml: '{{.Item}} എവിടെ?'
      fr: 'Où est {{.Item}} ?'
      tip: 'Ask once and wait. A look is an answer. If none comes, find it together.'
    4-5:
      en: 'Can you find {{.Item}}? What is it next to?'
      hi: '{{.Item}} कहाँ है? उसके पास क्या है?'
      ml: '{{.Item}} എവിടെയാ? അതിന്റെ അടുത്ത് എന്താ ഉള്ളത്?'
      fr: 'Tu trouves {{.Item}} ? Qu’y a-t-il à côté ?'
      tip: 'When {{.Child}} points, put it into words: next to, behind, in front.'
    6-8:
      en: 'Guide my finger to {{.Item}}, using only words. No pointing!'
      hi: '{{.Item}} कहाँ है? बिना इशारे के, सिर्फ़ बोलकर मेरी उँगली वहाँ पहुँचाओ।'
      ml: '{{.Item}} എവിടെയാ? ചൂണ്ടാതെ, വഴി പറഞ്ഞുതന്ന് എന്റെ വിരൽ അവിടെ എത്തിക്കാമോ?'
      fr: 'Guide mon doigt vers {{.Item}}, rien qu’avec des mots. Sans montrer !'
      tip: 'Move your finger exactly as you’re told, even the wrong way.'

  - subject: drawnWord
    scene:
      setting: garden
      sky: afternoon
      shot: medium
      seed: 3
      figures:
        - {prop: watering-can}
        - {role: child, pose: think, expression: smile}
        - {role: word}
    altText: '{{.Child}} stands between a watering can and “{{.Item}}”.'
    2-3:
      en: 'Let’s find ‘{{.Item}}’. There!'
      hi: 'ढूँढो तो: ‘{{.Item}}’!'
      ml: '‘{{.Item}}’ എവിടെ? ദാ!'
      fr: 'On cherche : “{{.Item}}”. Là !'
      tip: 'Give the word time to land. Say it again when you find it.'
    4-5:
      en: 'First touch ‘{{.Item}}’, and then touch your nose.'
      hi: 'पहले ‘{{.Item}}’ दिखाओ, फिर अपनी नाक छुओ।'
      ml: '‘{{.Item}}’ എവിടെയെന്ന് കാണിക്ക്. എന്നിട്ട് മൂക്കിൽ തൊട്.'
      fr: 'Montre d’abord “{{.Item}}”, puis touche ton nez.'
      tip: 'Say it once, slowly. If that’s a lot, try one part at a time.'
    6-8:
      en: 'Before you touch ‘{{.Item}}’, clap twice and find the watering can.'
      hi: '‘{{.Item}}’ दिखाने से पहले दो ताली बजाओ और पानी देने वाली चीज़ ढूँढो।'
      ml: '‘{{.Item}}’ എവിടെയെന്ന് കാണിക്കുന്നതിനു മുമ്പ് രണ്ടു വട്ടം കൈകൊട്ടണം.'
      fr: 'Avant de montrer “{{.Item}}”, tape deux fois dans tes mains et trouve l’arrosoir.'
      tip: 'The order is the puzzle. Then let {{.Child}} set one for you.'

  - scene:
      setting: forest
      sky: afternoon
      shot: wide
      seed: 4
      figures:
        - {prop: bush}
        - {role: child, pose: cheer, expression: laugh}
      people: [{pose: wave, expression: laugh, mood: happy}]
    altText: '{{.Child}} finds {{.Helper}} near a bush in the forest.'
    2-3:
      en: 'Where’s {{.Helper}}? Found you!'
      hi: '{{.Helper}} को ढूँढो!'
      ml: '{{.Helper}} എവിടെ? കണ്ടേ!'
      fr: 'Où est {{.Helper}} ? Coucou !'
      tip: 'Follow the eyes. When they land, cheer and say the name.'
    4-5:
      en: 'You found {{.Helper}}! Now show me where you would hide.'
      hi: 'तुमने {{.Helper}} को ढूँढ लिया! अब दिखाओ, तुम्हें कहाँ छिपना है?'
      ml: 'ദാ, {{.Helper}}! കണ്ടുപിടിച്ചല്ലോ. ഇനി നീ എവിടെ ഒളിക്കും?'
      fr: 'Tu as trouvé {{.Helper}} ! Et toi, où vas-tu te cacher ?'
      tip: 'Offer two hiding places, and show each with your hand.'
    6-8:
      en: 'You found {{.Helper}} straight away. Where’s a better place to hide, and why?'
      hi: 'तुमने {{.Helper}} को झट से ढूँढ लिया। छिपने की इससे अच्छी जगह कौन-सी है? क्यों?'
      ml: '{{.Helper}} ഒളിച്ചത് നീ വേഗം കണ്ടുപിടിച്ചു. ഇതിലും നല്ല ഒളിസ്ഥലം ഏതാ? അതെന്താ?'
      fr: 'Tu as vite trouvé {{.Helper}}. Quelle serait une meilleure cachette, et pourquoi ?'
      tip: 'Use place words in your own answer: behind, between, underneath.'

  - scene:
      setting: living-room
      sky: afternoon
      shot: medium
      seat: cardboard-box
      seed: 5
      figures:
        - {role: child, pose: wave, expression: laugh}
        - {prop: teddy}
    altText: '{{.Child}} sits in a cardboard box, with a teddy outside it.'
    2-3:
      en: 'Where’s {{.Child}}? In the box!'
      hi: '{{.Child}} कहाँ? डिब्बे के अंदर!'
      ml: '{{.Child}} എവിടെ? പെട്ടിയിൽ!'
      fr: 'Où est {{.Child}} ? Dans le carton !'
      tip: 'Later, play ‘in’ and ‘out’ with a real box and a toy.'
    4-5:
      en: 'You’re inside the box. Is the teddy inside or outside?'
      hi: 'तुम डिब्बे के अंदर हो। टेडी अंदर है या बाहर?'
      ml: 'നീ പെട്ടിയുടെ അകത്താണ്. കരടിപ്പാവ അകത്തോ പുറത്തോ?'
      fr: 'Tu es dans le carton. Et le nounours, dedans ou dehors ?'
      tip: 'Offer both words. Show inside and outside with your hands.'
    6-8:
      en: 'I’m outside the box. I have ears, but I can’t hear. What am I?'
      hi: 'मैं डिब्बे के बाहर हूँ। कान हैं, पर सुनाई नहीं देता। बूझो, मैं कौन?'
      ml: 'ഞാൻ പെട്ടിക്ക് പുറത്താണ്. ചെവിയുണ്ട്, പക്ഷേ കേൾക്കില്ല. ഞാനാരാ?'
      fr: 'Je suis hors du carton. J’ai des oreilles, mais je n’entends rien. Qui suis-je ?'
      tip: 'Give one clue at a time. Then ask for a riddle in return.'

  - storyPage: 4
    scene:
      setting: meadow
      sky: sunset
      shot: close
      seed: 6
      figures:
        - {role: child, pose: think, expression: smile}
        - {prop: flowers-blooming}
    altText: '{{.Child}} looks for a tiny snail near some flowers.'
    2-3:
      en: 'Little snail, where are you?'
      hi: 'छोटा घोंघा कहाँ है?'
      ml: 'കുഞ്ഞൊച്ചേ, നീ എവിടെ?'
      fr: 'Petit escargot, où es-tu ?'
      tip: 'It’s tiny, and near the ground. Creep a finger towards it together.'
    4-5:
      en: 'A tiny snail is hiding. Look down low!'
      hi: 'एक नन्हा घोंघा छिपा है। नीचे की तरफ़ देखो!'
      ml: 'ഒരു കുഞ്ഞ് ഒച്ച് ഒളിച്ചിരിപ്പുണ്ട്. താഴെ നോക്കിക്കേ!'
      fr: 'Un tout petit escargot se cache. Regarde en bas !'
      tip: 'A snail hides on every page of your stories. Look for it next time, too.'
    6-8:
      en: 'There’s a tiny snail on this page. Can you tell me exactly where?'
      hi: 'इस पन्ने पर एक नन्हा घोंघा है। ठीक-ठीक बताओ, वह कहाँ है?'
      ml: 'ഈ പടത്തിൽ ഒരു കുഞ്ഞ് ഒച്ചുണ്ട്. കൃത്യം എവിടെയാണെന്ന് പറയാമോ?'
      fr: 'Il y a un minuscule escargot sur cette page. Dis-moi exactement où.'
      tip: 'A snail hides on every page of your stories. Take turns to give clues.'
