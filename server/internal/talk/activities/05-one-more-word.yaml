id: one-more-word
skill: little_sentences
title: 'One more word'
summary: 'Start with a familiar word and help it grow.'
icon: {prop: flowerpot-bloom}

steps:
  - subject: drawnWord
    scene:
      setting: garden
      sky: morning
      shot: close
      seed: 6
      figures:
        - {role: child, pose: point, expression: wonder}
        - {role: word}
    altText: '{{.Child}} points at “{{.Item}}” in the garden.'
    2-3:
      en: 'Ooh, ‘{{.Item}}’. Hello, ‘{{.Item}}’!'
      hi: '‘{{.Item}}’! देखो, ‘{{.Item}}’!'
      ml: '‘{{.Item}}’! ദാ, ‘{{.Item}}’!'
      fr: 'Oh, “{{.Item}}”. Coucou, “{{.Item}}” !'
      tip: 'Say one word, then two. There’s no need for {{.Child}} to copy you.'
    4-5:
      en: 'Look, one of your words: ‘{{.Item}}’! What colours can you see on it?'
      hi: 'देखो, ‘{{.Item}}’! इसमें कौन-कौन से रंग हैं?'
      ml: 'നോക്കിക്കേ, ‘{{.Item}}’! ഇതിന് എന്തു നിറമാ?'
      fr: 'Regarde, un mot que tu connais : “{{.Item}}” ! C’est de quelle couleur ?'
      tip: 'Whatever {{.Child}} says, repeat it and add one word.'
    6-8:
      en: 'Let’s grow a sentence, one word each. I’ll start: ‘{{.Item}}’.'
      hi: 'एक-एक शब्द जोड़कर वाक्य बनाएँ। मेरा शब्द है: ‘{{.Item}}’।'
      ml: 'ഓരോ വാക്ക് ചേർത്ത് ഒരു വാക്യം ഉണ്ടാക്കാം. എന്റെ വാക്ക്: ‘{{.Item}}’.'
      fr: 'Faisons grandir une phrase, un mot à la fois. Je commence : “{{.Item}}”.'
      tip: 'Take turns adding a word. Say the whole sentence each time.'

  - scene:
      setting: pond
      sky: morning
      shot: medium
      seed: 1
      figures:
        - {prop: bird}
        - {role: child, pose: stand, expression: wonder}
        - {creature: elephant, mood: happy, facing: left}
    altText: '{{.Child}} stands between a little bird and a big elephant.'
    2-3:
      en: 'Big elephant. Little… bird!'
      hi: 'बड़ा हाथी। छोटी… चिड़िया!'
      ml: 'വലിയ ആന. ചെറിയ… കിളി!'
      fr: 'Gros éléphant. Petit… oiseau !'
      tip: 'Use a big voice and a little voice. Pause before the last word.'
    4-5:
      en: 'The elephant has big ears. And the bird has…'
      hi: 'हाथी के कान बड़े-बड़े हैं। और चिड़िया की चोंच…'
      ml: 'ആനയ്ക്ക് വലിയ ചെവിയുണ്ട്. കിളിക്കോ…'
      fr: 'L’éléphant a de grandes oreilles. Et l’oiseau a…'
      tip: 'Leave the sentence open. Then say it whole, with the ending you got.'
    6-8:
      en: 'The elephant is bigger, but only the bird can… How does my sentence end?'
      hi: 'हाथी बड़ा है, लेकिन चिड़िया तो… मेरा वाक्य पूरा करो!'
      ml: 'ആനയാണ് വലുത്, പക്ഷേ കിളിക്ക് മാത്രം… ബാക്കി പറയാമോ?'
      fr: 'L’éléphant est plus gros, mais seul l’oiseau peut… Tu finis ma phrase ?'
      tip: 'Take turns to start a sentence that the other one finishes.'

  - subject: drawnWord
    scene:
      setting: meadow
      sky: afternoon
      shot: medium
      seed: 2
      figures:
        - {role: child, pose: cheer, expression: happy}
        - {role: word}
      people: [{pose: stand, expression: happy, mood: happy}]
    altText: '{{.Child}} shows “{{.Item}}” to {{.Helper}}.'
    2-3:
      en: 'Show {{.Helper}}: ‘{{.Item}}’!'
      hi: '{{.Helper}} को दिखाओ: ‘{{.Item}}’!'
      ml: '{{.Helper}} നോക്കുന്നു. ദാ, ‘{{.Item}}’!'
      fr: 'Oh, {{.Helper}} regarde : “{{.Item}}” !'
      tip: 'Point to each as you say it. Two words together make a little sentence.'
    4-5:
      en: 'Your word is ‘{{.Item}}’. What will you tell {{.Helper}} about it?'
      hi: 'देखो, ‘{{.Item}}’! {{.Helper}} को इसके बारे में क्या बताएँ?'
      ml: 'ദാ, ‘{{.Item}}’! {{.Helper}} കേൾക്കട്ടെ, ഇതിനെപ്പറ്റി എന്തു പറയും?'
      fr: 'Ton mot, c’est “{{.Item}}”. Raconte, {{.Helper}} t’écoute !'
      tip: 'If you get one word, hand it back inside a short sentence.'
    6-8:
      en: 'Can you put {{.Helper}} and ‘{{.Item}}’ into one very silly sentence?'
      hi: '‘{{.Helper}}’ और ‘{{.Item}}’: दोनों को मिलाकर एक मज़ेदार वाक्य बनाओ!'
      ml: '‘{{.Helper}}’, ‘{{.Item}}’: രണ്ടും ചേർത്ത് ഒരു തമാശവാക്യം പറയാമോ?'
      fr: 'Tu inventes une phrase rigolote avec {{.Helper}} et le mot “{{.Item}}” ?'
      tip: 'Offer a silly one of your own, then make each other’s longer.'

  - scene:
      setting: market
      sky: afternoon
      shot: medium
      seed: 3
      figures:
        - {role: child, pose: point, expression: laugh, heldProp: balloon}
    altText: '{{.Child}} holds a red balloon at the market.'
    2-3:
      en: 'Balloon. Red balloon!'
      hi: 'गुब्बारा। लाल गुब्बारा!'
      ml: 'ബലൂൺ. ചുവന്ന ബലൂൺ!'
      fr: 'Un ballon. Un ballon rouge !'
      tip: 'Stress the new word a little, then wait.'
    4-5:
      en: 'A balloon. A red balloon. A big red balloon that…'
      hi: 'गुब्बारा। लाल गुब्बारा। बड़ा लाल गुब्बारा, जो…'
      ml: 'ബലൂൺ. ചുവന്ന ബലൂൺ. വലിയ ചുവന്ന ബലൂൺ പറന്നുപറന്ന്…'
      fr: 'Un ballon. Un ballon rouge. Un gros ballon rouge qui…'
      tip: 'Spread your hands wider with each word that you add together.'
    6-8:
      en: 'One day, the red balloon floated higher and higher, until…'
      hi: 'एक दिन लाल गुब्बारा ऊपर, और ऊपर उड़ता गया, और तभी…'
      ml: 'ഒരു ദിവസം ചുവന്ന ബലൂൺ പൊങ്ങിപ്പൊങ്ങിപ്പോയി. അപ്പോഴാണ്…'
      fr: 'Un jour, le ballon rouge monte de plus en plus haut, et soudain…'
      tip: 'Keep it going with joining words: until, because, and so.'

  - storyPage: 5
    subject: object
    scene:
      setting: living-room
      sky: afternoon
      shot: close
      seed: 4
      figures:
        - {role: child, pose: hug, expression: content, heldProp: teddy}
    altText: '{{.Child}} hugs a teddy.'
    2-3:
      en: 'Look, {{.Item}}. I see {{.Item}}!'
      hi: '{{.Item}}। यहाँ {{.Item}} है!'
      ml: '{{.Item}}. ഇവിടെ {{.Item}} ഉണ്ട്!'
      fr: 'Oh, {{.Item}}. Je vois {{.Item}} !'
      tip: 'Follow where {{.Child}} looks. Name it, and add one word.'
    4-5:
      en: 'I can see {{.Item}}. Tell me one thing about it.'
      hi: 'यहाँ {{.Item}} है। इसके बारे में एक बात बताओ।'
      ml: 'ഇവിടെ {{.Item}} ഉണ്ട്. അതിനെപ്പറ്റി ഒരു കാര്യം പറയാമോ?'
      fr: 'Je vois {{.Item}}. C’est comment, dis-moi ?'
      tip: 'Repeat and add one word. Try it with things around the room, too.'
    6-8:
      en: 'I can see {{.Item}}. That’s a short sentence. Can you make it longer?'
      hi: 'यहाँ {{.Item}} है। यह तो छोटा-सा वाक्य हुआ! इसे लंबा करके बोलो।'
      ml: 'ഇവിടെ {{.Item}} ഉണ്ട്. ഇതൊരു കുഞ്ഞുവാക്യമല്ലേ? ഒന്ന് വലുതാക്കാമോ?'
      fr: 'Je vois {{.Item}}. C’est une phrase bien courte. Tu peux l’allonger ?'
      tip: 'If it stalls, wonder aloud: where, when or why?'
