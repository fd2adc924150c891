id: this-or-that
skill: first_words
title: 'This one or that one?'
summary: 'Offer two things and name the choice.'
icon: {prop: blocks-tower}

steps:
  - scene:
      setting: kitchen
      sky: morning
      shot: medium
      seed: 5
      figures:
        - {prop: apple}
        - {role: child, pose: think, expression: smile}
        - {prop: banana}
    altText: '{{.Child}} stands between an apple and a banana.'
    2-3:
      en: 'Apple… or banana?'
      hi: 'सेब… या केला?'
      ml: 'ആപ്പിൾ വേണോ… പഴം വേണോ?'
      fr: 'La pomme… ou la banane ?'
      tip: 'Point to each, then wait. Name the one that {{.Child}} looks at.'
    4-5:
      en: 'Snack time! A crunchy apple or a soft banana?'
      hi: 'भूख लगी? लाल सेब चाहिए या पीला केला?'
      ml: 'വിശക്കുന്നോ? ചുവന്ന ആപ്പിൾ വേണോ, മഞ്ഞപ്പഴം വേണോ?'
      fr: 'C’est le goûter ! Une pomme qui croque ou une banane toute douce ?'
      tip: 'Repeat the choice, and pretend to take a bite together.'
    6-8:
      en: 'Apple or banana? Tell me how it tastes, and I’ll guess.'
      hi: 'सेब या केला? नाम नहीं, बस स्वाद बताओ। बूझना मेरा काम!'
      ml: 'ആപ്പിളോ പഴമോ? രുചി മാത്രം പറഞ്ഞാൽ മതി, ഞാൻ കണ്ടുപിടിക്കാം.'
      fr: 'Pomme ou banane ? Décris-moi son goût, et je devine.'
      tip: 'If it helps, offer two words to choose from: juicy or creamy?'

  - subject: drawnWord
    scene:
      setting: playground
      sky: morning
      shot: medium
      seed: 6
      figures:
        - {role: word}
        - {role: child, pose: stand, expression: happy}
        - {prop: drum}
    altText: '{{.Child}} chooses between “{{.Item}}” and a drum.'
    2-3:
      en: 'Which one: ‘{{.Item}}’… or ‘drum’?'
      hi: '‘{{.Item}}’… या ढोल?'
      ml: '‘{{.Item}}’ വേണോ… ചെണ്ട വേണോ?'
      fr: 'Tu choisis : “{{.Item}}”… ou “tambour” ?'
      tip: 'A reach, a look or a sound is a choice. Say the word back warmly.'
    4-5:
      en: 'Here’s ‘{{.Item}}’, and here’s a drum. Which do you choose?'
      hi: 'इधर ‘{{.Item}}’, उधर ढोल। तुम्हें क्या चाहिए?'
      ml: 'ഇവിടെ ‘{{.Item}}’, അവിടെ ചെണ്ട. ഏതാ വേണ്ടത്?'
      fr: 'Ici, “{{.Item}}”, et là, un tambour. Que choisis-tu ?'
      tip: 'Repeat the choice and add one word about it.'
    6-8:
      en: 'Here’s ‘{{.Item}}’, and here’s a drum. How are they different?'
      hi: 'इधर ‘{{.Item}}’, उधर ढोल। दोनों में क्या-क्या फ़र्क है?'
      ml: 'ഇവിടെ ‘{{.Item}}’, അവിടെ ചെണ്ട. രണ്ടും തമ്മിൽ എന്താ വ്യത്യാസം?'
      fr: 'Ici, “{{.Item}}”, et là, un tambour. Quelles différences vois-tu ?'
      tip: 'Take turns to find one difference each.'

  - scene:
      setting: living-room
      sky: afternoon
      shot: medium
      seed: 1
      figures:
        - {role: child, pose: offer, expression: happy, heldProp: crown}
        - {prop: hat}
      people: [{pose: sit, expression: laugh, mood: happy}]
    altText: '{{.Child}} shows {{.Helper}} a crown and a hat.'
    2-3:
      en: 'For {{.Helper}}: hat… or crown?'
      hi: '{{.Helper}} के लिए टोपी… या ताज?'
      ml: '{{.Helper}} ഏതു വയ്ക്കും? തൊപ്പിയോ… കിരീടമോ?'
      fr: 'Pour {{.Helper}} : chapeau… ou couronne ?'
      tip: 'Pretend to put it on, and say its name once more.'
    4-5:
      en: 'Let’s dress up {{.Helper}}! The sun hat or the shiny crown?'
      hi: '{{.Helper}} को क्या पहनाएँ? टोपी या चमकीला ताज?'
      ml: '{{.Helper}} ഒരുങ്ങുകയാ! തൊപ്പി കൊടുക്കണോ, തിളങ്ങുന്ന കിരീടം കൊടുക്കണോ?'
      fr: 'On déguise {{.Helper}} ! Le chapeau de paille ou la couronne dorée ?'
      tip: 'Wait for the choice. Then let {{.Child}} choose one for you.'
    6-8:
      en: 'Which would suit {{.Helper}}, the hat or the crown? Tell me why.'
      hi: '{{.Helper}} पर क्या ज़्यादा जँचेगा, टोपी या ताज? और क्यों?'
      ml: '{{.Helper}} തൊപ്പി വച്ചാലാണോ കിരീടം വച്ചാലാണോ ഭംഗി? അതെന്താ?'
      fr: 'Pour {{.Helper}}, tu préfères le chapeau ou la couronne ? Dis-moi pourquoi.'
      tip: 'Add a rich word to the answer, like ‘splendid’ or ‘dazzling’.'

  - storyPage: 2
    subject: object
    scene:
      setting: beach
      sky: afternoon
      shot: close
      seed: 2
      figures:
        - {role: child, pose: kneel, expression: happy}
        - {prop: sandcastle}
    altText: '{{.Child}} builds a sandcastle.'
    2-3:
      en: 'Is it the moon… or {{.Item}}?'
      hi: 'यह चाँद है… या {{.Item}}?'
      ml: 'ഇത് അമ്പിളിമാമനാണോ… അതോ {{.Item}} ആണോ?'
      fr: 'C’est la lune… ou {{.Item}} ?'
      tip: 'Point as you ask. Laugh together, then say its real name.'
    4-5:
      en: 'I think that’s the moon! Or is it {{.Item}}?'
      hi: 'मुझे लगता है, यह चाँद है! या फिर {{.Item}} है?'
      ml: 'ഇത് അമ്പിളിമാമനല്ലേ? അതോ {{.Item}} ആണോ?'
      fr: 'Je crois que c’est la lune ! Ou alors, c’est {{.Item}} ?'
      tip: 'Point and be wrong on purpose. Putting you right is half the fun.'
    6-8:
      en: 'You say that’s {{.Item}}, but I say it’s the moon. Convince me!'
      hi: 'यह {{.Item}} है? मुझे तो चाँद लगता है! समझाओ, यह चाँद क्यों नहीं है।'
      ml: 'ഇത് {{.Item}} ആണെന്നോ? ചന്ദ്രനല്ലേ? അല്ലെന്ന് എങ്ങനെ അറിയാം?'
      fr: 'Pour toi, c’est {{.Item}}, mais pour moi, c’est la lune. Prouve-moi le contraire !'
      tip: 'Be hard to convince, and enjoy every reason that you get.'

  - scene:
      setting: bedroom
      sky: dusk
      shot: medium
      seed: 3
      figures:
        - {prop: teddy}
        - {role: child, pose: sit, expression: smile}
        - {prop: book}
    altText: '{{.Child}} sits between a teddy and a book at bedtime.'
    2-3:
      en: 'Bedtime. Teddy… or book?'
      hi: 'सोने चलें? टेडी… या किताब?'
      ml: 'ഉറങ്ങാം? പാവ വേണോ… പുസ്തകം വേണോ?'
      fr: 'Au dodo. Le nounours… ou le livre ?'
      tip: 'Try it tonight with two real things, one in each hand.'
    4-5:
      en: 'What shall we take to bed? The teddy or the book?'
      hi: 'बिस्तर में क्या ले चलें? टेडी या किताब?'
      ml: 'കിടക്കുമ്പോൾ ഏതാ കൂടെ വേണ്ടത്? കരടിപ്പാവയോ പുസ്തകമോ?'
      fr: 'On emporte quoi au lit ? Le nounours ou le livre ?'
      tip: 'Offer the same two choices at bedtime tonight.'
    6-8:
      en: 'Teddy or book? Now you give me two things to choose from. Make it hard!'
      hi: 'टेडी या किताब? अब तुम मुझसे दो चीज़ों में से एक चुनवाओ। मुश्किल वाली!'
      ml: 'പാവയോ പുസ്തകമോ? ഇനി ഇതുപോലെ കുഴപ്പിക്കുന്ന ഒരു ചോദ്യം എന്നോട് ചോദിക്ക്!'
      fr: 'Nounours ou livre ? À toi de me proposer un choix. Un choix difficile !'
      tip: 'Let {{.Child}} do the asking. Think aloud as you decide.'
