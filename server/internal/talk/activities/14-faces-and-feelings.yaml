id: faces-and-feelings
skill: understanding
title: 'Faces and feelings'
summary: 'Look at a face and put the feeling into words.'
icon: {creature: dragon, mood: happy}

steps:
  - storyPage: 1
    subject: feeling
    scene:
      setting: living-room
      sky: morning
      shot: close
      seed: 3
      figures:
        - {role: child, pose: stand, expression: wonder}
        - {prop: gift-open}
    altText: '{{.Child}} looks amazed at an open present.'
    2-3:
      en: 'Look, you’re {{.Item}}!'
      hi: 'देखो, यहाँ तुम {{.Item}} हो!'
      ml: 'നോക്കിക്കേ, മുഖത്ത് {{.Item}}!'
      fr: 'Regarde, tu {{.Item}} !'
      tip: 'Make the same face, and name the feeling. Watching you is enough.'
    4-5:
      en: 'Here you look {{.Item}}. Can you make that face?'
      hi: 'यहाँ तुम {{.Item}} हो। ऐसा चेहरा बनाकर दिखाओ!'
      ml: 'ഇവിടെ നിന്റെ മുഖത്ത് {{.Item}}. അതുപോലെ കാണിക്കാമോ?'
      fr: 'Ici, tu {{.Item}}. Tu peux faire la même tête ?'
      tip: 'Make the face together, and say the feeling once more.'
    6-8:
      en: 'I think you’re {{.Item}} here. What clues can you see?'
      hi: 'मुझे लगता है, यहाँ तुम {{.Item}} हो। किन बातों से पता चलता है?'
      ml: 'ഇവിടെ നിനക്ക് {{.Item}} തോന്നുന്നുണ്ട്, അല്ലേ? അത് എങ്ങനെ മനസ്സിലാകും?'
      fr: 'Je crois qu’ici, tu {{.Item}}. À quoi ça se voit ?'
      tip: 'Look for clues together: the eyes, the mouth, the hands.'

  - storyPage: 3
    subject: feeling
    scene:
      setting: living-room
      sky: afternoon
      shot: close
      seed: 4
      figures:
        - {role: child, pose: sit-slumped, expression: cross}
        - {prop: blocks-fallen}
    altText: '{{.Child}} frowns beside a fallen tower of blocks.'
    2-3:
      en: 'Oh! Now you’re {{.Item}}.'
      hi: 'अरे! अब तुम {{.Item}} हो।'
      ml: 'ഇപ്പോൾ മുഖത്ത് {{.Item}}.'
      fr: 'Oh ! Là, tu {{.Item}}.'
      tip: 'Let your voice match the feeling, then pause.'
    4-5:
      en: 'Now you look {{.Item}}. I wonder why.'
      hi: 'अब तुम {{.Item}} हो। क्या हुआ होगा?'
      ml: 'ഇപ്പോൾ മുഖത്ത് {{.Item}}. എന്തായിരിക്കും കാരണം?'
      fr: 'Maintenant, tu {{.Item}}. Je me demande pourquoi.'
      tip: 'Wonder aloud, then wait. Every feeling is all right to have.'
    6-8:
      en: 'Now you seem {{.Item}}. When have you felt like that in real life?'
      hi: 'अब तुम {{.Item}} हो। सच में तुम्हें ऐसा कब लगा था?'
      ml: 'ഇപ്പോൾ മുഖത്ത് {{.Item}}. ശരിക്കും നിനക്ക് എപ്പോഴാ ഇങ്ങനെ തോന്നിയിട്ടുള്ളത്?'
      fr: 'Là, tu {{.Item}}. Quand as-tu ressenti ça pour de vrai ?'
      tip: 'Listen without fixing anything. Share a time that you felt it too.'

  - scene:
      setting: meadow
      sky: overcast
      shot: medium
      seed: 5
      figures:
        - {role: child, pose: stand, expression: worried}
        - {prop: kite-torn}
        - {creature: dragon, mood: sad, facing: left}
    altText: '{{.Child}} finds a sad dragon beside a torn kite.'
    2-3:
      en: 'Dragon is sad. There, there.'
      hi: 'ड्रैगन उदास है। प्यार करो।'
      ml: 'ഡ്രാഗണിന് സങ്കടം. സാരമില്ല, കേട്ടോ.'
      fr: 'Le dragon est triste. Un câlin ?'
      tip: 'Stroke the picture gently, and wait to see if {{.Child}} joins in.'
    4-5:
      en: 'The kite is torn. Is the dragon happy or sad?'
      hi: 'पतंग फट गई। ड्रैगन खुश है या उदास?'
      ml: 'പട്ടം കീറിപ്പോയി. ഡ്രാഗണിന് സന്തോഷമാണോ സങ്കടമാണോ?'
      fr: 'Le cerf-volant est déchiré. Le dragon est content ou triste ?'
      tip: 'Offer the two words with two faces. A point is an answer.'
    6-8:
      en: 'The dragon is disappointed about the kite. What could you say to help?'
      hi: 'पतंग फटने से ड्रैगन निराश है। क्या कहें कि उसे अच्छा लगे?'
      ml: 'പട്ടം കീറിയതിൽ ഡ്രാഗണിന് നിരാശയുണ്ട്. എന്തു പറഞ്ഞ് ആശ്വസിപ്പിക്കും?'
      fr: 'Le dragon est déçu pour son cerf-volant. Que peux-tu dire pour le consoler ?'
      tip: 'Explain the word with a moment that {{.Child}} will remember.'

  - storyPage: 5
    subject: feeling
    scene:
      setting: meadow
      sky: afternoon
      shot: medium
      weather: rainbow
      seed: 6
      figures:
        - {role: child, pose: cheer, expression: laugh}
        - {prop: puddle}
    altText: '{{.Child}} laughs beside a puddle under a rainbow.'
    2-3:
      en: 'And here? You’re… {{.Item}}!'
      hi: 'और यहाँ? तुम… {{.Item}} हो!'
      ml: 'ഇവിടെയോ? മുഖത്ത്… {{.Item}}!'
      fr: 'Et ici ? Tu {{.Item}} !'
      tip: 'Name feelings like this as they come up during the day.'
    4-5:
      en: 'Here you’re {{.Item}}. What makes you feel like that?'
      hi: 'यहाँ तुम {{.Item}} हो। तुम्हें ऐसा कब लगता है?'
      ml: 'ഇവിടെ മുഖത്ത് {{.Item}}. എപ്പോഴാ നിനക്ക് ഇങ്ങനെ തോന്നുക?'
      fr: 'Ici, tu {{.Item}}. Ça t’arrive quand ?'
      tip: 'Link it to today. Go first with a small example of your own.'
    6-8:
      en: 'And here you’re {{.Item}}. What do you think changed the feeling?'
      hi: 'और यहाँ तुम {{.Item}} हो। ऐसा क्या हुआ होगा कि मन बदल गया?'
      ml: 'ഇവിടെ മുഖത്ത് {{.Item}}. മനസ്സ് മാറാൻ എന്തായിരിക്കും കാരണം?'
      fr: 'Et ici, tu {{.Item}}. À ton avis, qu’est-ce qui a changé ?'
      tip: 'Notice together that feelings come and go.'

  - scene:
      setting: garden
      sky: sunset
      shot: close
      seed: 1
      figures:
        - {role: child, pose: embrace, expression: content}
      people: [{pose: embrace, expression: content, mood: happy}]
    altText: '{{.Child}} hugs {{.Helper}} at sunset.'
    2-3:
      en: 'A hug for {{.Helper}}. Aaah!'
      hi: '{{.Helper}} को झप्पी! आहा!'
      ml: 'ദാ, {{.Helper}}. കെട്ടിപ്പിടിച്ചേ!'
      fr: 'Un câlin pour {{.Helper}}. Mmmh !'
      tip: 'Open your arms and wait. It’s fine if the answer is no.'
    4-5:
      en: 'You’re hugging {{.Helper}}. How does that feel?'
      hi: 'तुमने {{.Helper}} को गले लगाया। कैसा लगा?'
      ml: '{{.Helper}} അടുത്തുണ്ട്. കെട്ടിപ്പിടിക്കുമ്പോൾ എന്താ തോന്നുന്നത്?'
      fr: 'Tu serres {{.Helper}} dans tes bras. Ça fait quoi ?'
      tip: 'Repeat the answer, and add one word: warm, safe, cosy.'
    6-8:
      en: 'Here you’re hugging {{.Helper}}. What helps you most when you’ve had a hard day?'
      hi: 'यहाँ तुमने {{.Helper}} को गले लगाया है। मन उदास हो, तो तुम्हें किससे आराम मिलता है?'
      ml: 'ഇവിടെ {{.Helper}} കൂടെയുണ്ട്. വിഷമം വരുമ്പോൾ എന്തു ചെയ്താലാ നിനക്ക് ആശ്വാസം?'
      fr: 'Ici, tu câlines {{.Helper}}. Qu’est-ce qui t’aide le plus après une journée difficile ?'
      tip: 'Remember the answer. It may help on a harder day.'
