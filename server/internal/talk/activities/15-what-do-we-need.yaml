id: what-do-we-need
skill: understanding
title: 'What do we need?'
summary: 'Spot a little problem and pick what helps.'
icon: {prop: umbrella}

steps:
  - scene:
      setting: playground
      sky: overcast
      shot: medium
      weather: rain
      seed: 4
      figures:
        - {prop: umbrella}
        - {role: child, pose: think, expression: worried}
        - {prop: ball}
    altText: '{{.Child}} stands in the rain between an umbrella and a ball.'
    2-3:
      en: 'Drip, drop, rain! Where’s the umbrella?'
      hi: 'टप-टप बारिश! छाता कहाँ है?'
      ml: 'മഴ, മഴ! കുട എവിടെ?'
      fr: 'Plic, ploc ! Où est le parapluie ?'
      tip: 'Patter your fingers like rain. Wait for a look, then point together.'
    4-5:
      en: 'It’s raining! What keeps us dry, the umbrella or the ball?'
      hi: 'बारिश आई! भीगने से कौन बचाएगा, छाता या गेंद?'
      ml: 'മഴ പെയ്യുന്നു! നനയാതിരിക്കാൻ കുട വേണോ, പന്ത് വേണോ?'
      fr: 'Il pleut ! Pour rester au sec, le parapluie ou le ballon ?'
      tip: 'Offer the two choices. Try out the silly one in mime, too.'
    6-8:
      en: 'Suppose the umbrella blew away. How else could you stay dry?'
      hi: 'मान लो, छाता उड़ गया। अब भीगने से कैसे बचें?'
      ml: 'കുട പറന്നുപോയെന്ന് വിചാരിക്ക്. നനയാതിരിക്കാൻ പിന്നെ എന്തു ചെയ്യും?'
      fr: 'Imagine que le parapluie s’envole. Comment rester au sec autrement ?'
      tip: 'Take turns with ideas, and talk about why each might work.'

  - scene:
      setting: garden
      sky: afternoon
      shot: medium
      seed: 5
      figures:
        - {prop: watering-can}
        - {role: child, pose: think, expression: thoughtful}
        - {prop: flowerpot-wilted}
    altText: '{{.Child}} looks at a drooping flower, with a watering can nearby.'
    2-3:
      en: 'Thirsty flower! Give it water.'
      hi: 'फूल प्यासा है! पानी दो।'
      ml: 'പൂവിന് ദാഹം! വെള്ളം കൊടുക്കാം.'
      fr: 'La fleur a soif ! Donne de l’eau.'
      tip: 'Tip a pretend can together. The action shows what the word means.'
    4-5:
      en: 'The flower is drooping. What does it need?'
      hi: 'फूल मुरझा गया है। इसे क्या चाहिए?'
      ml: 'പൂവ് വാടിപ്പോയല്ലോ. അതിന് എന്താ വേണ്ടത്?'
      fr: 'La fleur baisse la tête. De quoi a-t-elle besoin ?'
      tip: 'Wait before you help. Then say the answer back with a ‘because’.'
    6-8:
      en: 'Why do you think the flower drooped? What will happen if we water it?'
      hi: 'फूल क्यों मुरझाया होगा? पानी देंगे, तो क्या होगा?'
      ml: 'പൂവ് വാടാൻ എന്തായിരിക്കും കാരണം? വെള്ളം ഒഴിച്ചാൽ എന്തു സംഭവിക്കും?'
      fr: 'À ton avis, pourquoi la fleur a-t-elle fané ? Et si on l’arrose ?'
      tip: 'Be curious about the thinking, whatever the answer is.'

  - scene:
      setting: snowfield
      sky: morning
      shot: medium
      weather: snow
      seed: 6
      figures:
        - {role: child, pose: offer, expression: smile, heldProp: scarf}
      people: [{pose: stand, expression: worried, mood: sad}]
    altText: '{{.Child}} brings a scarf to {{.Helper}} in the snow.'
    2-3:
      en: 'Brrr, {{.Helper}} is cold! Where’s the scarf?'
      hi: '{{.Helper}} को ठंड लगी! मफ़लर कहाँ है?'
      ml: '{{.Helper}} തണുത്തു വിറയ്ക്കുന്നു! മഫ്ലർ എവിടെ?'
      fr: 'Brrr, {{.Helper}} a froid ! Où est l’écharpe ?'
      tip: 'Shiver as you say it, and wrap a pretend scarf around {{.Child}}.'
    4-5:
      en: 'You’re bringing {{.Helper}} a scarf. Why is that?'
      hi: '{{.Helper}} के लिए मफ़लर! इसकी ज़रूरत क्यों पड़ी?'
      ml: '{{.Helper}} വിറയ്ക്കുന്നല്ലോ. എന്തിനാ നീ മഫ്ലർ കൊടുക്കുന്നത്?'
      fr: 'Tu apportes une écharpe pour {{.Helper}}. Pourquoi donc ?'
      tip: 'If why is tricky, offer two reasons: too hot, or too cold?'
    6-8:
      en: 'Nobody told you that {{.Helper}} needed a scarf. How did you know?'
      hi: 'किसी ने नहीं बताया कि {{.Helper}} को मफ़लर चाहिए। तुम्हें कैसे पता चला?'
      ml: '{{.Helper}} മഫ്ലർ ചോദിച്ചില്ലല്ലോ. അതു വേണമെന്ന് നിനക്ക് എങ്ങനെ മനസ്സിലായി?'
      fr: 'Personne ne t’a dit {{elideWord "que" .Helper}} avait froid. Comment l’as-tu deviné ?'
      tip: 'Talk about how we can tell things that nobody has said.'

  - scene:
      setting: forest
      sky: night
      shot: medium
      weather: fireflies
      seed: 1
      figures:
        - {role: child, pose: point, expression: wonder, heldProp: lantern-lit}
        - {creature: kitten, mood: surprised, facing: left}
    altText: '{{.Child}} holds up a lantern and finds a kitten in the dark.'
    2-3:
      en: 'It’s dark! Where’s the light?'
      hi: 'अँधेरा है! बत्ती कहाँ है?'
      ml: 'ഇരുട്ടായി! വിളക്ക് എവിടെ?'
      fr: 'Il fait noir ! Où est la lumière ?'
      tip: 'Use the same words when you switch a real light on and off.'
    4-5:
      en: 'It’s dark in the forest. What helps us to see?'
      hi: 'जंगल में अँधेरा है। रोशनी किससे मिल रही है?'
      ml: 'കാട്ടിൽ നല്ല ഇരുട്ട്. വെളിച്ചം തരുന്നത് എന്താ?'
      fr: 'Il fait nuit dans la forêt. Qu’est-ce qui nous aide à voir ?'
      tip: 'Link it to home: look around for things that give light.'
    6-8:
      en: 'We have a lantern for our night walk. What else should we pack, and why?'
      hi: 'रात की सैर के लिए लालटेन तो है। और क्या साथ ले चलें? क्यों?'
      ml: 'രാത്രി നടക്കാൻ റാന്തലുണ്ട്. വേറെ എന്തൊക്കെ എടുക്കണം? എന്തിനാ?'
      fr: 'On a une lanterne pour la balade de nuit. On emporte quoi d’autre, et pourquoi ?'
      tip: 'Take turns to pack one thing each, with a reason.'

  - storyPage: 2
    subject: object
    scene:
      setting: farm
      sky: morning
      shot: medium
      seed: 2
      figures:
        - {prop: basket-empty}
        - {role: child, pose: think, expression: smile}
        - {prop: apple}
    altText: '{{.Child}} stands between an empty basket and an apple.'
    2-3:
      en: 'We need {{.Item}}. Where is it?'
      hi: 'हमें {{.Item}} चाहिए। कहाँ है?'
      ml: 'നമുക്ക് {{.Item}} വേണം. എവിടെ?'
      fr: 'Il nous faut {{.Item}}. Tu me montres ?'
      tip: 'Pretend to lift it off the page, and show what you’d do with it.'
    4-5:
      en: 'Look, there’s {{.Item}}. What could we do with it?'
      hi: 'देखो, {{.Item}}! इससे हम क्या कर सकते हैं?'
      ml: 'ദാ, {{.Item}}! ഇതുകൊണ്ട് നമുക്ക് എന്തു ചെയ്യാം?'
      fr: 'Regarde, voilà {{.Item}}. Qu’est-ce qu’on peut en faire ?'
      tip: 'Showing is as good as telling. Put the action into words.'
    6-8:
      en: 'There’s {{.Item}}. Think of one sensible use for it, and one very silly one.'
      hi: 'यहाँ {{.Item}} है। इसका एक सही इस्तेमाल बताओ, और एक बिलकुल अटपटा!'
      ml: 'ദാ, {{.Item}}. ഇതിന്റെ ശരിക്കുള്ള ഒരു ഉപയോഗവും ഒരു തമാശ ഉപയോഗവും പറയാമോ?'
      fr: 'Voilà {{.Item}}. Trouve une façon sérieuse de s’en servir, et une façon farfelue.'
      tip: 'Offer a wild idea of your own, and ask what might go wrong.'
