id: look-at-you
skill: little_sentences
title: 'Look at you!'
summary: 'Say what’s happening on each page.'
icon: {creature: monkey, mood: happy}

steps:
  - storyPage: 1
    subject: action
    scene:
      setting: playground
      sky: morning
      shot: medium
      seed: 1
      figures:
        - {role: child, pose: run, expression: laugh}
        - {creature: puppy, mood: walking}
    altText: '{{.Child}} runs after a puppy at the playground.'
    2-3:
      en: 'Look! {{.Child}} {{.Item}}.'
      hi: 'देखो! {{.Child}} {{.Item}}।'
      ml: 'ദാ! {{.Child}} {{.Item}}.'
      fr: 'Regarde ! {{.Child}} {{.Item}}.'
      tip: 'Say what you see instead of asking. Then pause for any reply.'
    4-5:
      en: '{{.Child}} {{.Item}}. What else is happening?'
      hi: '{{.Child}} {{.Item}}। और क्या हो रहा है?'
      ml: '{{.Child}} {{.Item}}. വേറെ എന്താ നടക്കുന്നത്?'
      fr: '{{.Child}} {{.Item}}. Que se passe-t-il d’autre ?'
      tip: 'Start with a comment, and leave room for {{.Child}} to add one.'
    6-8:
      en: 'Finish my sentence: on this page, {{.Child}} {{.Item}} because…'
      hi: 'मेरा वाक्य पूरा करो: यहाँ {{.Child}} {{.Item}}, क्योंकि…'
      ml: 'ബാക്കി പറയാമോ? ഇവിടെ {{.Child}} {{.Item}}, കാരണം…'
      fr: 'Finis ma phrase : sur cette page, {{.Child}} {{.Item}} parce que…'
      tip: 'Wait for the reason, then say the whole sentence back.'

  - storyPage: 3
    subject: action
    scene:
      setting: farm
      sky: afternoon
      shot: medium
      seed: 2
      figures:
        - {role: child, pose: push, expression: determined}
        - {prop: pumpkin}
    altText: '{{.Child}} pushes a big pumpkin on the farm.'
    2-3:
      en: '{{.Child}} {{.Item}}. Me too!'
      hi: '{{.Child}} {{.Item}}। मैंने भी!'
      ml: '{{.Child}} {{.Item}}. ഞാനും!'
      fr: '{{.Child}} {{.Item}}. Moi aussi !'
      tip: 'Do the action together, and say the words again as you do it.'
    4-5:
      en: 'Here, {{.Child}} {{.Item}}. Let’s do it too!'
      hi: 'यहाँ {{.Child}} {{.Item}}। चलो, हम भी करें!'
      ml: 'ഇവിടെ {{.Child}} {{.Item}}. നമുക്കും ചെയ്താലോ?'
      fr: 'Ici, {{.Child}} {{.Item}}. On fait pareil ?'
      tip: 'Act it out, and take turns to say what the other one is doing.'
    6-8:
      en: 'Here is the news: {{.Child}} {{.Item}}! Can you tell our viewers what happened?'
      hi: 'ताज़ा खबर: {{.Child}} {{.Item}}! हमारे दर्शकों को बताओ, हुआ क्या था?'
      ml: 'പ്രധാന വാർത്ത: {{.Child}} {{.Item}}! എന്താണ് സംഭവിച്ചതെന്ന് പറയാമോ?'
      fr: 'Flash spécial : {{.Child}} {{.Item}} ! Peux-tu nous raconter ce qui s’est passé ?'
      tip: 'Hold out a pretend microphone, and be a curious reporter.'

  - storyPage: 5
    subject: action
    scene:
      setting: snowfield
      sky: morning
      shot: medium
      weather: snow
      seed: 3
      figures:
        - {role: child, pose: cheer, expression: laugh}
        - {prop: snowman}
    altText: '{{.Child}} cheers beside a snowman.'
    2-3:
      en: 'And now? {{.Child}}… {{.Item}}!'
      hi: 'और अब? {{.Child}} {{.Item}}!'
      ml: 'ഇപ്പോഴോ? {{.Child}}… {{.Item}}!'
      fr: 'Et là ? {{.Child}}… {{.Item}} !'
      tip: 'Pause in the middle. If no word comes, finish it happily yourself.'
    4-5:
      en: 'Now {{.Child}} {{.Item}}. And after that?'
      hi: 'अब {{.Child}} {{.Item}}। और उसके बाद?'
      ml: 'ഇപ്പോൾ {{.Child}} {{.Item}}. എന്നിട്ടോ?'
      fr: 'Maintenant, {{.Child}} {{.Item}}. Et après ?'
      tip: 'If a word comes out wrong, just say it back the right way and go on.'
    6-8:
      en: 'Now {{.Child}} {{.Item}}. If this page had a speech bubble, what would it say?'
      hi: 'अब {{.Child}} {{.Item}}। यह तस्वीर बोल सकती, तो क्या कहती?'
      ml: 'ഇപ്പോൾ {{.Child}} {{.Item}}. മനസ്സിൽ എന്തായിരിക്കും പറയുന്നത്?'
      fr: 'Là, {{.Child}} {{.Item}}. Si on ajoutait une bulle, qu’est-ce qu’on écrirait dedans ?'
      tip: 'Give plenty of thinking time. Then share your own idea.'

  - scene:
      setting: forest
      sky: afternoon
      shot: medium
      seed: 4
      figures:
        - {role: child, pose: hand-in-hand, expression: happy}
      people: [{pose: hand-in-hand, expression: smile, mood: walking}]
    altText: '{{.Child}} walks through the forest with {{.Helper}}.'
    2-3:
      en: 'Walk, walk. Walking with {{.Helper}}!'
      hi: 'चलो, चलो! {{.Helper}} के साथ चलो!'
      ml: '{{.Child}} നടക്കുന്നു. {{.Helper}} നടക്കുന്നു!'
      fr: 'On marche. On marche avec {{.Helper}} !'
      tip: 'Walk your fingers across the picture, and wait for {{.Child}} to join in.'
    4-5:
      en: 'You’re out walking with {{.Helper}}. Where are you going?'
      hi: '{{.Helper}} के साथ सैर! कहाँ जाना है?'
      ml: '{{.Helper}} കൂടെയുണ്ടല്ലോ! നിങ്ങൾ എങ്ങോട്ടാ പോകുന്നത്?'
      fr: 'Tu te promènes avec {{.Helper}}. Vous allez où ?'
      tip: 'If it helps, offer two places that {{.Child}} knows well.'
    6-8:
      en: 'You have a whole day out with {{.Helper}}. What’s the plan?'
      hi: 'पूरा दिन {{.Helper}} के साथ घूमना है। बताओ, क्या-क्या करना है?'
      ml: 'ദിവസം മുഴുവൻ {{.Helper}} കൂടെയുണ്ട്. നിങ്ങൾ എന്തൊക്കെ ചെയ്യും?'
      fr: 'Tu passes toute une journée avec {{.Helper}}. Quel est le programme ?'
      tip: 'Help the plan along with ‘first’, ‘then’ and ‘last of all’.'

  - scene:
      setting: living-room
      sky: sunset
      shot: medium
      seed: 5
      figures:
        - {role: child, pose: reach-up, expression: happy}
        - {prop: blocks-tower}
    altText: '{{.Child}} builds a tower of blocks.'
    2-3:
      en: '{{.Child}} is building. A tall tower!'
      hi: '{{.Child}} ने मीनार बनाई। ऊँची मीनार!'
      ml: '{{.Child}} കളിക്കുന്നു. വലിയ ഗോപുരം!'
      fr: '{{.Child}} construit. Une grande tour !'
      tip: 'Later, put little words like these to whatever {{.Child}} is doing.'
    4-5:
      en: 'Here you’re building a tower. What did you play today?'
      hi: 'यहाँ तुमने मीनार बनाई। आज तुमने क्या खेला?'
      ml: 'ഇവിടെ നീ ഗോപുരം ഉണ്ടാക്കുകയാ. ഇന്ന് എന്താ കളിച്ചത്?'
      fr: 'Ici, tu construis une tour. À quoi as-tu joué aujourd’hui ?'
      tip: 'Link the page to today. Share one thing that you did, too.'
    6-8:
      en: 'If we drew a page about your day today, what would be happening?'
      hi: 'तुम्हारे आज के दिन की तस्वीर बनाएँ, तो उसमें क्या हो रहा होगा?'
      ml: 'നിന്റെ ഇന്നത്തെ ദിവസം ഒരു പടമാക്കിയാൽ അതിൽ എന്തൊക്കെ കാണും?'
      fr: 'Si on dessinait une page sur ta journée, que s’y passerait-il ?'
      tip: 'Listen to the end, then describe a picture from your own day.'
