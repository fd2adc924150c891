id: copy-me
skill: turn_taking
title: 'Copy me!'
summary: 'Echo sounds, beats and favourite words.'
icon: {prop: drum}

steps:
  - storyPage: 1
    subject: creature
    scene:
      setting: forest
      sky: morning
      shot: medium
      seed: 6
      figures:
        - {role: child, pose: cheer, expression: laugh}
        - {creature: monkey, mood: happy, facing: left}
    altText: '{{.Child}} copies a little {{.Companion}} in the forest.'
    2-3:
      en: 'I’m the {{.Companion}}. {{.Item}}! Now you!'
      hi: 'मैं {{.Companion}} हूँ। {{.Item}}! अब तुम!'
      ml: 'ഞാൻ {{.Companion}}. {{.Item}}! ഇനി നീ!'
      fr: 'Je fais {{elideWord "le" .Companion}}. {{.Item}} ! À toi !'
      tip: 'Wait with a smile. Whatever {{.Child}} does next, copy it exactly.'
    4-5:
      en: 'First I’ll be the {{.Companion}}. {{.Item}}! Now you try.'
      hi: 'पहले {{.Companion}} बनने की मेरी बारी। {{.Item}}! अब तुम बनो।'
      ml: 'ആദ്യം ഞാനാണ് {{.Companion}}. {{.Item}}! ഇനി നീ ചെയ്തേ.'
      fr: 'D’abord, je fais {{elideWord "le" .Companion}}. {{.Item}} ! À toi d’essayer.'
      tip: 'Go back and forth a few times, then let {{.Child}} lead.'
    6-8:
      en: '{{.Item}}! That was a sleepy {{.Companion}}. Now you do one, and I’ll guess the mood.'
      hi: '{{.Item}}! यह था उनींदा {{.Companion}}। अब तुम किसी और अंदाज़ में बोलो।'
      ml: '{{.Item}}! ഇത് ഉറക്കം വന്ന {{.Companion}}. ഇനി നീ വേറൊരു ഭാവത്തിൽ പറയ്.'
      fr: '{{.Item}} ! Ça, c’est un {{.Companion}} fatigué. À toi, et je devine son humeur.'
      tip: 'Take turns to pick the mood: sleepy, excited, very grand.'

  - scene:
      setting: living-room
      sky: morning
      shot: medium
      seed: 1
      figures:
        - {role: child, pose: kneel, expression: laugh}
        - {prop: drum}
      people: [{pose: sit, expression: laugh, mood: happy}]
    altText: '{{.Child}} plays a drum for {{.Helper}}.'
    2-3:
      en: 'Boom, boom for {{.Helper}}! Your turn.'
      hi: '{{.Helper}} के लिए ढम-ढम! अब तुम।'
      ml: 'ഡും ഡും! {{.Helper}} കേൾക്കട്ടെ. ഇനി നീ.'
      fr: 'Boum, boum pour {{.Helper}} ! À toi.'
      tip: 'Drum on your knees, then hold your hands still and wait.'
    4-5:
      en: 'Let’s play for {{.Helper}}. Boom, boom, tap! Now you.'
      hi: 'चलो, {{.Helper}} को ढोल सुनाएँ। ढम, ढम, टक! अब तुम।'
      ml: '{{.Helper}} കേൾക്കാൻ ചെണ്ട കൊട്ടാം. ഡും, ഡും, ടക്! ഇനി നീ.'
      fr: 'On joue pour {{.Helper}}. Boum, boum, tap ! À toi.'
      tip: 'Drum on your knees. Copy the beat that comes back, even if it’s new.'
    6-8:
      en: 'I’ll drum a name: {{.Helper}}. Now you drum one, and I’ll guess who.'
      hi: 'मेरी ताल में एक नाम है: {{.Helper}}। अब तुम किसी का नाम बजाओ!'
      ml: 'ഞാൻ ഒരു പേര് കൊട്ടാം: {{.Helper}}. ഇനി നീ കൊട്ട്, ആരാണെന്ന് ഞാൻ പറയാം.'
      fr: 'Je tambourine un nom : {{.Helper}}. À toi d’en jouer un, et je devine.'
      tip: 'One beat for each syllable. Take turns to drum a name and guess it.'

  - subject: word
    scene:
      setting: mountain
      sky: morning
      shot: medium
      seed: 2
      figures:
        - {role: child, pose: cheer, expression: laugh}
        - {prop: bird}
    altText: '{{.Child}} calls out across the mountains.'
    2-3:
      en: 'I call ‘{{.Item}}’! You call…'
      hi: 'मैंने पुकारा: ‘{{.Item}}’! अब तुम…'
      ml: 'ഞാൻ വിളിക്കാം: ‘{{.Item}}’! ഇനി നീ…'
      fr: 'Je crie “{{.Item}}” ! Tu cries…'
      tip: 'Cup your hands and call. Any part of the word is a good echo.'
    4-5:
      en: 'You be my echo in the mountains. Ready? ‘{{.Item}}’!'
      hi: 'पहाड़ों में आवाज़ गूँजती है। तुम मेरी गूँज बनो: ‘{{.Item}}’!'
      ml: 'മലയിൽ ശബ്ദം മുഴങ്ങും. ഞാൻ പറയുന്നത് ഏറ്റുപറയണേ: ‘{{.Item}}’!'
      fr: 'Dans la montagne, tu fais mon écho. Attention : “{{.Item}}” !'
      tip: 'Then swap: {{.Child}} calls a word, and you’re the echo.'
    6-8:
      en: 'This mountain’s echo answers in rhyme. I call ‘{{.Item}}’! What comes back?'
      hi: 'इस पहाड़ की गूँज तुक मिलाती है। मैंने कहा ‘{{.Item}}’! जवाब क्या आएगा?'
      ml: 'ഈ മല പ്രാസമൊപ്പിച്ചാ മറുപടി പറയുക. ‘{{.Item}}’! എന്താ തിരിച്ചു കേൾക്കുക?'
      fr: 'Ici, l’écho répond par une rime. Je crie “{{.Item}}” ! Que répond-il ?'
      tip: 'Made-up words count. Go back and forth until you both run out.'

  - subject: word
    scene:
      setting: bedroom
      sky: night
      shot: medium
      seat: blanket-tent
      seed: 3
      figures:
        - {role: child, pose: sit, expression: smile}
    altText: '{{.Child}} sits in a blanket tent at night.'
    2-3:
      en: 'Now whisper: ‘{{.Item}}’. Your turn.'
      hi: 'अब धीरे से: ‘{{.Item}}’। तुम्हारी बारी।'
      ml: 'ഇനി പതുക്കെ: ‘{{.Item}}’. ഇനി നീ.'
      fr: 'Tout bas : “{{.Item}}”. À toi.'
      tip: 'Whisper it, then offer your ear and wait.'
    4-5:
      en: 'My secret word is ‘{{.Item}}’. Whisper me yours.'
      hi: 'मेरा खुफ़िया शब्द है ‘{{.Item}}’। अपना वाला मेरे कान में बोलो।'
      ml: 'എന്റെ രഹസ്യവാക്ക് ‘{{.Item}}’. നിന്റേത് ചെവിയിൽ പറയാമോ?'
      fr: 'Mon mot secret, c’est “{{.Item}}”. Chuchote-moi le tien.'
      tip: 'Whisper back the word that you heard, and add one more.'
    6-8:
      en: 'The tent’s password is ‘{{.Item}}’. Repeat it and add a word. Then I will.'
      hi: 'तंबू का पासवर्ड है ‘{{.Item}}’। इसे दोहराकर एक शब्द जोड़ो। फिर मेरी बारी।'
      ml: 'കൂടാരത്തിന്റെ രഹസ്യവാക്ക് ‘{{.Item}}’. അതിനോട് ഒരു വാക്ക് ചേർക്ക്. പിന്നെ ഞാൻ.'
      fr: 'Le mot de passe de la cabane : “{{.Item}}”. Répète-le et ajoute un mot. Puis à moi.'
      tip: 'Help each other to remember as the password grows.'

  - storyPage: 5
    subject: action
    scene:
      setting: meadow
      sky: sunset
      shot: close
      seed: 4
      figures:
        - {role: child, pose: wave, expression: laugh}
        - {prop: butterfly}
    altText: '{{.Child}} waves to a butterfly at sunset.'
    2-3:
      en: '{{.Child}} {{.Item}}. My turn!'
      hi: '{{.Child}} {{.Item}}। अब मेरी बारी!'
      ml: '{{.Child}} {{.Item}}. ഇനി ഞാൻ!'
      fr: '{{.Child}} {{.Item}}. À moi !'
      tip: 'Copy the picture, then copy {{.Child}}. Movements are turns too.'
    4-5:
      en: 'Here, {{.Child}} {{.Item}}. I’ll copy that! What shall I copy next?'
      hi: 'यहाँ {{.Child}} {{.Item}}। लो, मैंने भी! अब क्या करूँ?'
      ml: 'ഇവിടെ {{.Child}} {{.Item}}. ഞാനും ചെയ്യാം! ഇനി എന്താ ചെയ്യേണ്ടത്?'
      fr: 'Ici, {{.Child}} {{.Item}}. Je t’imite ! Et ensuite, je fais quoi ?'
      tip: 'Let {{.Child}} lead, and say each action as you copy it.'
    6-8:
      en: 'Here, {{.Child}} {{.Item}}. Now mime something you did today, and I’ll guess.'
      hi: 'यहाँ {{.Child}} {{.Item}}। अब बिना बोले दिखाओ, आज तुमने क्या किया।'
      ml: 'ഇവിടെ {{.Child}} {{.Item}}. ഇന്ന് ചെയ്ത ഒരു കാര്യം മിണ്ടാതെ അഭിനയിച്ചു കാണിക്കാമോ?'
      fr: 'Ici, {{.Child}} {{.Item}}. Mime un moment de ta journée, et je devine.'
      tip: 'Take turns to mime and to guess. Then tell what really happened.'
