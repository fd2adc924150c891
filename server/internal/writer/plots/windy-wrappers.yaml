id: windy-wrappers
moral: nature
themes: [animals, school, family, trains, dragons, familiar_words]
topics: [tidying]
companions: [dragon, engine, puppy, kitten, elephant, rabbit, calf, duckling, dinosaur, bear, monkey, lion]
helperCreatures: [monkey, bear]
settings: [garden, schoolyard, meadow, pond, beach, forest, playground, mountain, farm]

scenes:
  - sky: morning
    shot: medium
    person: {pose: sit, expression: smile, mood: calm}
    figures:
      - {role: child, pose: wave, expression: happy}
      - {prop: litter}
  - sky: morning
    weather: wind
    shot: close
    figures:
      - {prop: litter}
      - {role: child, pose: stand, expression: wonder, facing: left}
      - {role: companion, mood: surprised, facing: left}
  - sky: overcast
    weather: wind
    shot: wide
    helper: {pose: stand, expression: thoughtful, mood: surprised}
    figures:
      - {role: child, pose: push, expression: cross}
      - {prop: litter}
      - {prop: bush}
  - sky: overcast
    shot: medium
    figures:
      - {role: child, pose: think, expression: worried}
      - {prop: litter}
      - {prop: flower}
      - {role: companion, mood: sad, facing: left}
  - sky: afternoon
    weather: wind
    shot: wide
    person: {pose: wave, expression: laugh, mood: happy}
    figures:
      - {role: companion, mood: walking}
      - {role: child, pose: run, expression: determined}
      - {prop: litter}
      - {prop: bin}
  - sky: sunset
    weather: wind
    shot: medium
    figures:
      - {role: child, pose: sit, expression: happy}
      - {prop: butterfly}
      - {prop: flower}
      - {role: companion, mood: happy, facing: left}

languages:
  en:
    title: '{{.Child}} and the Very Helpful Wind'
    wordTitle: 'The Wind Said “{{.Item}}”'
    closingQuestion: 'Where does our rubbish go when we throw it away? Which place shall we look after?'
    settingPhrases:
      garden: 'In the garden'
      schoolyard: 'In the schoolyard'
      meadow: 'In the meadow'
      pond: 'By the pond'
      beach: 'On the beach'
      forest: 'In the forest'
      playground: 'At the park'
      mountain: 'On the mountain'
      farm: 'On the farm'
    pages:
      - altText: '{{.Setting}}, {{.Child}} waves goodbye to a heap of picnic litter.'
        2-3: 'Munch, munch. {{.Child}} dropped the wrappers. “Away you go!”'
        4-5: '{{.Setting}}, {{.Child}} finished a picnic. And the wrappers? Toss! “Away you go!”'
        6-8: '{{.Setting}}, {{.Child}} finished a picnic. The bin was twelve whole steps off. So, toss went the wrappers. “Away you go!”'
        person: '“Away where?” wondered {{.Item}}.'
        place: 'Off they blew, towards {{.Item}}.'
        wordThread: '{{.Child}}’s goodbye word was “{{.Item}}”.'

      - altText: 'The wind blows the litter back to {{.Child}} and a surprised little {{.Companion}}.'
        2-3: 'WHOOSH! Back they came. “Is this yoooours?” sang the wind.'
        4-5: 'WHOOSH! Crinkle, crackle! Back they came, right past the little {{.Companion}}. “Is this yoooours?” sang the wind.'
        6-8: 'WHOOSH! The little {{.Companion}} ducked. A wrapper landed, splat, on {{.Child}}’s nose. “Is this yoooours?” sang the helpful wind.'
        word: 'The wrappers crackled, “{{.Item}}!”'
        wordThread: 'Then it proudly whistled “{{.Item}}”.'

      - altText: '{{.Child}} pushes the litter towards a bush in the wind, while {{.Helper}} watches.'
        2-3: 'Under the bush! WHOOSH! “Back again,” said {{.Helper}}.'
        4-5: '{{.Child}} hid them under a bush. WHOOSH! “Is this yoooours?” “I think they like you,” said {{.Helper}}.'
        6-8: '{{.Child}} stuffed them under a bush. WHOOSH! “Is this yoooours?” “Go AWAY!” “I wonder,” said {{.Helper}}, “who lives in Away?”'
        wordThread: 'The wrappers crackled, “{{.Item}}!”'

      - altText: '{{.Child}} looks at the litter around a flower. The little {{.Companion}} is sad.'
        2-3: 'Oh, no. Wrappers on the flower. Poor little {{.Companion}}!'
        4-5: 'This time they landed on the little {{.Companion}}’s favourite flower. “Oh,” said {{.Child}}. “Yes. Those are mine.”'
        6-8: 'So “Away” was the little {{.Companion}}’s favourite flower. Its butterfly had gone. {{.Child}}’s cheeks grew hot. “Those are mine.”'
        word: 'The flower sighed, “{{.Item}}.”'
        place: 'Would {{.Item}} be next?'
        wordThread: 'Saying “{{.Item}}” hadn’t made them vanish.'

      - altText: '{{.Child}} and the little {{.Companion}} chase the litter towards a bin.'
        2-3: 'Run, {{.Child}}! Catch, catch! Into the bin. CLANG!'
        4-5: '{{.Child}} chased every wrapper. Snatch! Catch! “Mine! Mine! Mine!” Into the bin, and on with the lid. CLANG!'
        6-8: '“Mine! Mine! Not mine, but I’ll take it!” {{.Child}} chased down every scrap. Into the bin, and on with the lid. CLANG!'
        person: '“One behind you!” called {{.Item}}.'
        word: 'The lid rang out, “{{.Item}}!”'
        place: 'Not one wrapper got to {{.Item}}!'
        wordThread: 'The wind blew “{{.Item}}”, but the lid held.'

      - altText: 'At sunset, {{.Child}} and the little {{.Companion}} watch a butterfly come to the clean flower.'
        2-3: 'Whoosh… a butterfly! “Is this yoooours?” “No, it’s the flower’s!”'
        4-5: 'Whoosh… The wind brought one more thing. A butterfly! “Is this yoooours?” “No,” whispered {{.Child}}. “It lives here.”'
        6-8: 'Whoosh… Something bright came fluttering back. Another wrapper? The butterfly! “Is this yoooours?” “No,” smiled {{.Child}}. “It lives here.”'
        wordThread: 'Now only the leaves rustled “{{.Item}}”.'

  hi:
    title: '{{.Child}} और भोली-भाली हवा'
    wordTitle: 'हवा बोली, “{{.Item}}”'
    closingQuestion: 'हमारा फेंका हुआ कूड़ा कहाँ जाता है? हम किस जगह को साफ़ रखें?'
    settingPhrases:
      garden: 'बगीचे में'
      schoolyard: 'स्कूल के मैदान में'
      meadow: 'हरी घास पर'
      pond: 'तालाब के किनारे'
      beach: 'समुद्र किनारे'
      forest: 'जंगल में'
      playground: 'पार्क में'
      mountain: 'पहाड़ पर'
      farm: 'खेत में'
    pages:
      - altText: '{{.Setting}} कूड़ा बिखरा है। {{.Child}} ने उसे टाटा करने को हाथ उठाया है।'
        2-3: 'खाया-पिया। {{.Child}} ने पन्नियाँ फेंकीं। “जाओ, दूर जाओ!”'
        4-5: '{{.Setting}} {{.Child}} ने मज़े से नाश्ता किया। और पन्नियाँ? वे उछाल दीं! “जाओ, दूर जाओ!”'
        6-8: '{{.Setting}} {{.Child}} ने डटकर नाश्ता किया। कूड़ेदान पूरे बारह कदम दूर था! सो पन्नियाँ वहीं उछाल दीं। “जाओ, दूर जाओ!”'
        person: '{{.Item}} ने पूछा, “दूर, यानी कहाँ?”'
        place: 'वे उड़ चलीं {{.Item}} देखने।'
        wordThread: '“{{.Item}}!” यानी टाटा!'

      - altText: 'हवा कूड़ा वापस {{.Child}} के पास ले आई है। नन्हा {{.Companion}} चौंक गया है।'
        2-3: 'सर्र! सब वापस! हवा बोली, “ये तुम्हारी हैं क्याऽऽ?”'
        4-5: 'सर्र! खड़-खड़! पन्नियाँ लौट आईं। नन्हा {{.Companion}} चौंका। हवा ने पूछा, “ये तुम्हारी हैं क्याऽऽ?”'
        6-8: 'सर्र! नन्हा {{.Companion}} बाल-बाल बचा। एक पन्नी सीधे {{.Child}} की नाक पर चिपकी! भली हवा ने पूछा, “ये तुम्हारी हैं क्याऽऽ?”'
        word: 'पन्नियाँ खड़कीं, “{{.Item}}!”'
        wordThread: 'फिर शान से सीटी बजाई, “{{.Item}}!”'

      - altText: '{{.Child}} ने कूड़ा झाड़ी की ओर धकेला है। {{.Helper}} की नज़र उसी पर है।'
        2-3: 'झाड़ी में छिपाओ! सर्र! {{.Helper}} ने कहा, “फिर आ गईं!”'
        4-5: '{{.Child}} ने उन्हें झाड़ी में छिपाया। सर्र! “ये तुम्हारी हैं क्याऽऽ?” {{.Helper}} ने कहा, “इन्हें तुमसे प्यार है!”'
        6-8: '{{.Child}} ने उन्हें झाड़ी में ठूँसा। सर्र! “ये तुम्हारी हैं क्याऽऽ?” “दूर जाओ!” {{.Helper}} ने पूछा, “दूर भी तो कोई रहता होगा?”'
        wordThread: 'पन्नियाँ खड़कीं, “{{.Item}}!”'

      - altText: 'फूल के पास कूड़ा पड़ा है। नन्हा {{.Companion}} उदास है और {{.Child}} को चिंता है।'
        2-3: 'अरे रे! फूल पर पन्नियाँ! नन्हा {{.Companion}} उदास।'
        4-5: 'इस बार वे नन्हे {{.Companion.Oblique}} के प्यारे फूल पर जा गिरीं। {{.Child}} ने धीरे से कहा, “हाँ। ये मेरी हैं।”'
        6-8: 'दूर तो नन्हे {{.Companion.Oblique}} का प्यारा फूल था! कूड़ा देखकर तितली चली गई थी। {{.Child}} का सिर झुक गया, “हाँ। ये मेरी हैं।”'
        word: 'उस फूल का नाम था “{{.Item}}”।'
        place: 'कल ये {{.Item}} देखने चल दीं तो?'
        wordThread: '“{{.Item}}” कहने से कूड़ा थोड़े ही जाता है!'

      - altText: '{{.Child}} और नन्हे {{.Companion.Oblique}} ने कूड़े के पीछे दौड़ लगाई है। आगे कूड़ेदान है।'
        2-3: 'दौड़ो, {{.Child}}! पकड़ो, पकड़ो! कूड़ेदान में… टन्न!'
        4-5: '{{.Child}} ने एक-एक पन्नी पकड़ी। “यह मेरी! यह भी मेरी!” सब कूड़ेदान में, और ढक्कन बंद। टन्न!'
        6-8: '“यह मेरी! यह भी! यह मेरी नहीं, पर चलो!” {{.Child}} ने दौड़-दौड़कर सब बटोरा। सारा कूड़ा कूड़ेदान में, ढक्कन बंद। टन्न!'
        person: '{{.Item}} ने पुकारा, “एक पीछे भी है!”'
        word: 'ढक्कन बोला, “{{.Item}}!”'
        place: 'अब चलो, {{.Item}} भी चमका दें!'
        wordThread: 'हवा गरजी, “{{.Item}}!” ढक्कन न हिला।'

      - altText: 'शाम को साफ़ फूल पर तितली आई है। {{.Child}} और नन्हा {{.Companion}} उसे देख रहे हैं।'
        2-3: 'सर्र… तितली! “यह तुम्हारी है क्याऽऽ?” “नहीं, फूल की!”'
        4-5: 'सर्र… हवा फिर कुछ लाई। तितली! “यह तुम्हारी है क्याऽऽ?” {{.Child}} ने कहा, “नहीं, यह तो यहीं रहती है।”'
        6-8: 'सर्र… कुछ रंग-बिरंगा उड़ता आया। फिर पन्नी? नहीं, तितली! “यह तुम्हारी है क्याऽऽ?” {{.Child}} ने कहा, “नहीं, यह यहीं रहती है।”'
        wordThread: 'अब बस पत्ते खड़के, “{{.Item}}…”'

  ml:
    title: '{{.Child}} കണ്ട ഉപകാരിക്കാറ്റ്'
    wordTitle: 'കാറ്റു പറഞ്ഞു: “{{.Item}}”'
    closingQuestion: 'നമ്മൾ വലിച്ചെറിയുന്ന ചവറ് എവിടെയാണ് എത്തുന്നത്? നമുക്ക് ഏതു സ്ഥലം വൃത്തിയായി നോക്കാം?'
    settingPhrases:
      garden: 'വീട്ടുമുറ്റത്ത്'
      schoolyard: 'സ്കൂൾമുറ്റത്ത്'
      meadow: 'പുൽമേട്ടിൽ'
      pond: 'കുളക്കരയിൽ'
      beach: 'കടപ്പുറത്ത്'
      forest: 'കാട്ടിൽ'
      playground: 'പാർക്കിൽ'
      mountain: 'മലമുകളിൽ'
      farm: 'കൃഷിയിടത്തിൽ'
    pages:
      - altText: '{{.Setting}} ചിതറിക്കിടക്കുന്ന ചവറിനു നേരെ {{.Child}} കൈവീശുന്നു.'
        2-3: 'പലഹാരം തിന്ന് {{.Child}} കവർ വലിച്ചെറിഞ്ഞു. “ദൂരെപ്പോ!”'
        4-5: '{{.Setting}} {{.Child}} പലഹാരം കറുമുറെ തിന്നു. കവറുകളോ? ഒറ്റയേറ്! “പോ, ദൂരെപ്പോ!”'
        6-8: '{{.Setting}} {{.Child}} പലഹാരം തിന്നു. ചവറ്റുകുട്ടയിലേക്ക് പത്തടി നടക്കണം! അതുകൊണ്ട് കവറുകൾ ഒറ്റയേറ്. “പോ, ദൂരെപ്പോ!”'
        person: '“ദൂരെ എവിടെ?” {{.Item}} ചോദിച്ചു.'
        place: 'കവർ {{.Item}} കാണാൻ പറന്നു.'
        wordThread: 'റ്റാറ്റയ്ക്കു പകരം ഒരു “{{.Item}}”!'

      - altText: 'കാറ്റ് ചവറു തിരികെ കൊണ്ടുവരുന്നു. {{.Child}} അമ്പരക്കുന്നു. {{.Companion}} ഞെട്ടുന്നു.'
        2-3: 'ശൂ! തിരിച്ചെത്തി! കാറ്റു ചോദിച്ചു: “ഇതു നിന്റെയാണോ?”'
        4-5: 'ശൂ! കിരുകിരാ! കവറുകൾ തിരിച്ചെത്തി. {{.Companion}} ഞെട്ടി. കാറ്റു ചോദിച്ചു: “ഇതു നിന്റെയാണോ?”'
        6-8: 'ശൂ! {{.Companion}} ഒഴിഞ്ഞുമാറി. {{.Child}} തിരിഞ്ഞതും ഒരു കവർ മൂക്കിലൊട്ടി! ഉപകാരിക്കാറ്റ് ചോദിച്ചു: “ഇതു നിന്റെയാണോ?”'
        word: 'കവറുകൾ കിരുകിരുത്തു: “{{.Item}}!”'
        wordThread: 'എന്നിട്ടു ഗമയിൽ ചൂളമിട്ടു: “{{.Item}}!”'

      - altText: '{{.Child}} ചവറ് കുറ്റിച്ചെടിയുടെ അടിയിലേക്കു തള്ളുന്നു. {{.Helper}} നോക്കിനിൽക്കുന്നു.'
        2-3: 'ചെടിക്കടിയിൽ ഒളിപ്പിച്ചു. ശൂ! {{.Helper}} പറഞ്ഞു: “ദാ, പിന്നെയും!”'
        4-5: '{{.Child}} അവ ചെടിക്കടിയിൽ ഒളിപ്പിച്ചു. ശൂ! “ഇതു നിന്റെയാണോ?” {{.Helper}} ചിരിച്ചു: “അവയ്ക്കു നിന്നെ ഇഷ്ടമായി!”'
        6-8: '{{.Child}} അവ ചെടിക്കടിയിൽ തിരുകി. ശൂ! “ഇതു നിന്റെയാണോ?” “ദൂരെപ്പോ!” {{.Helper}} ചോദിച്ചു: “ദൂരെയും ആരെങ്കിലും താമസമില്ലേ?”'
        wordThread: 'കവറുകൾ കിരുകിരുത്തു: “{{.Item}}!”'

      - altText: 'പൂവിനരികിലെ ചവറ് {{.Child}} നോക്കുന്നു. {{.Companion}} സങ്കടപ്പെടുന്നു.'
        2-3: 'അയ്യോ, പൂവിന്മേൽ കവറുകൾ! {{.Companion}} കരഞ്ഞു.'
        4-5: 'ഇത്തവണ അവ വീണത് {{.Companion}} നട്ട പൂച്ചെടിയിൽ! {{.Child}} പതുക്കെ പറഞ്ഞു: “അതെ. ഇത് എന്റെയാ.”'
        6-8: 'ദൂരെയായിരുന്നു {{.Companion}} നട്ട പൂച്ചെടി. ചവറു കണ്ട് പൂമ്പാറ്റ പൊയ്ക്കളഞ്ഞു. {{.Child}} തലതാഴ്ത്തി: “അതെ. ഇത് എന്റെയാ.”'
        word: '“{{.Item}}” എന്നാണ് ആ പൂവിന്റെ പേര്.'
        place: 'നാളെ ഇവ {{.Item}} കാണാൻ പോയാലോ?'
        wordThread: '“{{.Item}}” പറഞ്ഞാലൊന്നും ചവറു പോവില്ല!'

      - altText: '{{.Child}} ചവറിനു പിന്നാലെ ചവറ്റുകുട്ടയുടെ നേരെ ഓടുന്നു. {{.Companion}} കൂടെയുണ്ട്.'
        2-3: '{{.Child}} കവറെല്ലാം പെറുക്കി ചവറ്റുകുട്ടയിലിട്ടു. ഠിം!'
        4-5: '“ഇതെന്റെ! ഇതും എന്റെ!” {{.Child}} ഓരോന്നും ഓടിപ്പിടിച്ചു. ചവറ്റുകുട്ടയിലിട്ട് അടച്ചു. ഠിം!'
        6-8: '“ഇതെന്റെ! ഇതും! ഇതെന്റെയല്ല, എന്നാലും പോരട്ടെ!” {{.Child}} എല്ലാം ഓടിപ്പിടിച്ചു. ചവറ്റുകുട്ടയിലിട്ട് അടച്ചു. ഠിം!'
        person: '“പിന്നിലൊന്നുകൂടി!” {{.Item}} വിളിച്ചു.'
        word: 'അടപ്പു പാടി: “{{.Item}}!”'
        place: 'ഇനി {{.Item}} വൃത്തിയാക്കണം!'
        wordThread: 'കാറ്റൂതി: “{{.Item}}!” അടപ്പനങ്ങിയില്ല.'

      - altText: 'സന്ധ്യക്ക് പൂവിലേക്കു വരുന്ന പൂമ്പാറ്റയെ {{.Child}} നോക്കിയിരിക്കുന്നു. {{.Companion}} സന്തോഷിക്കുന്നു.'
        2-3: 'ശൂ… പൂമ്പാറ്റ! “ഇതു നിന്റെയാണോ?” “അല്ല, പൂവിന്റെയാ!”'
        4-5: 'ശൂ… കാറ്റ് ഒന്നുകൂടി കൊണ്ടുവന്നു. പൂമ്പാറ്റ! “ഇതു നിന്റെയാണോ?” {{.Child}} ചിരിച്ചു: “അല്ല, പൂവിന്റെയാ!”'
        6-8: 'ശൂ… എന്തോ പാറിവരുന്നു. പിന്നെയും കവറോ? അല്ല, പൂമ്പാറ്റ! “ഇതു നിന്റെയാണോ?” {{.Child}} ചിരിച്ചു: “അല്ല, ഇവിടെയാ അതിന്റെ വീട്.”'
        wordThread: 'കാറ്റു മെല്ലെ മൂളി: “{{.Item}}…”'

  fr:
    title: '{{.Child}} et le vent trop serviable'
    wordTitle: 'Le vent a dit « {{.Item}} »'
    closingQuestion: 'Où vont nos déchets quand on les jette ? De quel endroit aimerais-tu prendre soin ?'
    settingPhrases:
      garden: 'Au jardin'
      schoolyard: 'Dans la cour'
      meadow: 'Dans le pré'
      pond: 'Près de la mare'
      beach: 'Sur la plage'
      forest: 'Dans la forêt'
      playground: 'Au square'
      mountain: 'À la montagne'
      farm: 'À la ferme'
    pages:
      - altText: '{{.Setting}}, {{.Child}} dit au revoir aux déchets de son goûter.'
        2-3: 'Miam, miam. {{.Child}} jette les papiers. « Ouste, du vent ! »'
        4-5: '{{.Setting}}, {{.Child}} finit son goûter. Et les papiers ? Hop, par terre ! « Ouste, du vent ! »'
        6-8: '{{.Setting}}, {{.Child}} finit son goûter. La poubelle ? À douze pas, trop loin ! Hop, les papiers : « Allez voir ailleurs ! »'
        person: '« Mais où ? » se demande {{.Item}}.'
        place: 'Ils s’envolent vers {{.Item}}.'
        wordThread: 'Pour dire adieu, on crie « {{.Item}} » !'

      - altText: 'Le vent rapporte les déchets à {{.Child}}. Le petit {{.Companion}} sursaute.'
        2-3: 'FIOUUU ! Les revoilà. « C’est à vouuus ? » chante le vent.'
        4-5: 'FIOUUU ! Cric, crac, les revoilà ! Le petit {{.Companion}} sursaute. « C’est à vouuus ? » chante le vent.'
        6-8: 'FIOUUU ! Le petit {{.Companion}} sursaute. Un papier se colle sur le nez {{elideWord "de" .Child}}. « C’est à vouuus ? » dit le vent, très poli.'
        word: 'Les papiers crissent « {{.Item}} ».'
        wordThread: 'Tout fier, il siffle : « {{.Item}} ! »'

      - altText: '{{.Child}} pousse les déchets vers un buisson. À côté, {{.Helper}} observe.'
        2-3: 'Sous le buisson ! FIOUUU ! « Encore eux ! » dit {{.Helper}}.'
        4-5: '{{.Child}} les cache sous un buisson. FIOUUU ! « C’est à vouuus ? » « Je crois qu’ils t’adorent », dit {{.Helper}}.'
        6-8: 'Vite, sous un buisson ! FIOUUU ! « C’est à vouuus ? » « Allez AILLEURS ! » « Et qui habite ailleurs ? » demande {{.Helper}}.'
        wordThread: 'Les papiers crissent « {{.Item}} ».'

      - altText: '{{.Child}} regarde les déchets autour d’une fleur. Le petit {{.Companion}} est triste.'
        2-3: 'Oh non ! Des papiers sur la fleur. Pauvre petit {{.Companion}} !'
        4-5: 'Cette fois, ils tombent sur la fleur préférée du petit {{.Companion}}. « Oh, dit {{.Child}}. Oui, c’est à moi. »'
        6-8: 'Ailleurs, c’est la fleur préférée du petit {{.Companion}}. Son papillon est parti. {{.Child}} a les joues en feu. « Oui. C’est à moi. »'
        word: 'La fleur gémit « {{.Item}} ».'
        place: 'Et s’ils salissaient {{.Item}} ?'
        wordThread: 'Dire « {{.Item}} » n’a rien fait disparaître.'

      - altText: '{{.Child}} et le petit {{.Companion}} poursuivent les déchets jusqu’à la poubelle.'
        2-3: 'Cours, {{.Child}} ! Attrape ! À la poubelle. BLING !'
        4-5: '{{.Child}} court après chaque papier. « À moi ! À moi ! À moi ! » Tout à la poubelle, et le couvercle : BLING !'
        6-8: '« À moi ! À moi ! Pas à moi, mais je prends ! » {{.Child}} attrape tout. À la poubelle, et le couvercle par-dessus : BLING !'
        person: '« Derrière toi ! » crie {{.Item}}.'
        word: 'Le couvercle résonne : « {{.Item}} ! »'
        place: 'Ils ne saliront pas {{.Item}} !'
        wordThread: 'Le vent siffle « {{.Item}} ». Ça tient !'

      - altText: 'Au coucher du soleil, {{.Child}} et le petit {{.Companion}} regardent un papillon revenir sur la fleur.'
        2-3: 'Fiouuu… un papillon ! « C’est à vouuus ? » « Non, à la fleur ! »'
        4-5: 'Fiouuu… Le vent apporte un papillon ! « C’est à vouuus ? » « Non, chuchote {{.Child}}. Lui, il habite ici. »'
        6-8: 'Fiouuu… Encore un papier qui vole ? Non, le papillon ! « C’est à vouuus ? » {{.Child}} sourit : « Non. Lui, il habite ici. »'
        wordThread: 'Seules les feuilles font « {{.Item}} ».'
