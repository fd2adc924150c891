id: bubble-dragon
moral: confidence
themes: [dragons]
companions: [dragon]
helperCreatures: [rabbit, bear]
settings: [cave]

scenes:
  - sky: morning
    shot: wide
    person: {pose: stand, expression: smile, mood: calm}
    figures:
      - {role: child, pose: point, expression: happy}
      - {role: companion, mood: happy, facing: left}
  - sky: morning
    shot: medium
    figures:
      - {role: child, pose: stand, expression: wonder}
      - {prop: bubbles}
      - {role: companion, mood: surprised, facing: left}
  - sky: afternoon
    shot: medium
    figures:
      - {role: companion, mood: surprised}
      - {prop: bubbles}
      - {role: child, pose: offer, expression: worried, heldProp: rice-bowl, facing: left}
  - sky: sunset
    shot: medium
    helper: {pose: sit, expression: wonder, mood: calm}
    figures:
      - {role: child, pose: think, expression: thoughtful}
      - {prop: bubbles}
      - {role: companion, mood: sad, facing: left}
  - setting: mountain
    sky: dusk
    shot: wide
    person: {pose: wave, expression: laugh, mood: happy}
    figures:
      - {role: child, pose: cheer, expression: laugh}
      - {prop: bubbles}
      - {role: companion, mood: happy, facing: left}
  - sky: night
    shot: close
    figures:
      - {role: child, pose: sit, expression: content}
      - {prop: bubbles}
      - {role: companion, mood: asleep, facing: left}

languages:
  en:
    title: '{{.Child}} and the Bubble Dragon'
    closingQuestion: 'What can you do in your very own way? How would you announce it?'
    settingPhrases:
      cave: 'Outside the dragon’s cave'
    pages:
      - altText: '{{.Setting}}, {{.Child}} points proudly to a little dragon.'
        2-3: '“Show time, Dragon!” said {{.Child}}. “Make fire!” Huff, puff…'
        4-5: 'Tonight was the Great Fire Show. {{.Child}} practised announcing. “Here comes… my dragon!” Huff, puff…'
        6-8: 'At tonight’s Great Fire Show, {{.Child}} had to announce the smallest dragon. “Let’s practise. Behold the flame!” Huff, puff…'
        person: '“Stand back!” said {{.Item}}.'
        word: 'Their act was called “{{.Item}}”.'
        place: 'The queue reached {{.Item}}!'

      - altText: 'The surprised dragon breathes bubbles. {{.Child}} stares.'
        2-3: 'BLUB! No fire. Bubbles!'
        4-5: 'BLUB. Out came a bubble. Huff, puff… blub, blub, blub. Not one bit of fire.'
        6-8: 'BLUB. A bubble. Then eleven more. “It’s always like this,” whispered the dragon. “I hoped you wouldn’t notice.”'
        word: 'One popped with a tiny “{{.Item}}”.'
        place: 'Off they bobbed, towards {{.Item}}.'

      - altText: '{{.Child}} offers a bowl of warm rice. The dragon breathes even more bubbles.'
        2-3: '“Try some warm rice!” Huff, puff… BLUB! Warm bubbles.'
        4-5: '“You need warming up,” said {{.Child}}. “Try rice!” Huff, puff… BLUB. Now the bubbles smelled of dinner.'
        6-8: '“Perhaps your tummy’s too cold,” said {{.Child}}, and fetched a bowl of warm rice. Huff, puff… BLUB. Now the bubbles smelled of dinner.'

      - altText: '{{.Child}} studies the bubbles beside the sad dragon, and so does {{.Helper}}.'
        2-3: '“Look in the bubbles,” said {{.Helper}}. Ooh! Rainbows!'
        4-5: '“Let’s hide,” sniffed the dragon. “What’s that inside?” asked {{.Helper}}. {{.Child}} looked. A whole rainbow!'
        6-8: '“Say I’ve gone home,” sniffed the dragon. {{.Child}} wanted to hide too. “Look closer,” said {{.Helper}}. Rainbows, in every bubble! What flame had those?'

      - altText: 'On the mountain, {{.Child}} announces the happy dragon in a cloud of bubbles.'
        2-3: '“Look, everyone!” called {{.Child}}. Huff, puff… BUBBLES! Hooray!'
        4-5: '{{.Child}} marched right to the front. “Here comes the world’s ONLY bubble dragon!” Huff, puff… BLUBBLE-UBBLE-UB!'
        6-8: 'Somebody giggled. {{.Child}} stepped up anyway. “You’ve seen forty flames. Now see the ONLY bubble dragon!” BLUBBLE-UB! “Ooooh!”'
        person: '“More! More!” cheered {{.Item}}.'
        word: 'The bubbles spelled “{{.Item}}”!'

      - altText: 'At night, {{.Child}} sits by the sleeping dragon as bubbles drift up.'
        2-3: 'Sleepy dragon. Huff, puff… blub. Goodnight.'
        4-5: '“The others can only do fire,” yawned the dragon. “Poor things,” said {{.Child}}. Huff, puff… blub.'
        6-8: '“The others only do fire,” yawned the dragon. “We mustn’t tease them,” said {{.Child}}. Blub. Every snore held a little moon.'
        place: 'A bubble drifted over {{.Item}}.'

  hi:
    title: '{{.Child}} और बुलबुलों वाला ड्रैगन'
    closingQuestion: 'कौन-सा काम तुम्हें सबसे अलग ढंग से आता है? उसका ऐलान करके दिखाओ!'
    settingPhrases:
      cave: 'ड्रैगन की गुफा के बाहर'
    pages:
      - altText: '{{.Setting}} {{.Child}} ने शान से नन्हे ड्रैगन की ओर इशारा किया है।'
        2-3: 'ड्रैगन का खेल! {{.Child}} ने कहा, “आग निकालो!” हूँ, फूँ…'
        4-5: 'आज ड्रैगनों का आग वाला मेला था। {{.Child}} ने अभ्यास किया, “पेश है मेरा ड्रैगन!” हूँ, फूँ…'
        6-8: 'आज मेले में नन्हे ड्रैगन के खेल का ऐलान {{.Child}} को करना था। पहले अभ्यास! “मेहरबान, देखिए लपटों की शान!” हूँ, फूँ…'
        person: '{{.Item}} ने कहा, “सब पीछे हटो!”'
        word: 'खेल का नाम था “{{.Item}}”।'
        place: 'मेहमान {{.Item}} घूमते हुए आ रहे थे।'

      - altText: 'ड्रैगन के मुँह से बुलबुले निकले हैं। {{.Child}} को हैरानी है।'
        2-3: 'बुड़ुक! आग नहीं, बुलबुले!'
        4-5: 'बुड़ुक! निकला एक बुलबुला। हूँ, फूँ… बुड़ुक, बुड़ुक! आग का नाम तक नहीं।'
        6-8: 'बुड़ुक! निकला एक बुलबुला। फिर ग्यारह और। ड्रैगन झेंपकर बोला, “हर बार यही होता है। मैंने सोचा, तुम्हें पता नहीं चलेगा।”'
        word: 'एक फूटा तो बोला, “{{.Item}}!”'
        place: 'एक तो उड़ चला {{.Item}} देखने।'

      - altText: '{{.Child}} ने गरम चावल बढ़ाए हैं। ड्रैगन और बुलबुले छोड़ रहा है।'
        2-3: '“लो, गरम चावल खाओ!” हूँ, फूँ… बुड़ुक! फिर बुलबुले!'
        4-5: '{{.Child}} ने उसे गरमागरम दाल-चावल खिलाए। हूँ, फूँ… बुड़ुक! अब बुलबुलों से तड़के की महक आई।'
        6-8: '“शायद तुम्हारा पेट ठंडा है!” {{.Child}} ने उसे गरमागरम दाल-चावल खिलाए। हूँ, फूँ… बुड़ुक! अब बुलबुलों से तड़के की महक आने लगी।'

      - altText: 'उदास ड्रैगन के पास {{.Child}} और {{.Helper}} की नज़र बुलबुलों पर है।'
        2-3: '{{.Helper}} ने कहा, “बुलबुले में देखो!” अरे, इंद्रधनुष!'
        4-5: 'ड्रैगन बोला, “छिप जाएँ?” {{.Helper}} ने पूछा, “बुलबुले में क्या है?” {{.Child}} ने देखा, पूरा इंद्रधनुष!'
        6-8: 'ड्रैगन बोला, “कह दो, मैं घर गया।” छिपने का मन {{.Child}} का भी था। {{.Helper}} ने कहा, “पास से देखो।” हर बुलबुले में इंद्रधनुष! यह आग में कहाँ?'

      - altText: 'पहाड़ पर {{.Child}} ने हाथ उठाकर ऐलान किया है। ड्रैगन बुलबुलों के बीच नाच रहा है।'
        2-3: '{{.Child}} ने पुकारा, “सब देखो!” हूँ, फूँ… बुलबुले ही बुलबुले!'
        4-5: '{{.Child}} {{selectForm .Child "सबसे आगे आई" "सबसे आगे आया" "ने आगे बढ़कर कहा"}}, “पेश है दुनिया का इकलौता बुलबुला ड्रैगन!” बुड़ुक-बुड़ुक-बुड़ुक! वाह!'
        6-8: 'कोई हँसा, फिर भी {{.Child}} ने आगे बढ़कर कहा, “लपटें तो चालीस देखीं। अब देखिए इकलौता बुलबुला ड्रैगन!” बुड़ुक-बुड़ुक! “वाह!”'
        person: '{{.Item}} ने पुकारा, “एक बार और!”'
        word: 'बुलबुलों ने हवा में लिखा “{{.Item}}”।'

      - altText: 'रात में ड्रैगन सो रहा है और बुलबुले उड़ रहे हैं। {{.Child}} के चेहरे पर सुकून है।'
        2-3: 'ड्रैगन सो गया। हूँ, फूँ… बुड़ुक।'
        4-5: 'ड्रैगन ने जम्हाई ली, “बाकी सबको तो बस आग निकालनी आती है।” {{.Child}} ने कहा, “बेचारे!” हूँ, फूँ… बुड़ुक।'
        6-8: 'ड्रैगन ने जम्हाई ली, “बाकी तो बस आग निकालते हैं।” {{.Child}} ने कहा, “उन्हें चिढ़ाना मत।” बुड़ुक! हर खर्राटे में एक नन्हा चाँद था।'
        place: 'बुलबुले चले {{.Item}} घूमने।'

  ml:
    title: '{{.Child}} കണ്ട കുമിളഡ്രാഗൺ'
    closingQuestion: 'നിനക്കു മാത്രം അറിയാവുന്ന വിദ്യ ഏതാണ്? അതൊന്നു വിളിച്ചുപറഞ്ഞേ!'
    settingPhrases:
      cave: 'ഡ്രാഗണിന്റെ ഗുഹയ്ക്കു മുന്നിൽ'
    pages:
      - altText: '{{.Setting}} {{.Child}} അഭിമാനത്തോടെ കുഞ്ഞുഡ്രാഗണിനെ ചൂണ്ടിക്കാണിക്കുന്നു.'
        2-3: 'ഇന്നു ഡ്രാഗൺമേള! {{.Child}} പറഞ്ഞു: “തീ ഊതിക്കേ!” ഹൂ, ഫൂ…'
        4-5: 'ഇന്നു ഡ്രാഗണുകളുടെ തീപ്പൂരം! {{.Child}} പറഞ്ഞുപഠിച്ചു: “ഇതാ വരുന്നു, എന്റെ ഡ്രാഗൺ!” ഹൂ, ഫൂ…'
        6-8: 'ഇന്നു ഡ്രാഗണുകളുടെ തീപ്പൂരം. കുഞ്ഞുഡ്രാഗണിനെ വേദിയിലേക്കു വിളിക്കാൻ {{.Child}} പറഞ്ഞുപഠിച്ചു: “മാന്യരേ, ഇതാ വമ്പൻ തീ!” ഹൂ, ഫൂ…'
        person: '“മാറിനിന്നോ!” {{.Item}} പറഞ്ഞു.'
        word: 'പരിപാടിയുടെ പേര് “{{.Item}}”.'
        place: 'കാണികളുടെ നിര {{.Item}} വരെ നീളും!'

      - altText: 'ഡ്രാഗണിന്റെ വായിൽ നിന്നു കുമിളകൾ വരുന്നു. {{.Child}} അമ്പരക്കുന്നു.'
        2-3: 'ബ്ലപ്! തീയില്ല. കുമിളകൾ!'
        4-5: 'ബ്ലപ്! വന്നത് ഒരു കുമിള. ഹൂ, ഫൂ… ബ്ലപ്, ബ്ലപ്! ഒരു തീപ്പൊരി പോലുമില്ല.'
        6-8: 'ബ്ലപ്! വന്നത് ഒരു കുമിള. പിന്നാലെ പതിനൊന്നെണ്ണം. ഡ്രാഗൺ ചമ്മി: “എപ്പോഴും ഇങ്ങനെയാ. നീ ശ്രദ്ധിക്കില്ലെന്നു കരുതി.”'
        word: 'ഒന്നു പൊട്ടിയപ്പോൾ കേട്ടു: “{{.Item}}!”'
        place: 'കുമിളകൾ {{.Item}} കാണാൻ പറന്നു.'

      - altText: '{{.Child}} ചൂടുചോറു നീട്ടുന്നു. ഡ്രാഗൺ പിന്നെയും കുമിള വിടുന്നു.'
        2-3: '“ചൂടുചോറു കഴിച്ചുനോക്ക്!” ഹൂ, ഫൂ… ബ്ലപ്! പിന്നെയും കുമിള!'
        4-5: '{{.Child}} ചൂടുചോറും ചമ്മന്തിയും കൊടുത്തു. ഹൂ, ഫൂ… ബ്ലപ്! ഇപ്പോൾ കുമിളയ്ക്കു ചമ്മന്തിമണം!'
        6-8: '“വയറ്റിൽ ചൂടില്ലാഞ്ഞിട്ടാവും!” {{.Child}} ചൂടുചോറും ചമ്മന്തിയും കൊടുത്തു. ഹൂ, ഫൂ… ബ്ലപ്! ഇപ്പോൾ കുമിളയ്ക്കു ചമ്മന്തിമണം!'

      - altText: 'സങ്കടപ്പെട്ട ഡ്രാഗണിനരികിൽ {{.Child}} കുമിളകളെ നോക്കുന്നു. {{.Helper}} അടുത്തുണ്ട്.'
        2-3: '{{.Helper}} പറഞ്ഞു: “കുമിളയിൽ നോക്കൂ!” ഹായ്, മഴവില്ല്!'
        4-5: '“ഒളിച്ചാലോ?” ഡ്രാഗൺ വിതുമ്പി. {{.Helper}} ചോദിച്ചു: “കുമിളയിൽ എന്താ?” {{.Child}} നോക്കി. ഒരു മഴവില്ല്!'
        6-8: '“ഞാൻ പോയെന്നു പറ,” ഡ്രാഗൺ വിതുമ്പി. {{.Helper}} പറഞ്ഞു: “അടുത്തു നോക്കൂ.” {{.Child}} നോക്കി. ഓരോ കുമിളയിലും മഴവില്ല്! ഏതു തീയിലുണ്ട് ഇത്?'

      - altText: 'മലയിൽ {{.Child}} കൈകളുയർത്തി വിളിച്ചുപറയുന്നു. കുമിളകൾക്കിടയിൽ ഡ്രാഗൺ തുള്ളുന്നു.'
        2-3: '{{.Child}} വിളിച്ചു: “എല്ലാവരും നോക്കൂ!” ഹൂ, ഫൂ… കുമിളപ്പൂരം!'
        4-5: '{{.Child}} മുന്നിലേക്കു കയറിനിന്നു: “ഇതാ, ലോകത്തിലെ ഒരേയൊരു കുമിളഡ്രാഗൺ!” ഹൂ, ഫൂ… കുമിളപ്പൂരം!'
        6-8: 'ആരോ ചിരിച്ചു. എന്നിട്ടും {{.Child}} മുന്നോട്ടു വന്നു: “മാന്യരേ, തീ നാൽപ്പതു കണ്ടില്ലേ? ഇതാ ഒരേയൊരു കുമിളഡ്രാഗൺ!” ഹൂ, ഫൂ… കുമിളപ്പൂരം!'
        person: '“ഇനിയും!” {{.Item}} പറഞ്ഞു.'
        word: 'കുമിളകൾ എഴുതി: “{{.Item}}”.'

      - altText: 'രാത്രി ഉറങ്ങുന്ന ഡ്രാഗണിനരികിൽ {{.Child}} ഇരിക്കുന്നു. കുമിളകൾ പൊങ്ങുന്നു.'
        2-3: 'ഡ്രാഗൺ ഉറങ്ങി. ഹൂ, ഫൂ… ബ്ലപ്.'
        4-5: 'ഡ്രാഗൺ കോട്ടുവായിട്ടു: “മറ്റുള്ളവർക്കു തീയേ അറിയൂ.” {{.Child}} പറഞ്ഞു: “പാവങ്ങൾ!” ഹൂ, ഫൂ… ബ്ലപ്.'
        6-8: 'ഡ്രാഗൺ പറഞ്ഞു: “മറ്റുള്ളവർക്കു തീയേ അറിയൂ.” {{.Child}} ചിരിച്ചു: “കളിയാക്കരുത്, കേട്ടോ.” ബ്ലപ്. ഓരോ കുമിളയിലും ഒരു കുഞ്ഞമ്പിളി!'
        place: 'ഒരു കുമിള {{.Item}} വരെ പറന്നു.'

  fr:
    title: '{{.Child}} et le dragon à bulles'
    closingQuestion: 'Que sais-tu faire à ta façon, comme personne ? Comment l’annoncerais-tu ?'
    settingPhrases:
      cave: 'Devant la grotte du dragon'
    pages:
      - altText: '{{.Setting}}, {{.Child}} présente fièrement un petit dragon.'
        2-3: '« Dragon, crache ton feu ! » dit {{.Child}}. Souffle, souffle…'
        4-5: 'Ce soir, c’est la fête du Feu. {{.Child}} répète : « Et voici… mon dragon ! » Il gonfle, il souffle…'
        6-8: 'Ce soir, à la fête du Feu, {{.Child}} présente le plus petit dragon. On répète : « Admirez la flamme ! » Il gonfle, il souffle…'
        person: '« Reculez ! » dit {{.Item}}.'
        word: 'Son nom d’artiste : « {{.Item}} ».'
        place: 'On fait la queue depuis {{.Item}} !'

      - altText: 'Le dragon, surpris, souffle des bulles. {{.Child}} ouvre de grands yeux.'
        2-3: 'BLOUP ! Pas de feu. Des bulles !'
        4-5: 'BLOUP. Une bulle. Il gonfle, il souffle… bloup, bloup, bloup. Pas la moindre flamme.'
        6-8: 'BLOUP. Une bulle. Puis onze autres. « Ça fait toujours ça, avoue le dragon. J’espérais que tu ne remarquerais rien. »'
        word: 'Une bulle éclate : « {{.Item}} ! »'
        place: 'En voilà une qui file vers {{.Item}}.'

      - altText: '{{.Child}} tend un bol de riz chaud. Le dragon souffle encore des bulles.'
        2-3: '« Mange du riz bien chaud ! » Souffle, souffle… BLOUP !'
        4-5: '« Du riz chaud, ça va t’aider », dit {{.Child}}. Il gonfle, il souffle… BLOUP. Les bulles sentent le dîner.'
        6-8: '« Tu as peut-être froid au ventre ? » {{.Child}} apporte du riz bien chaud. Il gonfle, il souffle… BLOUP. Maintenant, les bulles sentent le dîner.'

      - altText: 'Près du dragon triste, {{.Child}} observe les bulles. À côté, {{.Helper}} regarde aussi.'
        2-3: '« Regarde dans la bulle », dit {{.Helper}}. Oh ! Un arc-en-ciel !'
        4-5: '« On se cache ? » renifle le dragon. « Regardez dedans », dit {{.Helper}}. {{.Child}} s’approche. Un arc-en-ciel !'
        6-8: '« Dis que je suis parti », renifle le dragon. {{.Child}} se cacherait bien aussi. « Regarde mieux », dit {{.Helper}}. Un arc-en-ciel par bulle ! Mieux que le feu !'

      - altText: 'Sur la montagne, {{.Child}} présente le dragon ravi, dans un nuage de bulles.'
        2-3: '« Regardez tous ! » crie {{.Child}}. Souffle, souffle… MILLE BULLES !'
        4-5: '{{.Child}} s’avance tout devant. « Et voici le SEUL dragon à bulles du monde ! » BLOUBLOUBLOUP ! Bravo !'
        6-8: 'On ricane. {{.Child}} s’avance quand même. « Vous avez vu quarante flammes. Voici le SEUL dragon à bulles ! » BLOUBLOUP ! Bravo !'
        person: '« Encore ! » réclame {{.Item}}.'
        word: 'Les bulles font « {{.Item}} » !'

      - altText: 'La nuit, {{.Child}} veille le dragon endormi. Des bulles s’envolent.'
        2-3: 'Le dragon dort. Souffle, souffle… bloup.'
        4-5: '« Les autres ne savent faire que du feu », bâille le dragon. « Les pauvres », dit {{.Child}}. Bloup.'
        6-8: '« Les autres ne font que du feu », bâille le dragon. « Ne te moque pas », dit {{.Child}}. Bloup. Dans chaque bulle dort une lune.'
        place: 'Une bulle flotte vers {{.Item}}.'
