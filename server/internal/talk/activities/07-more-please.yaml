id: more-please
skill: little_sentences
title: 'More, please!'
summary: 'Ask, offer and share at a pretend picnic.'
icon: {prop: basket-full}

steps:
  - scene:
      setting: meadow
      sky: morning
      shot: close
      seed: 2
      figures:
        - {role: child, pose: kneel, expression: happy}
        - {prop: basket-full}
    altText: '{{.Child}} unpacks a basket of fruit in a meadow.'
    2-3:
      en: 'A picnic! Apple, please. Yum!'
      hi: 'पिकनिक! सेब दो ना। वाह!'
      ml: 'ഹായ്, പഴങ്ങൾ! ആപ്പിൾ തരുമോ?'
      fr: 'Un pique-nique ! Une pomme, s’il te plaît.'
      tip: 'Pretend to pick one off the page. Hold it out, and wait.'
    4-5:
      en: 'I’d like an apple, please. What would you like?'
      hi: 'मुझे एक सेब चाहिए। तुम्हें क्या चाहिए?'
      ml: 'എനിക്ക് ഒരു ആപ്പിൾ വേണം. നിനക്ക് എന്താ വേണ്ടത്?'
      fr: 'Je voudrais une pomme, s’il te plaît. Et toi ?'
      tip: 'Your sentence is the example. A point or one word is a fine reply.'
    6-8:
      en: 'This is your picnic café. What’s on the menu, and what do you recommend?'
      hi: 'यह तुम्हारी फलों की दुकान है। आज क्या-क्या है, और सबसे बढ़िया क्या है?'
      ml: 'ഇത് നിന്റെ പഴക്കടയാണ്. ഇന്ന് എന്തൊക്കെയുണ്ട്? ഏതാ ഏറ്റവും നല്ലത്?'
      fr: 'Voici ton restaurant en plein air. Qu’y a-t-il au menu ? Que me conseilles-tu ?'
      tip: 'Be a customer who can’t decide, and ask what’s best.'

  - scene:
      setting: meadow
      sky: afternoon
      shot: medium
      seed: 3
      figures:
        - {role: child, pose: offer, expression: happy, heldProp: banana}
      people: [{pose: sit, expression: happy, mood: happy}]
    altText: '{{.Child}} offers a banana to {{.Helper}}.'
    2-3:
      en: 'A banana for {{.Helper}}!'
      hi: '{{.Helper}} के लिए केला!'
      ml: '{{.Helper}} പഴം കഴിക്കട്ടെ!'
      fr: 'Une banane pour {{.Helper}} !'
      tip: 'Repeat any word that you hear, and add the name to it.'
    4-5:
      en: 'You have a banana for {{.Helper}}. What do you say?'
      hi: '{{.Helper}} को केला देना है। क्या कहकर दें?'
      ml: '{{.Helper}} വന്നല്ലോ! പഴം കൊടുക്കുമ്പോൾ എന്തു പറയും?'
      fr: 'Tu as une banane pour {{.Helper}}. Qu’est-ce que tu lui dis ?'
      tip: 'Play the guest, and say thank you for whatever you’re offered.'
    6-8:
      en: 'Your first guest is {{.Helper}}. How will you offer that banana, very politely?'
      hi: 'दुकान पर {{.Helper}} का स्वागत करो। बड़े अदब से केला कैसे पेश करें?'
      ml: 'കടയിൽ {{.Helper}} വന്നു. പഴം വേണോ എന്ന് മര്യാദയോടെ എങ്ങനെ ചോദിക്കും?'
      fr: 'Voici {{.Helper}} qui arrive. Comment lui proposer cette banane, très poliment ?'
      tip: 'Play the guest, then swap, so that you each ask and answer.'

  - scene:
      setting: forest
      sky: afternoon
      shot: medium
      seed: 4
      figures:
        - {role: child, pose: stand, expression: laugh}
        - {prop: cookies-plate}
        - {creature: monkey, mood: happy, facing: left}
    altText: '{{.Child}} laughs as a monkey eyes a plate of biscuits.'
    2-3:
      en: 'Munch, munch. More biscuits! More…'
      hi: 'कुरुम-कुरुम! और बिस्कुट! और…'
      ml: 'കറുമുറു! ഇനിയും വേണം! ഇനിയും…'
      fr: 'Miam, miam. Encore un biscuit ! Encore…'
      tip: 'Munch loudly, stop, and wait for a sign that {{.Child}} wants more.'
    4-5:
      en: 'The monkey wants more biscuits. How can it ask?'
      hi: 'बंदर को और बिस्कुट चाहिए। वह कैसे माँगेगा?'
      ml: 'കുരങ്ങന് ഇനിയും ബിസ്കറ്റ് വേണം. എങ്ങനെയാ ചോദിക്കുക?'
      fr: 'Le singe veut encore des biscuits. Comment peut-il demander ?'
      tip: 'Let {{.Child}} be the monkey. Repeat the request, one word longer.'
    6-8:
      en: 'You be the monkey. Give me a good reason why you need another biscuit.'
      hi: 'अब तुम बंदर बनो। अच्छी-सी वजह बताओ: एक और बिस्कुट क्यों चाहिए?'
      ml: 'ഇനി നീയാണ് കുരങ്ങൻ. ഒരു ബിസ്കറ്റ് കൂടി തരാൻ നല്ലൊരു കാരണം പറയ്!'
      fr: 'Tu es le singe. Donne-moi une bonne raison d’avoir un autre biscuit.'
      tip: 'Hold out for a second reason before you give in.'

  - scene:
      setting: forest
      sky: sunset
      shot: medium
      seed: 5
      figures:
        - {role: child, pose: think, expression: wonder}
        - {prop: cookies-crumbs}
        - {creature: monkey, mood: asleep, facing: left}
    altText: '{{.Child}} finds only crumbs on the plate, and the monkey asleep.'
    2-3:
      en: 'Uh-oh! The biscuits are all… gone!'
      hi: 'अरे! सारे बिस्कुट… खत्म!'
      ml: 'അയ്യോ! ബിസ്കറ്റ്… തീർന്നുപോയി!'
      fr: 'Oh, oh ! Des biscuits, il n’y en a… plus !'
      tip: 'Show empty hands. Use the same words at the end of a real meal.'
    4-5:
      en: 'Only crumbs! I wonder what happened to the biscuits.'
      hi: 'बस चूरा बचा है! सारे बिस्कुट कहाँ गए?'
      ml: 'പൊടി മാത്രമേയുള്ളൂ! ബിസ്കറ്റൊക്കെ എവിടെപ്പോയി?'
      fr: 'Plus que des miettes ! Mais où sont passés les biscuits ?'
      tip: 'Look puzzled and wait. Say the answer back as a whole sentence.'
    6-8:
      en: 'Detective {{.Child}}, the biscuits have vanished! What happened, and what are your clues?'
      hi: 'जासूस {{.Child}}, बिस्कुट गायब हैं! क्या हुआ होगा? कोई सुराग मिला?'
      ml: 'ഡിറ്റക്ടീവ് {{.Child}}, ബിസ്കറ്റ് കാണാനില്ല! എന്തു പറ്റി? തെളിവ് വല്ലതും കിട്ടിയോ?'
      fr: 'Détective {{.Child}}, les biscuits ont disparu ! Que s’est-il passé ? Quels sont tes indices ?'
      tip: 'Sum up the case together, using ‘because’ and ‘so’.'

  - storyPage: 5
    subject: creature
    scene:
      setting: garden
      sky: sunset
      shot: medium
      seed: 6
      figures:
        - {role: child, pose: offer, expression: smile, heldProp: mango}
        - {creature: dinosaur, mood: happy, facing: left}
    altText: '{{.Child}} offers a mango to a little {{.Companion}}.'
    2-3:
      en: 'Eat up, {{.Companion}}! Yum, yum.'
      hi: '{{.Companion.Oblique}} जी, खाना खाओ!'
      ml: '{{.Companion}} മാമുണ്ണട്ടെ. ആം!'
      fr: 'Mange, petit {{.Companion}} ! Miam, miam.'
      tip: 'Pretend to feed the picture, and take turns with the spoon.'
    4-5:
      en: 'Let’s invite the {{.Companion}} too. What shall we give it to eat?'
      hi: '{{.Companion.Oblique}} को भी बुलाएँ! इसे क्या खिलाएँ?'
      ml: '{{.Companion}} കൂടി വരട്ടെ! കഴിക്കാൻ എന്തു കൊടുക്കും?'
      fr: 'On invite aussi {{elideWord "le" .Companion}}. Qu’est-ce qu’on lui donne à manger ?'
      tip: 'Link it to today: offer two things that {{.Child}} ate.'
    6-8:
      en: 'Invent a special dish for the {{.Companion}}. How do we make it?'
      hi: '{{.Companion.Oblique}} के लिए कोई नया पकवान सोचो। उसे कैसे बनाएँगे?'
      ml: '{{.Companion}} വിരുന്നു വരുന്നു. പുതിയൊരു പലഹാരം വേണം. എങ്ങനെ ഉണ്ടാക്കും?'
      fr: 'Invente un plat rien que pour {{elideWord "le" .Companion}}. Quelle est la recette ?'
      tip: 'Follow the recipe in mime, exactly as it’s told.'
