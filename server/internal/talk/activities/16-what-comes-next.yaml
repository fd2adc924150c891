id: what-comes-next
skill: understanding
title: 'What comes next?'
summary: 'Follow bedtime, one little step at a time.'
icon: {prop: teddy}

steps:
  - scene:
      setting: bathroom
      sky: afternoon
      shot: medium
      seat: bathtub
      seed: 5
      figures:
        - {role: child, pose: hold, expression: laugh, heldProp: rubber-duck}
    altText: '{{.Child}} peeps over the bubbles in the bath, beside a rubber duck.'
    2-3:
      en: 'Splish, splash! Wash your hands.'
      hi: 'छप-छप! हाथ धोओ।'
      ml: 'കുളിക്കാം! കൈ കഴുകിക്കേ.'
      fr: 'Plouf ! Lave tes mains.'
      tip: 'Say it, wait, and then show it. Doing it together counts.'
    4-5:
      en: 'Bath time! First wash your hands, then wash your toes.'
      hi: 'नहाने चलें! पहले हाथ धोओ, फिर पैर।'
      ml: 'കുളിക്കാൻ നേരമായി! ആദ്യം കൈ കഴുക്, പിന്നെ കാല്.'
      fr: 'Au bain ! Lave d’abord tes mains, puis tes pieds.'
      tip: 'Mime it together. If two parts are a lot, give one at a time.'
    6-8:
      en: 'I’m a robot who has never washed its hands. Tell me how, step by step.'
      hi: 'मैं रोबोट हूँ और मुझे हाथ धोना नहीं आता। एक-एक करके सिखाओ!'
      ml: 'ഞാൻ കൈ കഴുകാൻ അറിയാത്ത റോബോട്ടാണ്. ഓരോന്നായി പറഞ്ഞുതരാമോ?'
      fr: 'Je suis un robot qui ne sait pas se laver les mains. Explique-moi, étape par étape.'
      tip: 'Mime exactly what you’re told, so that missing steps show.'

  - scene:
      setting: bathroom
      sky: sunset
      shot: close
      seed: 6
      figures:
        - {role: child, pose: hold, expression: happy, heldProp: toothbrush}
    altText: '{{.Child}} holds a toothbrush in the bathroom.'
    2-3:
      en: 'Brush, brush! Where are your teeth?'
      hi: 'ब्रश करो! दाँत कहाँ हैं?'
      ml: 'പല്ലു തേക്കാം! പല്ല് എവിടെ?'
      fr: 'On brosse ! Où sont tes dents ?'
      tip: 'Show your own teeth, and wait for {{.Child}} to show you.'
    4-5:
      en: 'Next, the toothbrush. That’s for brushing your knees, isn’t it?'
      hi: 'अब ब्रश की बारी। इससे घुटने साफ़ करते हैं, है ना?'
      ml: 'ഇനി ബ്രഷ്. ഇത് കാൽമുട്ട് തേക്കാനുള്ളതല്ലേ?'
      fr: 'Ensuite, la brosse à dents. C’est pour les genoux, non ?'
      tip: 'Be wrong on purpose, and wait to be put right.'
    6-8:
      en: 'First I brush, then I add toothpaste, then I eat dinner. Is that right?'
      hi: 'पहले ब्रश, फिर उस पर पेस्ट, फिर रात का खाना। ठीक कहा ना?'
      ml: 'ആദ്യം പല്ലു തേക്കും, പിന്നെ പേസ്റ്റ് എടുക്കും, പിന്നെ അത്താഴം. ശരിയല്ലേ?'
      fr: 'Je me brosse les dents, puis je mets le dentifrice, puis je dîne. C’est bien ça ?'
      tip: 'Let {{.Child}} spot the muddle, then make one up for you.'

  - scene:
      setting: bedroom
      sky: dusk
      shot: medium
      seed: 1
      figures:
        - {role: child, pose: sit, expression: happy}
        - {prop: book}
      people: [{pose: sit, expression: smile, mood: calm}]
    altText: '{{.Child}} and {{.Helper}} sit with a book in the bedroom.'
    2-3:
      en: 'Story time with {{.Helper}}! Where’s the book?'
      hi: '{{.Helper}} के साथ कहानी! किताब कहाँ है?'
      ml: '{{.Helper}} വന്നു. പുസ്തകം എവിടെ?'
      fr: 'Une histoire avec {{.Helper}} ! Où est le livre ?'
      tip: 'Open your hands like a book, and wait for a look or a point.'
    4-5:
      en: 'Now a book with {{.Helper}}. What did we do before this?'
      hi: 'अब {{.Helper}} के साथ किताब। इससे पहले हमने क्या किया?'
      ml: 'കഥ കേൾക്കാൻ {{.Helper}} വന്നു. ഇതിനു മുമ്പ് നമ്മൾ എന്താ ചെയ്തത്?'
      fr: 'Maintenant, un livre avec {{.Helper}}. Qu’a-t-on fait juste avant ?'
      tip: 'Go back a step to look, if that helps. Remembering together counts.'
    6-8:
      en: 'Now a book with {{.Helper}}. Can you tell our evening backwards, starting from here?'
      hi: 'अब {{.Helper}} के साथ किताब। यहाँ से शुरू करके पूरी शाम उलटे क्रम में सुनाओ!'
      ml: 'കഥ കേൾക്കാൻ {{.Helper}} വന്നു. ഇതുവരെ ചെയ്തതെല്ലാം പുറകോട്ട് പറയാമോ?'
      fr: 'Un livre avec {{.Helper}}. Peux-tu raconter la soirée à l’envers, à partir d’ici ?'
      tip: 'Count the steps back on your fingers together.'

  - storyPage: 6
    scene:
      setting: moon
      sky: night
      shot: medium
      seed: 2
      figures:
        - {role: child, pose: sit, expression: content}
        - {prop: star}
    altText: '{{.Child}} sits on the moon beside a smiling star.'
    2-3:
      en: 'The last page. Wave night-night!'
      hi: 'आखिरी पन्ना। टाटा करो!'
      ml: 'കഥ തീർന്നു. റ്റാറ്റാ കൊടുക്ക്!'
      fr: 'Dernière page. Fais au revoir !'
      tip: 'Say goodnight to each thing that {{.Child}} points to or looks at.'
    4-5:
      en: 'Here’s the last page of your story. What happens after that?'
      hi: 'यह है तुम्हारी कहानी का आखिरी पन्ना। इसके बाद क्या होगा?'
      ml: 'ഇതാ നിന്റെ കഥയുടെ അവസാന പേജ്. ഇതു കഴിഞ്ഞ് എന്താ നടക്കുക?'
      fr: 'Voici la dernière page de ton histoire. Et après, que se passe-t-il ?'
      tip: 'If it helps, offer two ideas to choose from.'
    6-8:
      en: 'Your story ends here. If it had one more page, what would happen?'
      hi: 'तुम्हारी कहानी यहाँ खत्म होती है। एक पन्ना और होता, तो उसमें क्या होता?'
      ml: 'നിന്റെ കഥ ഇവിടെ തീരുന്നു. ഒരു പേജ് കൂടി ഉണ്ടെങ്കിൽ അതിൽ എന്തായിരിക്കും?'
      fr: 'Ton histoire finit ici. S’il y avait une page de plus, que se passerait-il ?'
      tip: 'Ask what in the picture gave {{.Child}} the idea.'

  - scene:
      setting: bedroom
      sky: night
      shot: close
      seat: bed
      seed: 3
      figures:
        - {role: child, pose: hold, expression: asleep, heldProp: teddy}
    altText: '{{.Child}} is asleep in bed with a teddy.'
    2-3:
      en: 'Close your eyes. Night-night, {{.Child}}.'
      hi: 'आँखें बंद करो। सो जाओ, {{.Child}}।'
      ml: 'കണ്ണടച്ചേ. {{.Child}} ഉറങ്ങട്ടെ. വാവാവോ.'
      fr: 'Ferme les yeux. Bonne nuit, {{.Child}}.'
      tip: 'Use the same few words, in the same order, at bedtime tonight.'
    4-5:
      en: 'Bath, teeth, story… and what comes last?'
      hi: 'नहाना, ब्रश, कहानी… और सबसे आखिर में?'
      ml: 'കുളി, പല്ലുതേപ്പ്, കഥ… ഏറ്റവും അവസാനം എന്താ?'
      fr: 'Le bain, les dents, l’histoire… et pour finir ?'
      tip: 'Leave the last step to {{.Child}}. Say the list again tonight.'
    6-8:
      en: 'Last comes sleep, and then it’s tomorrow. What will happen first, next and after that?'
      hi: 'आखिर में नींद, और फिर नया दिन। कल पहले क्या होगा, और उसके बाद?'
      ml: 'അവസാനം ഉറക്കം, പിന്നെ പുതിയ ദിവസം. നാളെ ആദ്യം എന്തു ചെയ്യും? എന്നിട്ടോ?'
      fr: 'Enfin, on dort, et demain arrive. Que feras-tu d’abord, et ensuite ?'
      tip: 'Link it to tomorrow, and share one thing you look forward to.'
