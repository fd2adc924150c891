id: who-says-that
skill: first_words
title: 'Who says that?'
summary: 'Make animal sounds and wait for one back.'
icon: {creature: elephant, mood: happy}

steps:
  - storyPage: 1
    subject: creature
    scene:
      setting: forest
      sky: morning
      shot: medium
      seed: 2
      figures:
        - {role: child, pose: wave, expression: laugh}
        - {creature: elephant, mood: happy, facing: left}
    altText: '{{.Child}} waves to a little {{.Companion}} in the forest.'
    2-3:
      en: 'Look, the {{.Companion}}! {{.Item}}!'
      hi: 'देखो, {{.Companion}}! {{.Item}}!'
      ml: 'ദാ, {{.Companion}}! {{.Item}}!'
      fr: 'Regarde, {{elideWord "le" .Companion}} ! {{.Item}} !'
      tip: 'Make the sound, then wait. A look, a smile or any sound is an answer.'
    4-5:
      en: '{{.Item}}! Who in this picture says that?'
      hi: '{{.Item}}! इस तस्वीर में ऐसी आवाज़ किसकी है?'
      ml: '{{.Item}}! ഈ പടത്തിൽ ആരുടെ ശബ്ദമാ ഇത്?'
      fr: '{{.Item}} ! Qui fait ce bruit, sur l’image ?'
      tip: 'Go first, then pause. Copy whatever sound comes back.'
    6-8:
      en: '{{.Item}}! If the {{.Companion}} said that to you, what could it mean?'
      hi: '{{.Item}}! अगर {{.Companion}} तुमसे ऐसा कहे, तो इसका क्या मतलब होगा?'
      ml: '{{.Item}}! {{.Companion}} ഇങ്ങനെ പറഞ്ഞാൽ എന്തായിരിക്കും അർത്ഥം?'
      fr: '{{.Item}} ! Si {{elideWord "le" .Companion}} te dit ça, qu’est-ce que ça peut vouloir dire ?'
      tip: 'Any idea is a good one. Say it back in the character’s voice.'

  - scene:
      setting: garden
      sky: afternoon
      shot: close
      seed: 3
      figures:
        - {role: child, pose: kneel, expression: happy}
        - {creature: kitten, mood: happy, facing: left}
    altText: '{{.Child}} kneels to stroke a kitten.'
    2-3:
      en: 'Miaow! Hello, cat. The cat says…'
      hi: 'म्याऊँ! बिल्ली आई। बिल्ली बोली…'
      ml: 'മ്യാവൂ! പൂച്ച വന്നു. പൂച്ച പറഞ്ഞു…'
      fr: 'Miaou ! Bonjour, le chat. Le chat fait…'
      tip: 'Sit face to face, so {{.Child}} can watch your mouth make the sound.'
    4-5:
      en: 'A soft little kitten! What does it say when it’s hungry?'
      hi: 'नन्ही-सी बिल्ली! भूख लगने पर यह क्या बोलती है?'
      ml: 'ഒരു കുഞ്ഞുപൂച്ച! വിശന്നാൽ ഇത് എങ്ങനെയാ കരയുക?'
      fr: 'Un chaton tout doux ! Que dit-il quand il a faim ?'
      tip: 'Repeat what you hear and add one word: a soft cat, a tiny cat.'
    6-8:
      en: 'A happy kitten purrs. What sound do you make when you’re happy?'
      hi: 'बिल्ली खुश होकर घुरघुराती है। खुशी में तुम्हारी कैसी आवाज़ निकलती है?'
      ml: 'സന്തോഷം വന്നാൽ പൂച്ച കുറുകും. നീയോ, എന്തു ശബ്ദമാ ഉണ്ടാക്കുക?'
      fr: 'Un chaton heureux ronronne. Et toi, quel bruit fais-tu quand tout va bien ?'
      tip: 'Offer the new word, then act it out together.'

  - scene:
      setting: farm
      sky: morning
      shot: medium
      seed: 4
      figures:
        - {creature: duckling, mood: happy}
        - {role: child, pose: think, expression: smile}
        - {creature: calf, mood: happy, facing: left}
    altText: '{{.Child}} stands between a duckling and a calf on the farm.'
    2-3:
      en: 'Moo! The duck… or the cow?'
      hi: 'म्बाँ! कौन बोला? बत्तख… या गाय?'
      ml: 'ഇമ്പേ! ആരാ അത്? താറാവോ… പശുവോ?'
      fr: 'Meuh ! Le canard… ou la vache ?'
      tip: 'Point to each one as you name it. A look or a point is a choice.'
    4-5:
      en: 'Who says moo? The duckling or the calf?'
      hi: '‘म्बाँ’ किसने कहा? बत्तख ने या बछड़े ने?'
      ml: '‘ഇമ്പേ’ എന്ന് കരഞ്ഞതാരാ? താറാവോ പശുക്കുട്ടിയോ?'
      fr: 'Qui fait meuh ? Le caneton ou le veau ?'
      tip: 'Offer the two choices slowly, and then wait.'
    6-8:
      en: 'A baby cow is a calf. What other baby animals can we name?'
      hi: 'गाय का बच्चा बछड़ा कहलाता है। और किन जानवरों के बच्चों के नाम पता हैं?'
      ml: 'പശുവിന്റെ കുഞ്ഞാണ് കിടാവ്. വേറെ ഏതൊക്കെ മൃഗക്കുഞ്ഞുങ്ങളെ അറിയാം?'
      fr: 'Le petit de la vache, c’est le veau. Quels autres bébés animaux connais-tu ?'
      tip: 'Take turns to name one. Share a word that {{.Child}} may not know yet.'

  - scene:
      setting: pond
      sky: afternoon
      shot: medium
      seed: 5
      figures:
        - {role: child, pose: kneel, expression: happy}
        - {prop: frog, facing: left}
      people: [{pose: stand, expression: laugh, mood: happy}]
    altText: '{{.Child}} and {{.Helper}} find a frog by the pond.'
    2-3:
      en: 'Look, {{.Helper}} found a frog! Ribbit!'
      hi: '{{.Helper}} को मेंढक मिला! टर्र-टर्र!'
      ml: '{{.Helper}} തവളയെ കണ്ടു! പേക്രോം!'
      fr: 'Oh, {{.Helper}} voit une grenouille ! Coâ !'
      tip: 'Add a little bounce. Joining in with the movement counts too.'
    4-5:
      en: 'You and {{.Helper}} found a frog! How does it say hello?'
      hi: 'तुम्हें और {{.Helper}} को मेंढक मिला! यह नमस्ते कैसे बोलेगा?'
      ml: '{{.Helper}} ഒരു തവളയെ കണ്ടു! അത് എങ്ങനെയാ ഹലോ പറയുക?'
      fr: 'Avec {{.Helper}}, tu trouves une grenouille ! Comment dit-elle bonjour ?'
      tip: 'Swap roles: {{.Child}} makes a sound, and you guess the animal.'
    6-8:
      en: 'You and {{.Helper}} hear a frog croaking. What sounds did you hear today?'
      hi: 'तुमने और {{.Helper}} ने मेंढक का टर्राना सुना। आज तुमने कौन-सी आवाज़ें सुनीं?'
      ml: '{{.Helper}} തവളയുടെ കരച്ചിൽ കേട്ടു. ഇന്ന് നീ എന്തൊക്കെ ശബ്ദം കേട്ടു?'
      fr: 'Avec {{.Helper}}, tu entends une grenouille coasser. Quels bruits as-tu entendus aujourd’hui ?'
      tip: 'Link it to today. Start with a sound that you heard yourself.'

  - scene:
      setting: meadow
      sky: sunset
      shot: medium
      seed: 6
      figures:
        - {role: child, pose: shy, expression: smile}
        - {creature: lion, mood: asleep, facing: left}
    altText: '{{.Child}} stands quietly beside a sleeping lion.'
    2-3:
      en: 'Shhh. The lion’s asleep. Shhh…'
      hi: 'श्श्श! शेर सो रहा है। श्श्श…'
      ml: 'ശ്ശ്! സിംഹം ഉറങ്ങുകയാ. ശ്ശ്…'
      fr: 'Chut ! Le lion dort. Chuuut…'
      tip: 'Whisper, and leave a gap. Copy any little sound that {{.Child}} makes.'
    4-5:
      en: 'The lion is asleep. Let’s do a teeny, tiny roar.'
      hi: 'शेर सो रहा है। चलो, एकदम धीरे से दहाड़ें!'
      ml: 'സിംഹം ഉറങ്ങുകയാ. നമുക്ക് പതുക്കെ ഒന്ന് അലറിയാലോ?'
      fr: 'Le lion dort. On fait un tout petit, petit rugissement ?'
      tip: 'Take turns, each roar quieter than the last.'
    6-8:
      en: 'Roar, growl, snore, whisper. Which is loudest? Which won’t wake the lion?'
      hi: 'दहाड़, खर्राटा, फुसफुसाहट। सबसे तेज़ क्या है? किससे शेर नहीं जागेगा?'
      ml: 'അലർച്ച, കൂർക്കംവലി, മൂളൽ. ഏതു കേട്ടാലാ സിംഹം ഉണരാത്തത്?'
      fr: 'Rugir, grogner, ronfler, chuchoter. Que peut-on faire sans réveiller le lion ?'
      tip: 'Try each word aloud together, from loudest to softest.'
