id: window-seat
moral: sharing
themes: [trains]
fixedWeather: true
companions: [rabbit, puppy, monkey, kitten, duckling]
helperCreatures: [bear, elephant]
adultHelper: true
settings: [train-carriage]

scenes:
  - setting: station
    sky: morning
    shot: wide
    helper: {pose: walk, expression: smile, mood: walking}
    figures:
      - {role: companion, mood: walking}
      - {role: child, pose: hold, expression: happy, heldProp: ticket}
      - {prop: suitcase}
  - sky: morning
    shot: medium
    person: {pose: sit, expression: smile, mood: calm}
    figures:
      - {role: companion, mood: calm}
      - {role: child, pose: reach-up, expression: wonder}
  - sky: afternoon
    shot: close
    figures:
      - {role: companion, mood: sad}
      - {role: child, pose: cheer, expression: laugh}
  - sky: night
    shot: close
    figures:
      - {role: companion, mood: sad}
      - {role: child, pose: think, expression: worried, facing: left}
  - sky: night
    shot: medium
    person: {pose: sit, expression: laugh, mood: happy}
    figures:
      - {role: child, pose: offer, expression: smile}
      - {role: companion, mood: happy, facing: left}
  - sky: morning
    shot: wide
    figures:
      - {role: child, pose: embrace, expression: laugh}
      - {role: companion, mood: happy, facing: left}

languages:
  en:
    title: '{{.Child}} and the Window Seat'
    closingQuestion: 'What can you see from our window? What can I see that you haven’t spotted?'
    settingPhrases:
      train-carriage: 'In the train carriage'
    pages:
      - altText: 'At the station, {{.Child}} holds a ticket, with a little {{.Companion}} and {{.Helper}} close behind.'
        2-3: '“All aboard!” called {{.Helper}}. “Window for me!” said {{.Child}}.'
        4-5: '“All aboard!” called {{.Helper}}. Two travellers, one window seat. And {{.Child}} got there first!'
        6-8: '“All aboard!” called {{.Helper}}. {{.Child}} had dreamed of the window seat all week. So had the little {{.Companion}}, whose legs were shorter.'

      - altText: '{{.Setting}}, {{.Child}} points out of the window. The little {{.Companion}} is stuck behind.'
        2-3: 'Clickety-clack! {{.Child}} saw sheep. The little {{.Companion}} saw nothing.'
        4-5: 'Clickety-clack, what do you see? “Sheep!” cried {{.Child}}. “I see your back,” said the little {{.Companion}}.'
        6-8: 'Clickety-clack, what do you see? “A bridge!” cried {{.Child}}. “I see your back,” said the little {{.Companion}}. “It’s very nice.”'
        person: 'And {{.Item}} saw an elbow.'
        word: 'The wheels sang, “{{.Item}}!”'
        place: 'Then {{.Item}} whizzed by.'

      - altText: '{{.Child}} cheers at the view. The little {{.Companion}} droops.'
        2-3: '“Look, a train!” “Where?” asked the little {{.Companion}}. Zoom! Gone.'
        4-5: '“I’ll TELL you what’s there,” said {{.Child}}. “Ooh, a big, red… Oh. It’s gone.” Clickety-clack.'
        6-8: '“I’ll look for both of us,” said {{.Child}}. “Ooh, a huge… gone. Wow, a spotty… gone. You would have LOVED that.”'
        word: '“A sign! It says ‘{{.Item}}’… gone.”'
        place: '“Ooh, there’s {{.Item}}! Oh. Gone.”'

      - altText: 'The window is dark. {{.Child}} notices the sad little {{.Companion}}.'
        2-3: 'Night came. Clickety-clack. “I see… a sad friend.”'
        4-5: 'Night came. Clickety-clack, what do you see? In the dark glass, {{.Child}} saw one small, sad face.'
        6-8: 'Then night turned the window into a mirror. {{.Child}} saw a small, sad face that had not seen one single sheep.'

      - altText: '{{.Child}} makes room at the window. The little {{.Companion}} is overjoyed.'
        2-3: '{{.Child}} moved over. “Your turn!” “I see the MOON!”'
        4-5: 'Shuffle, shuffle. {{.Child}} made room. “What do YOU see?” “The moon! It’s coming with us!”'
        6-8: '“Squeeze in,” said {{.Child}}. “Ooh!” gasped the little {{.Companion}}. “The moon’s following us! Has it got a ticket?”'
        person: 'That made {{.Item}} laugh.'
        word: 'They told the moon, “{{.Item}}!”'

      - altText: 'In the morning, {{.Child}} and the little {{.Companion}} cuddle by the window.'
        2-3: 'Clickety-clack! Good morning! “WE see sheep!”'
        4-5: 'Morning! Two noses on one window. What do WE see? “Clouds with LEGS!” cried the little {{.Companion}}.'
        6-8: 'At sunrise, sheep! “Clouds with LEGS!” cried the little {{.Companion}}. They left two nose prints on the glass, side by side.'
        place: 'They both spotted {{.Item}} at once!'

  hi:
    title: '{{.Child}} और खिड़की वाली सीट'
    closingQuestion: 'हमारी खिड़की से तुम्हें क्या-क्या दिखता है? बूझो, मुझे क्या दिख रहा है?'
    settingPhrases:
      train-carriage: 'रेल के डिब्बे में'
    pages:
      - altText: 'स्टेशन पर {{.Child}} के हाथ में टिकट है। नन्हा {{.Companion}} और {{.Helper}} साथ हैं।'
        2-3: '{{.Helper}} ने कहा, “रेल आई!” {{.Child}} ने कहा, “खिड़की मेरी!”'
        4-5: '{{.Helper}} ने पुकारा, “चलो, रेल आई!” मुसाफ़िर दो, खिड़की एक। और {{.Child}} ने लपककर सीट ले ली!'
        6-8: '{{.Helper}} ने पुकारा, “रेल आई!” {{.Child}} ने हफ़्ते भर खिड़की वाली सीट के सपने देखे थे। नन्हे {{.Companion.Oblique}} ने भी, पर उसके पैर छोटे थे।'

      - altText: '{{.Setting}} {{.Child}} का इशारा खिड़की के बाहर है। नन्हा {{.Companion}} पीछे रह गया है।'
        2-3: 'छुक-छुक! {{.Child}} को भेड़ें दिखीं। नन्हे {{.Companion.Oblique}} को? बस पीठ!'
        4-5: 'छुक-छुक, छुक-छुक, क्या दिखा? {{.Child}} ने कहा, “भेड़ें!” नन्हा {{.Companion}} बोला, “मुझे तो तुम्हारी पीठ।”'
        6-8: 'छुक-छुक, क्या दिखा? {{.Child}} ने कहा, “भेड़ें! पुल!” नन्हा {{.Companion}} बोला, “मुझे तुम्हारी पीठ दिखी। अच्छी है वैसे।”'
        person: '{{.Item}} को दिखी बस कोहनी।'
        word: 'पहिए गाते रहे, “{{.Item}}!”'
        place: 'रेल सर्र से {{.Item}} पार कर गई।'

      - altText: '{{.Child}} ने खुशी से हाथ उठाए हैं। नन्हे {{.Companion.Oblique}} का मुँह लटका है।'
        2-3: '“देखो, दूसरी रेल!” नन्हे {{.Companion.Oblique}} को दिखी ही नहीं। सर्र! निकल गई।'
        4-5: '{{.Child}} ने कहा, “मुझसे सुन लो! वो देखो, बड़ी-सी, लाल-लाल… अरे, निकल गई।” छुक-छुक।'
        6-8: '{{.Child}} ने कहा, “आँखों देखा हाल सुनो! वो बड़ा-सा… निकल गया। वो चितकबरी… निकल गई। तुम देखते तो मज़ा आ जाता!”'
        word: '“वहाँ लिखा है ‘{{.Item}}’… गया!”'
        place: '“वो देखो, {{.Item}}! लो, अब गायब।”'

      - altText: 'खिड़की में अँधेरा है। {{.Child}} का ध्यान उदास {{.Companion.Oblique}} पर गया है।'
        2-3: 'रात हुई। छुक-छुक, क्या दिखा? उदास {{.Companion}}।'
        4-5: 'रात हो गई। छुक-छुक, क्या दिखा? काले शीशे में {{.Child}} को दिखा एक छोटा-सा उदास चेहरा।'
        6-8: 'रात हुई तो खिड़की आईना बन गई। {{.Child}} को एक उदास चेहरा दिखा, जिसने अब तक एक भी भेड़ नहीं देखी थी।'

      - altText: '{{.Child}} ने खिड़की के पास जगह बनाई है। नन्हा {{.Companion}} खिल उठा है।'
        2-3: '{{.Child}} ने जगह बनाई। {{.Companion}} बोला, “वाह, चंदा मामा!”'
        4-5: 'खिसक, खिसक। {{.Child}} ने जगह बनाई, “अब तुम्हें क्या दिखा?” नन्हा {{.Companion}} चहका, “चंदा मामा! साथ चल रहे हैं!”'
        6-8: '{{.Child}} ने खिसककर कहा, “इधर आओ!” नन्हा {{.Companion}} चहका, “चंदा मामा भी साथ चल रहे हैं! इन्होंने टिकट लिया है?”'
        person: '{{.Item}} को हँसी आ गई।'
        word: 'दोनों ने चाँद से कहा, “{{.Item}}!”'

      - altText: 'सुबह खिड़की के पास {{.Child}} ने नन्हे {{.Companion.Oblique}} को गले लगाया है।'
        2-3: 'सुबह हुई! छुक-छुक, क्या दिखा? “हमें तो भेड़ें दिखीं!”'
        4-5: 'सुबह खिड़की एक थी और नाकें दो। छुक-छुक, क्या दिखा? भेड़ें! नन्हा {{.Companion}} चहका, “पैरों वाले बादल!”'
        6-8: 'सुबह भेड़ें दिखीं! नन्हा {{.Companion}} चहका, “पैरों वाले बादल!” शीशे पर दो नाकों के निशान रह गए, पास-पास।'
        place: 'फिर दोनों साथ बोले, “वो देखो, {{.Item}}!”'

  ml:
    title: '{{.Child}} പിടിച്ച ജനൽസീറ്റ്'
    closingQuestion: 'നമ്മുടെ ജനലിലൂടെ എന്തൊക്കെ കാണാം? ഞാൻ കാണുന്നത് എന്താണെന്നു പറയാമോ?'
    settingPhrases:
      train-carriage: 'തീവണ്ടിമുറിയിൽ'
    pages:
      - altText: 'സ്റ്റേഷനിൽ {{.Child}} ടിക്കറ്റുമായി നിൽക്കുന്നു. പിന്നിൽ {{.Companion}}. {{.Helper}} കൂടെയുണ്ട്.'
        2-3: '{{.Helper}} വിളിച്ചു: “തീവണ്ടി വന്നേ!” {{.Child}} പറഞ്ഞു: “ജനൽസീറ്റ് എനിക്ക്!”'
        4-5: '{{.Helper}} വിളിച്ചു: “വണ്ടി വന്നേ!” യാത്രക്കാർ രണ്ട്, ജനൽസീറ്റ് ഒന്ന്. {{.Child}} ആദ്യമെത്തി!'
        6-8: '{{.Helper}} വിളിച്ചു: “വണ്ടി വന്നേ!” {{.Child}} ആദ്യം ജനൽസീറ്റ് പിടിച്ചു. {{.Companion}} കൊതിച്ചതും അതുതന്നെ. പക്ഷേ കാലിനു നീളം വേണ്ടേ!'

      - altText: '{{.Setting}} {{.Child}} പുറത്തേക്കു ചൂണ്ടുന്നു. {{.Companion}} പിന്നിലായിപ്പോയി.'
        2-3: 'കടകട! {{.Child}} ആടുകളെ കണ്ടു. {{.Companion}} ഒന്നും കണ്ടില്ല.'
        4-5: 'കടകട, കുടുകുടു, എന്തു കണ്ടു? {{.Child}} പറഞ്ഞു: “ചെമ്മരിയാട്!” {{.Companion}} പറഞ്ഞു: “നിന്റെ പുറം.”'
        6-8: 'കടകട, എന്തു കണ്ടു? {{.Child}} പറഞ്ഞു: “ചെമ്മരിയാട്! പാലം!” {{.Companion}} പറഞ്ഞു: “ഞാൻ നിന്റെ പുറം കണ്ടു. തരക്കേടില്ല.”'
        person: '{{.Item}} കണ്ടതോ, ഒരു കൈമുട്ട്!'
        word: 'ചക്രങ്ങൾ പാടി: “{{.Item}}!”'
        place: 'അതാ, {{.Item}} മിന്നിമറഞ്ഞു!'

      - altText: '{{.Child}} കാഴ്ച കണ്ടു തുള്ളിച്ചാടുന്നു. {{.Companion}} വാടിയിരിക്കുന്നു.'
        2-3: '“ദേ, വേറൊരു തീവണ്ടി!” {{.Companion}} നോക്കുമ്പോഴേക്കും, ശൂം! പോയി.'
        4-5: '{{.Child}} പറഞ്ഞു: “ഞാൻ പറഞ്ഞുതരാം. ദേ, വലിയൊരു ചുവന്ന… അയ്യോ, പോയി.” കടകട, കുടുകുടു.'
        6-8: '{{.Child}} പറഞ്ഞു: “ഞാൻ പറഞ്ഞുതരാം. ദേ, വലിയൊരു… പോയി. ദേ, പുള്ളിയുള്ളൊരു… അതും പോയി. നീ കാണേണ്ടതായിരുന്നു!”'
        word: '“ദേ, ‘{{.Item}}’ എന്നൊരു ബോർഡ്… പോയി.”'
        place: '“ദേ, {{.Item}}! അതും പോയി.”'

      - altText: 'ജനലിൽ ഇരുട്ട്. {{.Companion}} സങ്കടപ്പെട്ടിരിക്കുന്നത് {{.Child}} കാണുന്നു.'
        2-3: 'രാത്രിയായി. {{.Child}} തിരിഞ്ഞുനോക്കി. അയ്യോ, {{.Companion}} സങ്കടത്തിലാണ്!'
        4-5: 'രാത്രിയായി. കടകട, എന്തു കണ്ടു? ഇരുണ്ട ചില്ലിൽ {{.Child}} വാടിയൊരു കുഞ്ഞുമുഖം കണ്ടു.'
        6-8: 'രാത്രിയായപ്പോൾ ജനൽ കണ്ണാടിയായി. അതിൽ {{.Child}} വാടിയൊരു മുഖം കണ്ടു. ഒരാടിനെപ്പോലും കാണാത്ത മുഖം.'

      - altText: '{{.Child}} ജനലരികിൽ ഇടം കൊടുക്കുന്നു. {{.Companion}} തുള്ളിച്ചാടുന്നു.'
        2-3: '{{.Child}} നീങ്ങിയിരുന്നു. “വാ, നോക്ക്!” “ഹായ്, അമ്പിളിമാമൻ!”'
        4-5: '{{.Child}} നിരങ്ങിനീങ്ങി. “ഇനി നീ പറ, എന്തു കണ്ടു?” {{.Companion}} തുള്ളിച്ചാടി: “അമ്പിളിമാമൻ കൂടെ വരുന്നു!”'
        6-8: '{{.Child}} നീങ്ങിയിരുന്നു: “ഇങ്ങു വാ!” {{.Companion}} അമ്പരന്നു: “അമ്പിളിമാമനും കൂടെ വരുന്നു! ടിക്കറ്റെടുത്തിട്ടുണ്ടോ?”'
        person: 'അതു കേട്ട് {{.Item}} ചിരിച്ചു.'
        word: 'അവർ അമ്പിളിയോടു പറഞ്ഞു: “{{.Item}}!”'

      - altText: 'രാവിലെ ജനലരികിൽ {{.Child}} ചിരിക്കുന്നു. {{.Companion}} ചേർന്നിരിക്കുന്നു.'
        2-3: 'നേരം വെളുത്തു! എന്തു കണ്ടു? “ഞങ്ങൾ ആടുകളെ കണ്ടു!”'
        4-5: 'രാവിലെ ഒരു ജനലിൽ രണ്ടു മൂക്ക്! എന്തു കണ്ടു? ചെമ്മരിയാട്! {{.Companion}} പറഞ്ഞു: “കാലുള്ള മേഘം!”'
        6-8: 'രാവിലെ അതാ ചെമ്മരിയാടുകൾ! {{.Companion}} പറഞ്ഞു: “കാലുള്ള മേഘങ്ങൾ!” ചില്ലിൽ രണ്ടു മൂക്കടയാളം ബാക്കിയായി.'
        place: 'പിന്നെ രണ്ടാളും ഒന്നിച്ച് {{.Item}} കണ്ടു!'

  fr:
    title: '{{.Child}} côté fenêtre'
    closingQuestion: 'Que vois-tu par notre fenêtre ? Et moi, à ton avis, qu’est-ce que je vois ?'
    settingPhrases:
      train-carriage: 'Dans le wagon'
    pages:
      - altText: 'À la gare, {{.Child}} tient son billet. Un petit {{.Companion}} et {{.Helper}} suivent.'
        2-3: '« En voiture ! » dit {{.Helper}}. « À moi la fenêtre ! » dit {{.Child}}.'
        4-5: '« En voiture ! » crie {{.Helper}}. Deux voyageurs, une seule fenêtre. Et {{.Child}} arrive en tête !'
        6-8: '« En voiture ! » crie {{.Helper}}. {{.Child}} rêve de la fenêtre depuis lundi. Le petit {{.Companion}} aussi, mais il a les pattes plus courtes.'

      - altText: '{{.Setting}}, {{.Child}} montre le paysage. Le petit {{.Companion}} est coincé derrière.'
        2-3: 'Tatam, tatoum ! {{.Child}} voit des moutons. Le petit {{.Companion}}, rien.'
        4-5: 'Tatam, tatoum, que vois-tu ? « Des moutons ! » crie {{.Child}}. « Moi, ton dos », dit le petit {{.Companion}}.'
        6-8: 'Tatam, tatoum, que vois-tu ? « Un pont ! » crie {{.Child}}. « Moi, ton dos, dit le petit {{.Companion}}. Il est très joli. »'
        person: 'Et {{.Item}} voit un coude.'
        word: 'Les roues chantent : « {{.Item}} ! »'
        place: 'Et voilà {{.Item}} qui défile !'

      - altText: '{{.Child}} s’émerveille. Le petit {{.Companion}} baisse la tête.'
        2-3: '« Oh, un train ! » « Où ça ? » dit le petit {{.Companion}}. Zioum ! Parti.'
        4-5: '« Je vais te raconter, dit {{.Child}}. Oh, un gros, un beau… Ah, il est parti. » Tatam, tatoum.'
        6-8: '« Je regarde pour deux, dit {{.Child}}. Oh, un énorme… parti. Oh, une drôle de… partie. Tu aurais ADORÉ ! »'
        word: '« Un panneau “{{.Item}}” ! Parti. »'
        place: '« Regarde, {{.Item}} ! Trop tard. »'

      - altText: 'La fenêtre est sombre. {{.Child}} remarque le petit {{.Companion}} tout triste.'
        2-3: 'C’est la nuit. Que vois-tu ? Un ami tout triste.'
        4-5: 'La nuit tombe. Tatam, tatoum, que vois-tu ? Dans la vitre noire, {{.Child}} voit une petite tête triste.'
        6-8: 'La nuit change la vitre en miroir. {{.Child}} y découvre une petite tête triste, qui n’a pas vu un seul mouton.'

      - altText: '{{.Child}} fait une place à la fenêtre. Le petit {{.Companion}} est fou de joie.'
        2-3: '{{.Child}} se pousse. « À toi ! » « Oh, la LUNE ! »'
        4-5: '{{.Child}} se pousse un peu. « Et toi, que vois-tu ? » « La lune ! Elle nous suit ! » s’écrie le petit {{.Companion}}.'
        6-8: '{{.Child}} se pousse : « Viens là ! » « Oh, la lune nous suit ! s’écrie le petit {{.Companion}}. Elle a un billet, au moins ? »'
        person: 'Ça fait bien rire {{.Item}}.'
        word: 'On lui crie : « {{.Item}} ! »'

      - altText: 'Au matin, {{.Child}} et le petit {{.Companion}} se serrent près de la fenêtre.'
        2-3: 'C’est le matin ! Tatam, tatoum. « NOUS, on voit des moutons ! »'
        4-5: 'Au matin, deux nez à la fenêtre. Tatam, tatoum, des moutons ! « Des nuages à PATTES ! » dit le petit {{.Companion}}.'
        6-8: 'Au matin, des moutons ! « Des nuages à PATTES ! » dit le petit {{.Companion}}. Sur la vitre, deux traces de nez, côte à côte.'
        place: 'Tous deux aperçoivent {{.Item}} !'
