id: i-see-you-see
skill: turn_taking
title: 'I see, you see'
summary: 'Spot one thing each, page after page.'
icon: {prop: butterfly}

steps:
  - storyPage: 1
    subject: object
    scene:
      setting: market
      sky: morning
      shot: medium
      seed: 1
      figures:
        - {role: child, pose: point, expression: happy}
        - {prop: basket-full}
        - {prop: pumpkin}
    altText: '{{.Child}} points at a basket of fruit and a pumpkin at the market.'
    2-3:
      en: 'I see {{.Item}}. You see…'
      hi: 'देखो, {{.Item}}! अब तुम दिखाओ।'
      ml: 'ദാ, {{.Item}}! ഇനി നീ കാണിക്ക്.'
      fr: 'Je vois {{.Item}}. Tu vois…'
      tip: 'Point, then wait. Name whatever {{.Child}} looks at or touches.'
    4-5:
      en: 'My turn: I see {{.Item}}. What do you see?'
      hi: 'मेरी बारी: यहाँ {{.Item}} है। तुम्हें क्या दिखा?'
      ml: 'ഞാൻ {{.Item}} കണ്ടു. നീ എന്താ കണ്ടത്?'
      fr: 'À moi : je vois {{.Item}}. Et toi, que vois-tu ?'
      tip: 'One thing each. Open your hand towards {{.Child}} to pass the turn.'
    6-8:
      en: 'I see {{.Item}}. Say mine, add one of yours, and pass it back.'
      hi: 'यहाँ {{.Item}} है। मेरी चीज़ दोहराओ, एक अपनी जोड़ो, फिर मेरी बारी।'
      ml: 'ഞാൻ {{.Item}} കണ്ടു. അതും നീ കണ്ട ഒന്നും ചേർത്ത് പറയ്. പിന്നെ ഞാൻ.'
      fr: 'Je vois {{.Item}}. Répète, ajoute ce que tu vois, et c’est de nouveau à moi.'
      tip: 'Say the whole list on each turn, and help each other remember.'

  - storyPage: 2
    subject: creature
    scene:
      setting: farm
      sky: afternoon
      shot: medium
      seed: 2
      figures:
        - {role: child, pose: kneel, expression: smile}
        - {creature: calf, mood: happy, facing: left}
      people: [{pose: stand, expression: smile, mood: calm}]
    altText: '{{.Child}} and {{.Helper}} meet a little {{.Companion}} on the farm.'
    2-3:
      en: 'I found the {{.Companion}}! Your turn.'
      hi: 'मुझे {{.Companion}} मिला! अब तुम ढूँढो।'
      ml: 'ദാ, {{.Companion}}! ഇനി നീ കണ്ടുപിടിക്ക്.'
      fr: 'J’ai trouvé {{elideWord "le" .Companion}} ! À toi.'
      tip: 'If {{.Child}} points to the same one, that’s a turn too.'
    4-5:
      en: 'I see the {{.Companion}}’s eyes. What can you see?'
      hi: 'मुझे {{.Companion.Oblique}} की आँखें दिखीं। तुम्हें क्या दिखा?'
      ml: 'ദാ, {{.Companion}}. ഞാൻ അതിന്റെ കണ്ണ് കണ്ടു. നീയോ?'
      fr: 'Voici {{elideWord "le" .Companion}}. Moi, je vois ses yeux. Et toi ?'
      tip: 'Repeat what {{.Child}} found, add one word, and take your turn.'
    6-8:
      en: 'Ask me anything about the {{.Companion}}. Then it’s my turn to ask you.'
      hi: '{{.Companion.Oblique}} के बारे में मुझसे कुछ भी पूछो। फिर पूछने की मेरी बारी।'
      ml: 'ദാ, {{.Companion}}. അതിനെപ്പറ്റി എന്നോട് ഒരു ചോദ്യം ചോദിക്ക്. പിന്നെ ഞാൻ ചോദിക്കാം.'
      fr: 'Pose-moi une question sur {{elideWord "le" .Companion}}. Ensuite, c’est moi qui t’en pose une.'
      tip: 'Asking is a turn too. Give a real answer, and ask one back.'

  - storyPage: 3
    scene:
      setting: classroom
      sky: morning
      shot: medium
      seed: 3
      figures:
        - {role: child, pose: point, expression: happy, heldProp: crayon}
        - {prop: easel-painted}
        - {prop: paint-pots}
    altText: '{{.Child}} shows a rainbow painting in the classroom.'
    2-3:
      en: 'You first! You see…'
      hi: 'पहले तुम! क्या दिखा?'
      ml: 'ആദ്യം നീ! എന്താ കണ്ടത്?'
      fr: 'Toi d’abord ! Tu vois…'
      tip: 'Let {{.Child}} go first this time. Wait a little longer than feels usual.'
    4-5:
      en: 'You say a colour, and I’ll look for it. Then we swap.'
      hi: 'तुम एक रंग बोलो, ढूँढना मेरा काम। फिर बारी बदलेंगे।'
      ml: 'നീ ഒരു നിറം പറയ്, ഞാൻ കണ്ടുപിടിക്കാം. പിന്നെ തിരിച്ച്.'
      fr: 'Dis une couleur, et je la cherche. Après, on échange.'
      tip: 'Search slowly and think aloud. Then you pick the colour.'
    6-8:
      en: 'Pick something here and keep it secret. Give me one clue at a time.'
      hi: 'इस तस्वीर की कोई चीज़ मन में सोचो। मुझे एक-एक करके सुराग दो।'
      ml: 'ഈ പടത്തിലെ ഒരു സാധനം മനസ്സിൽ വിചാരിക്ക്. ഓരോ ക്ലൂ ആയി തരണേ.'
      fr: 'Choisis quelque chose en secret sur l’image. Donne-moi un indice à la fois.'
      tip: 'Guess wrong once, so that there’s room for another clue. Then swap.'

  - storyPage: 5
    scene:
      setting: pond
      sky: sunset
      shot: medium
      weather: fireflies
      seed: 4
      figures:
        - {role: child, pose: sit, expression: happy}
        - {prop: paper-boat}
        - {creature: duckling, mood: calm, facing: left}
    altText: '{{.Child}} sits by the pond with a paper boat and a duckling.'
    2-3:
      en: 'I like this! You like…'
      hi: 'मुझे यह पसंद है! और तुम्हें?'
      ml: 'എനിക്ക് ഇതാ ഇഷ്ടം! നിനക്കോ?'
      fr: 'Moi, j’aime ça ! Et toi ?'
      tip: 'Point to your favourite. Then carry the game on around the room.'
    4-5:
      en: 'This is my favourite bit of the picture. Which is yours?'
      hi: 'इस तस्वीर में मुझे यह सबसे अच्छा लगा। और तुम्हें?'
      ml: 'ഈ പടത്തിൽ എനിക്ക് ഏറ്റവും ഇഷ്ടം ഇതാണ്. നിനക്കോ?'
      fr: 'Voilà ce que je préfère sur l’image. Et toi ?'
      tip: 'Then look up from the page, and take turns around the room.'
    6-8:
      en: 'Let’s each choose the best bit of this page, then the best bit of today.'
      hi: 'बारी-बारी बताएँ: इस पन्ने में सबसे अच्छा क्या है? और आज के दिन में?'
      ml: 'മാറിമാറി പറയാം: ഈ പടത്തിൽ ഏറ്റവും ഇഷ്ടമായത് എന്താ? ഇന്നത്തെ ദിവസത്തിലോ?'
      fr: 'À tour de rôle : qu’est-ce qu’on préfère sur cette page ? Et dans notre journée ?'
      tip: 'Listen to the end, and ask one thing about it before your turn.'
