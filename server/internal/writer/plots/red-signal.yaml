id: red-signal
moral: patience
themes: [trains]
companions: [engine]
helperCreatures: [rabbit, bear]
settings: [station]

scenes:
  - setting: farm
    sky: morning
    weather: wind
    shot: wide
    person: {pose: wave, expression: happy, mood: happy}
    figures:
      - {role: child, pose: run, expression: laugh}
      - {role: companion, mood: walking}
  - sky: morning
    shot: medium
    figures:
      - {role: companion, mood: surprised}
      - {role: child, pose: stand, expression: cross}
      - {prop: signal-red}
  - sky: afternoon
    shot: medium
    helper: {pose: stand, expression: smile, mood: calm}
    figures:
      - {role: child, pose: reach-up, expression: determined, heldProp: flag}
      - {prop: signal-red}
  - sky: afternoon
    shot: close
    figures:
      - {role: child, pose: kneel, expression: wonder}
      - {prop: snail, facing: left}
  - sky: sunset
    shot: medium
    person: {pose: stand, expression: smile, mood: calm}
    figures:
      - {role: companion, mood: calm}
      - {role: child, pose: point, expression: smile}
      - {prop: snail}
      - {prop: signal-green}
  - setting: meadow
    sky: dusk
    weather: fireflies
    shot: medium
    figures:
      - {role: companion, mood: happy}
      - {role: child, pose: sit, expression: happy}
      - {prop: signal-red}

languages:
  en:
    title: '{{.Child}} and the Red, Red Signal'
    closingQuestion: 'Let’s keep very still for a moment. What can you notice that you didn’t before?'
    settingPhrases:
      station: 'At the station'
    pages:
      - altText: '{{.Child}} races past a farm beside a little engine.'
        2-3: 'Chuff, chuff went the engine. “Go, go, go!” said {{.Child}}.'
        4-5: '{{.Child}} and the little engine liked going FAST. Trees? A blur. Cows? A blur. “Go, go, go!”'
        6-8: '{{.Child}} and the little engine never slowed down. Trees were green blurs. Cows were mooing blurs. “Go, go, go!”'
        person: '“Hello! Goodbye!” called {{.Item}}.'
        word: 'The whistle went, “{{.Item}}!”'
        place: 'Whoosh! Was that {{.Item}}?'

      - altText: '{{.Setting}}, the engine and {{.Child}} have stopped at a red signal.'
        2-3: 'Screeeech! A signal! Red, red, red. “Stop,” it said.'
        4-5: 'SCREEEECH! A signal. Red, red, red. “Stop,” it said. “But there’s nothing there!” cried {{.Child}}.'
        6-8: 'SCREEEECH! Red, red, red. “Stop,” the signal said. {{.Child}} looked up and down the line. “What for? There’s nothing there!”'
        word: 'They tried “{{.Item}}”. Still red.'
        place: '“We’ll be late for {{.Item}}!”'

      - altText: '{{.Child}} waves a green flag at the red signal, while {{.Helper}} watches.'
        2-3: 'Flap, flap! “Go green!” “Still red,” said {{.Helper}}.'
        4-5: '{{.Child}} waved a flag. “Look! THIS is green.” Red, red, red. “I think it’s redder,” said {{.Helper}}.'
        6-8: '{{.Child}} showed it what green looked like, then tried a staring contest. Red, red, red. “It’s never lost one yet,” said {{.Helper}}.'

      - altText: '{{.Child}} kneels and discovers a snail.'
        2-3: 'Hush. What’s that? A snail! Slide… slide…'
        4-5: '{{.Child}} knelt on the platform. It was so quiet. And there, crossing in front… a snail!'
        6-8: '{{.Child}} flopped onto the platform. The blurs became daisies, feathers, a silver trail. A snail was crossing, at top speed!'
        word: 'Its trail spelled “{{.Item}}”.'

      - altText: 'The signal is green, but {{.Child}} and the engine wait for the snail.'
        2-3: 'Green! “Wait for the snail,” said {{.Child}}. Slide… slide… Safe!'
        4-5: 'Ping! Green! “Go?” puffed the engine. “Wait,” said {{.Child}}. “Its tail isn’t over.” Slide… slide… “Now.”'
        6-8: 'Ping! Green! “Wait,” said {{.Child}}. “There’s a bit more snail to come.” Slide… slide… safe. “Sorry to rush past,” panted the snail.'
        person: '“What speed!” said {{.Item}}.'

      - altText: 'At dusk, {{.Child}} and the engine rest at another red signal among fireflies.'
        2-3: 'Red, red, red again. “Oh, good!” said {{.Child}}. “Fireflies!”'
        4-5: 'Chuff… chuff… to the next signal. Red, red, red. “Oh, good,” {{.Child}} said. “Look. Fireflies!”'
        6-8: 'Chuff… chuff… Cows had eyelashes, it turned out. The next signal was red, red, red. “Oh, good,” {{.Child}} said. “Who’s crossing?”'
        place: 'And {{.Item}} could wait.'

  hi:
    title: '{{.Child}} और लाल सिग्नल'
    closingQuestion: 'चलो, ज़रा देर बिलकुल चुप बैठें। ऐसा क्या दिखा या सुनाई दिया, जिस पर पहले ध्यान नहीं गया था?'
    settingPhrases:
      station: 'स्टेशन पर'
    pages:
      - altText: 'खेत के पास {{.Child}} और नन्हा इंजन तेज़ दौड़ रहे हैं।'
        2-3: 'छुक-छुक! {{.Child}} ने कहा, “और तेज़! चल, चल, चल!”'
        4-5: '{{.Child}} और नन्हे इंजन को रफ़्तार पसंद थी। पेड़? सर्र! गाय? सर्र! “चल, चल, चल!”'
        6-8: 'पूरी लाइन पर {{.Child}} और नन्हे इंजन से तेज़ कोई न था। पेड़ आया, सर्र! गाय आई, सर्र! “आज कहीं नहीं रुकना। चल, चल, चल!”'
        person: '{{.Item}} ने कहा, “आओ… अरे, गए!”'
        word: 'सीटी बोली, “{{.Item}}!”'
        place: 'अभी क्या गुज़रा? शायद {{.Item}}!'

      - altText: '{{.Setting}} इंजन और {{.Child}} लाल सिग्नल के आगे रुके हैं।'
        2-3: 'चर्रर्र! सिग्नल लाल, लाल, लाल। रुक गई चाल!'
        4-5: 'चर्रर्र! सिग्नल लाल, लाल, लाल। रुक गई चाल! {{.Child}} {{selectForm .Child "झल्लाई" "झल्लाया" "ने झल्लाकर कहा"}}, “आगे तो कोई है ही नहीं!”'
        6-8: 'चर्रर्र! सिग्नल लाल, लाल, लाल। रुक गई चाल! {{.Child}} ने इधर देखा, उधर देखा। “किसके लिए रुकें? यहाँ तो कोई है ही नहीं!”'
        word: '“{{.Item}}” कहा, फिर भी लाल।'
        place: '“हमें {{.Item}} देखने जाना है!”'

      - altText: '{{.Child}} ने लाल सिग्नल को झंडी दिखाई है। {{.Helper}} की नज़र भी उधर है।'
        2-3: '“हरे हो जाओ!” {{.Helper}} ने कहा, “अब भी लाल।”'
        4-5: '{{.Child}} ने झंडी दिखाई, “देखो, हरा ऐसा होता है!” {{.Helper}} ने कहा, “यह तो शर्म से और लाल हो गया।”'
        6-8: '{{.Child}} ने झंडी हिलाई, मिन्नत की, फिर बिना पलक झपकाए घूरा। लाल, लाल, लाल! {{.Helper}} ने कहा, “घूरने में यह आज तक नहीं हारा।”'

      - altText: 'नीचे बैठकर {{.Child}} ने एक घोंघा देखा है।'
        2-3: 'श्श्श, यह कौन? घोंघा! सरक… सरक…'
        4-5: '{{.Child}} {{selectForm .Child "थककर बैठ गई" "थककर बैठ गया" "ने थककर नीचे देखा"}}। अरे! सामने से एक घोंघा जा रहा था। सरक… सरक…'
        6-8: 'हारकर बैठते ही {{.Child}} को सब दिखने लगा: फूल, एक पंख, चाँदी-सी लकीर। एक घोंघा पूरी रफ़्तार से रास्ता पार कर रहा था! सरक… सरक…'
        word: 'उसकी लकीर ने मानो लिखा “{{.Item}}”।'

      - altText: 'सिग्नल हरा है, पर {{.Child}} और इंजन घोंघे के लिए रुके हैं।'
        2-3: 'सिग्नल हरा! पर {{.Child}} ने कहा, “पहले घोंघा!” सरक… सरक… पार!'
        4-5: 'सिग्नल हरा! इंजन बोला, “चलें?” {{.Child}} ने कहा, “रुको, अभी पूँछ बाकी है।” सरक… सरक… “अब चलो!”'
        6-8: 'सिग्नल हरा! पर {{.Child}} ने कहा, “रुको, थोड़ा घोंघा अभी बाकी है।” सरक… सरक… पार! घोंघा हाँफकर बोला, “माफ़ करना, ज़रा जल्दी में हूँ।”'
        person: '{{.Item}} ने कहा, “क्या तेज़ी!”'

      - altText: 'साँझ में जुगनुओं के बीच {{.Child}} और इंजन फिर लाल सिग्नल पर रुके हैं।'
        2-3: 'फिर लाल, लाल, लाल। वाह, जुगनू! क्या कमाल!'
        4-5: 'अगला सिग्नल भी लाल, लाल, लाल। {{.Child}} ने कहा, “अच्छा हुआ! देखो, जुगनू। क्या कमाल!”'
        6-8: 'छुक… छुक… आज पता चला कि गाय की पलकें भी होती हैं। अगला सिग्नल? लाल, लाल, लाल। {{.Child}} ने कहा, “कमाल! देखें, अब कौन आता है।”'
        place: '{{.Item}} देखने की जल्दी किसे थी!'

  ml:
    title: '{{.Child}} കണ്ട ചുവന്ന സിഗ്നൽ'
    closingQuestion: 'നമുക്ക് ഇത്തിരി നേരം അനങ്ങാതിരിക്കാം. മുമ്പു ശ്രദ്ധിക്കാത്ത എന്തൊക്കെ കാണുന്നുണ്ട്?'
    settingPhrases:
      station: 'സ്റ്റേഷനിൽ'
    pages:
      - altText: 'കൃഷിയിടത്തിലൂടെ കുഞ്ഞുതീവണ്ടിക്കൊപ്പം {{.Child}} പായുന്നു.'
        2-3: 'ഛുക് ഛുക്! {{.Child}} പറഞ്ഞു: “വേഗം, വേഗം, വേഗം!”'
        4-5: 'കുഞ്ഞുതീവണ്ടിയുമായി {{.Child}} പാഞ്ഞു. മരം? ശൂം! പശു? ശൂം! “വേഗം, വേഗം, വേഗം!”'
        6-8: 'കുഞ്ഞുതീവണ്ടിയുമായി {{.Child}} പാഞ്ഞാൽ ഒന്നും കാണില്ല. മരം വന്നു, ശൂം! പശു വന്നു, ശൂം! “ഇന്ന് എവിടെയും നിർത്തണ്ട. വേഗം, വേഗം!”'
        person: '“വന്നോ? പോയോ?” {{.Item}} ചോദിച്ചു.'
        word: 'ചൂളം മുഴങ്ങി: “{{.Item}}!”'
        place: 'ഇപ്പോൾ പോയത് {{.Item}} ആണോ?'

      - altText: '{{.Setting}} ചുവന്ന സിഗ്നലിനു മുന്നിൽ തീവണ്ടിക്കൊപ്പം {{.Child}} നിൽക്കുന്നു.'
        2-3: 'ക്രീ! ചോപ്പ്, ചോപ്പ്, ചോപ്പ്. സ്റ്റോപ്പ്!'
        4-5: 'ക്രീ! സിഗ്നൽ ചോപ്പ്, ചോപ്പ്, ചോപ്പ്. സ്റ്റോപ്പ്! {{.Child}} ചിണുങ്ങി: “മുന്നിൽ ആരുമില്ലല്ലോ!”'
        6-8: 'ക്രീ! സിഗ്നൽ ചോപ്പ്, ചോപ്പ്, ചോപ്പ്. സ്റ്റോപ്പ്! {{.Child}} അങ്ങോട്ടും ഇങ്ങോട്ടും നോക്കി. “ആർക്കുവേണ്ടിയാ? ഇവിടെ ആരുമില്ലല്ലോ!”'
        word: '“{{.Item}}” എന്നു പറഞ്ഞിട്ടും ചോപ്പ്.'
        place: '“{{.Item}} വരെ പോകാനുള്ളതാ!”'

      - altText: '{{.Child}} ചുവന്ന സിഗ്നലിനെ കൊടി കാണിക്കുന്നു. {{.Helper}} നോക്കിനിൽക്കുന്നു.'
        2-3: '“പച്ചയാകൂ, സിഗ്നലേ!” {{.Helper}} പറഞ്ഞു: “ഇപ്പോഴും ചോപ്പ്.”'
        4-5: '{{.Child}} കൊടി കാണിച്ചു: “ദേ, ഇതാണ് പച്ച!” {{.Helper}} പറഞ്ഞു: “അതു നാണിച്ച് ഒന്നുകൂടി ചുവന്നല്ലോ.”'
        6-8: '{{.Child}} കൊടി വീശി, കെഞ്ചിനോക്കി, കണ്ണു ചിമ്മാതെ നോക്കി. ചോപ്പ്, ചോപ്പ്! {{.Helper}} പറഞ്ഞു: “ആ കളിയിൽ അതു തോറ്റിട്ടേയില്ല.”'

      - altText: '{{.Child}} മുട്ടുകുത്തി ഒരു ഒച്ചിനെ നോക്കുന്നു.'
        2-3: 'ശ്ശ്, അതാരാ? ഒരു ഒച്ച്! മെല്ലെ… മെല്ലെ…'
        4-5: '{{.Child}} മടുത്ത് നിലത്തിരുന്നു. അതാ, മുന്നിലൂടെ ഒരു ഒച്ച് പോകുന്നു! മെല്ലെ… മെല്ലെ…'
        6-8: 'മടുത്തിരുന്നപ്പോൾ {{.Child}} ഓരോന്നു കണ്ടു: പൂക്കൾ, തൂവൽ, ഒരു വെള്ളിവര. ഒരു ഒച്ച് പരമാവധി വേഗത്തിൽ വഴി കടക്കുകയാണ്!'
        word: 'വെള്ളിവര വായിച്ചാൽ “{{.Item}}”!'

      - altText: 'സിഗ്നൽ പച്ചയായിട്ടും തീവണ്ടിക്കൊപ്പം {{.Child}} ഒച്ചിനെ കാത്തുനിൽക്കുന്നു.'
        2-3: 'പച്ച! {{.Child}} പറഞ്ഞു: “ഒച്ച് പോകട്ടെ.” മെല്ലെ… മെല്ലെ… കടന്നു!'
        4-5: 'പച്ച! തീവണ്ടി ചോദിച്ചു: “പോകാമോ?” {{.Child}} പറഞ്ഞു: “നിൽക്ക്, വാലുകൂടി കടക്കട്ടെ.” മെല്ലെ… മെല്ലെ… കടന്നു!'
        6-8: 'പച്ച! പക്ഷേ {{.Child}} പറഞ്ഞു: “നിൽക്ക്, ഇത്തിരി ഒച്ചുകൂടി ബാക്കിയുണ്ട്.” മെല്ലെ… കടന്നു! ഒച്ച് കിതച്ചു: “മിണ്ടാൻ നേരമില്ല, തിരക്കാണേ!”'
        person: '{{.Item}} ചിരിച്ചുപോയി.'

      - altText: 'സന്ധ്യക്ക് മറ്റൊരു ചുവന്ന സിഗ്നലിൽ തീവണ്ടിക്കൊപ്പം {{.Child}} മിന്നാമിനുങ്ങുകളെ കാണുന്നു.'
        2-3: 'പിന്നെയും ചോപ്പ്, ചോപ്പ്! ഹായ്, നല്ല സ്റ്റോപ്പ്!'
        4-5: 'അടുത്ത സിഗ്നലും ചോപ്പ്, ചോപ്പ്, ചോപ്പ്. {{.Child}} പറഞ്ഞു: “നന്നായി! ദേ, മിന്നാമിനുങ്ങ്!”'
        6-8: 'ഛുക്… ഛുക്… പശുവിനു കൺപീലിയുണ്ടെന്ന് ഇന്നാണ് കണ്ടത്! അടുത്ത സിഗ്നലും ചോപ്പ്. {{.Child}} പറഞ്ഞു: “നന്നായി. ഇനി ആരാണാവോ വരുന്നത്!”'
        place: '{{.Item}} വരെ മെല്ലെ പോയാൽ മതി.'

  fr:
    title: '{{.Child}} et le feu rouge'
    closingQuestion: 'Ne bougeons plus, juste un instant. Que remarques-tu de nouveau ?'
    settingPhrases:
      station: 'À la gare'
    pages:
      - altText: '{{.Child}} file devant une ferme, à côté d’un petit train.'
        2-3: 'Tchou, tchou ! « Vite, vite, vite ! » dit {{.Child}}.'
        4-5: '{{.Child}} et le petit train adorent foncer. Un arbre ? Zoum ! Une vache ? Zoum ! « Vite, vite, vite ! »'
        6-8: '{{.Child}} et le petit train ne ralentissent jamais. Un arbre ? Zoum ! Une vache ? Zoum ! « Sans arrêt ! Vite, vite, vite ! »'
        person: '« Déjà partis ? » dit {{.Item}}.'
        word: 'Le sifflet lance : « {{.Item}} ! »'
        place: 'Zoum ! C’était {{.Item}} ?'

      - altText: '{{.Setting}}, le petit train et {{.Child}} sont à l’arrêt devant un feu rouge.'
        2-3: 'Hiiii ! Un feu ! Rouge, rouge, rouge. Plus rien ne bouge.'
        4-5: 'HIIII ! Un feu. Rouge, rouge, rouge, plus rien ne bouge. « Mais il n’y a personne ! » râle {{.Child}}.'
        6-8: 'HIIII ! Rouge, rouge, rouge, plus rien ne bouge. {{.Child}} regarde partout. « On attend qui ? Il n’y a personne ! »'
        word: 'On essaie « {{.Item}} ». Toujours rouge.'
        place: '« Et {{.Item}}, alors ? »'

      - altText: '{{.Child}} montre un drapeau au feu rouge. À côté, {{.Helper}} regarde.'
        2-3: '« Passe au vert ! » « Toujours rouge », dit {{.Helper}}.'
        4-5: '{{.Child}} agite un drapeau. « Regarde, le vert, c’est ÇA ! » Rouge, rouge, rouge. « Tu le fais rougir », dit {{.Helper}}.'
        6-8: '{{.Child}} agite un drapeau, supplie le feu, lui fait même un compliment. Rouge, rouge, rouge. « Arrête, dit {{.Helper}}, tu le fais rougir. »'

      - altText: 'À genoux, {{.Child}} découvre un escargot.'
        2-3: 'Chut… Qui est là ? Un escargot ! Glisse… glisse…'
        4-5: '{{.Child}} s’assoit sur le quai. Quel silence ! Et là, juste devant… un escargot traverse. Glisse… glisse…'
        6-8: 'À court d’idées, {{.Child}} s’arrête enfin. Tiens, des pâquerettes. Une plume. Un fil d’argent. Un escargot traverse, à toute allure !'
        word: 'Sa trace écrit « {{.Item}} ».'

      - altText: 'Le feu est vert, mais {{.Child}} et le petit train attendent l’escargot.'
        2-3: 'Vert ! « L’escargot d’abord », dit {{.Child}}. Glisse… Ça y est !'
        4-5: 'Vert ! « On y va ? » souffle le train. « Attends, dit {{.Child}}. Il reste la queue. » Glisse… glisse… « Voilà. »'
        6-8: 'Vert ! « Attends, dit {{.Child}}. Il reste un bout d’escargot. » Glisse… glisse… « Pardon, halète l’escargot, je suis pressé ! »'
        person: '« Quel bolide ! » dit {{.Item}}.'

      - altText: 'Le soir, parmi les lucioles, {{.Child}} et le petit train attendent à un autre feu rouge.'
        2-3: 'Encore rouge, rouge, rouge. Chouette, des lucioles !'
        4-5: 'Tchou… tchou… Le feu suivant est rouge, rouge, rouge. « Chouette ! dit {{.Child}}. Regarde tout ce qui bouge. »'
        6-8: 'Tiens, les vaches ont des cils. Et le feu suivant ? Rouge, rouge, rouge. « Chouette ! dit {{.Child}}. Regarde tout ce qui bouge. »'
        place: 'Et {{.Item}} ? Ça attendra.'
