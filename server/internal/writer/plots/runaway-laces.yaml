id: runaway-laces
moral: perseverance
themes: [school]
companions: [rabbit]
helperCreatures: [bear, elephant]
adultHelper: true
settings: [classroom]

scenes:
  - sky: morning
    shot: wide
    person: {pose: wave, expression: happy, mood: happy}
    figures:
      - {role: child, pose: point, expression: happy}
      - {prop: shoes-untied}
      - {role: companion, mood: happy, facing: left}
  - sky: morning
    shot: close
    person: {pose: stand, expression: wonder, mood: surprised}
    figures:
      - {role: child, pose: kneel, expression: determined}
      - {prop: shoes-untied}
  - sky: morning
    shot: medium
    helper: {pose: stand, expression: smile, mood: calm}
    figures:
      - {prop: shoes-untied}
      - {role: child, pose: sit-slumped, expression: cross, facing: left}
  - sky: afternoon
    shot: medium
    figures:
      - {role: child, pose: think, expression: wonder}
      - {prop: shoes-untied}
      - {role: companion, mood: calm, facing: left}
  - sky: afternoon
    shot: close
    figures:
      - {role: child, pose: kneel, expression: laugh}
      - {prop: shoes}
      - {role: companion, mood: happy, facing: left}
  - setting: schoolyard
    sky: afternoon
    shot: wide
    figures:
      - {role: child, pose: cheer, expression: laugh}
      - {prop: shoes-untied}
      - {role: companion, mood: walking}

languages:
  en:
    title: '{{.Child}} and the Runaway Laces'
    closingQuestion: 'What are your fingers still learning to do? What could you say when it goes wrong?'
    settingPhrases:
      classroom: 'In the classroom'
    pages:
      - altText: '{{.Setting}}, {{.Child}} points at red shoes with long, loose laces. A little {{.Companion}} hops nearby.'
        2-3: 'Playtime! {{.Child}} had new shoes. With wiggly, wriggly laces!'
        4-5: '“Playtime!” cried the class {{.Companion}}. {{.Child}} had new red running shoes. With wiggly, wriggly laces.'
        6-8: '“Playtime!” cried the class {{.Companion}}. {{.Child}}’s new running shoes were ready. But their laces looked like trouble.'
        person: '“See you outside!” called {{.Item}}.'
        word: 'The shoes squeaked “{{.Item}}”.'
        place: 'Could those shoes run to {{.Item}}?'

      - altText: '{{.Child}} kneels over the shoes. The laces wriggle loose.'
        2-3: 'Loop, swoop, pull… SLIP! “Come back, laces!”'
        4-5: 'Loop, swoop, pull… SLIP! One lace went this way. One went that. “Come back here!” said {{.Child}}.'
        6-8: 'Loop, swoop, pull… SLIP! One lace dived under the table. The other played at being a noodle. “Come back here!” said {{.Child}}.'
        person: '“Catch them!” cried {{.Item}}.'
        word: 'The laces giggled, “{{.Item}}!”'
        place: 'Were they wriggling off to {{.Item}}?'

      - altText: '{{.Child}} sits frowning beside the tangled shoes, and {{.Helper}} comes over.'
        2-3: 'Loop, swoop… KNOT! “Shall I help?” asked {{.Helper}}. “Not yet!”'
        4-5: 'Loop, swoop, pull… both shoes, tied together! “Shall I help?” asked {{.Helper}}. “Not yet,” growled {{.Child}}.'
        6-8: 'Loop, swoop, pull… Now the shoes were tied to each other. “Shall I do it?” asked {{.Helper}}. {{.Child}} nearly said yes. “Not yet.”'

      - altText: '{{.Child}} looks hard at the little {{.Companion}}’s two long ears.'
        2-3: 'Twitch, twitch went the little {{.Companion}}. “Two ears! Two loops!”'
        4-5: '{{.Child}} took a big breath. Twitch, twitch went the little {{.Companion}}’s ears. “Two ears… TWO loops! Hold still!”'
        6-8: 'Outside, everyone was playing. {{.Child}}’s eyes prickled. Then twitch, twitch went the little {{.Companion}}. “Two ears… TWO loops! Do that crossing thing again!”'

      - altText: '{{.Child}} kneels, laughing, by two neatly tied shoes. The little {{.Companion}} cheers.'
        2-3: 'Ear, ear, cross… slip. Again! Ear, ear, cross… A BOW!'
        4-5: 'Ear, ear, cross… slip. Again! Ear, ear, cross, pull… A BOW! {{.Child}} did the other shoe, too.'
        6-8: 'Ear, ear, cross… slip. Again. And again. Ear, ear, cross, pull… A BOW! {{.Child}}’s second shoe took only four goes.'
        word: 'The laces sighed “{{.Item}}” and lay still.'
        place: 'That would hold all the way to {{.Item}}!'

      - altText: 'In the schoolyard, {{.Child}} cheers because the laces are loose again. The little {{.Companion}} hops away.'
        2-3: 'Run, {{.Child}}, run! SLIP! “Hooray! I can tie it!”'
        4-5: 'Out ran {{.Child}}. Boing, boing went the little {{.Companion}}. And… SLIP went a lace. “Oh, good! Another go!”'
        6-8: 'Out ran {{.Child}}, looking for more things to tie. Two long ears hurried out of reach. SLIP! went a lace. “Oh, GOOD!”'

  hi:
    title: '{{.Child}} और भगोड़े फ़ीते'
    closingQuestion: 'तुम्हारी उँगलियाँ अभी कौन-सा काम सीख रही हैं? न बने तो हम क्या करें?'
    settingPhrases:
      classroom: 'कक्षा में'
    pages:
      - altText: '{{.Setting}} खुले फ़ीतों वाले लाल जूते हैं। {{.Child}} का इशारा उन्हीं की ओर है। नन्हा {{.Companion}} पास है।'
        2-3: 'खेल की घंटी! {{.Child}} के नए जूते। फ़ीते बड़े नटखट!'
        4-5: 'कक्षा का {{.Companion}} उछला, “खेल की घंटी!” {{.Child}} के पास नए लाल जूते थे। पर उनके फ़ीते बड़े नटखट थे।'
        6-8: 'कक्षा का {{.Companion}} उछला, “खेल की घंटी!” {{.Child}} के नए लाल जूते तैयार थे। पर फ़ीतों के इरादे कुछ ठीक नहीं लग रहे थे।'
        person: '{{.Item}} ने कहा, “बाहर मिलते हैं!”'
        word: 'जूते चूँ-चूँ करके बोले, “{{.Item}}!”'
        place: 'इन्हें पहनकर {{.Item}} देखने जाना था!'

      - altText: '{{.Child}} जूतों के पास घुटनों के बल {{selectForm .Child "बैठी है" "बैठा है" "है"}}। फ़ीते खुले पड़े हैं।'
        2-3: 'मोड़ो, घुमाओ, खींचो… सर्र! “अरे फ़ीतो, रुको!”'
        4-5: 'मोड़ो, घुमाओ, खींचो… सर्र! एक फ़ीता इधर भागा, दूसरा उधर। {{.Child}} ने डाँटा, “वापस आओ!”'
        6-8: 'मोड़ो, घुमाओ, खींचो… सर्र! एक फ़ीता मेज़ के नीचे घुसा, दूसरा जलेबी बन गया। {{.Child}} ने डाँटा, “चलो, वापस आओ!”'
        person: '{{.Item}} ने पुकारा, “पकड़ो, पकड़ो!”'
        word: 'फ़ीतों ने चिढ़ाया, “{{.Item}}!”'
        place: 'फ़ीते तो चले {{.Item}} देखने!'

      - altText: 'उलझे जूतों के पास {{.Child}} ने मुँह फुला रखा है। {{.Helper}} ने मदद के लिए पूछा है।'
        2-3: 'उफ़, गाँठ! {{.Helper}} ने पूछा, “मदद करूँ?” “नहीं, मैं खुद!”'
        4-5: 'मोड़ो, घुमाओ, खींचो… दोनों जूते आपस में बँध गए! {{.Helper}} ने पूछा, “मदद करूँ?” {{.Child}} ने कहा, “अभी नहीं!”'
        6-8: 'मोड़ो, घुमाओ, खींचो… लो, जूते आपस में ही बँध गए! {{.Helper}} ने पूछा, “मैं बाँध दूँ?” {{.Child}} के मुँह तक हाँ आई, पर निकला, “अभी नहीं।”'

      - altText: '{{.Child}} की नज़र नन्हे {{.Companion.Oblique}} के दो लंबे कानों पर है।'
        2-3: 'नन्हे {{.Companion.Oblique}} ने कान हिलाए। “दो कान! दो छल्ले!”'
        4-5: '{{.Child}} ने लंबी साँस ली। तभी नन्हे {{.Companion.Oblique}} के कान फड़के। “दो कान… यानी दो छल्ले! हिलना मत!”'
        6-8: 'बाहर सब खेल रहे थे। {{.Child}} की आँखें भर आईं। तभी नन्हे {{.Companion.Oblique}} ने कान पर कान चढ़ाया। “दो कान… दो छल्ले! ज़रा फिर से करना!”'

      - altText: 'दोनों जूतों के फ़ीते बँध गए हैं। {{.Child}} और नन्हा {{.Companion}} खुश हैं।'
        2-3: 'कान पर कान… सर्र। फिर से! कान पर कान… बँध गया!'
        4-5: 'कान पर कान… सर्र। फिर से! कान पर कान, अंदर डालो, खींचो… बँध गया! {{.Child}} ने दूसरा भी बाँध लिया।'
        6-8: 'कान पर कान… सर्र। फिर से। फिर से! अंदर डालो, खींचो… बँध गया! दूसरा जूता तो {{.Child}} ने चार ही बार में बाँध लिया।'
        word: 'फ़ीते हारकर बोले, “{{.Item}}!”'
        place: 'अब चाहे दौड़कर {{.Item}} देख आओ!'

      - altText: 'स्कूल के मैदान में फ़ीते फिर खुले देखकर {{.Child}} ने खुशी से हाथ उठाए हैं। नन्हा {{.Companion}} फुदक रहा है।'
        2-3: 'दौड़ो, {{.Child}}! फ़ीता खुला? “कोई बात नहीं, मुझे आता है!”'
        4-5: '{{.Child}} ने मैदान में दौड़ लगाई। नन्हा {{.Companion}} भी फुदका। तभी फ़ीता… सर्र! “वाह! फिर से बाँधने का मौका!”'
        6-8: 'अब {{.Child}} को बाँधने के लिए कुछ और चाहिए था। नन्हा {{.Companion}} अपने कान बचाकर भागा! तभी फ़ीता… सर्र! “वाह, मज़ा आ गया!”'

  ml:
    title: '{{.Child}} കെട്ടിയ കുസൃതി ലേസ്'
    closingQuestion: 'ഇപ്പോൾ തനിയെ ചെയ്യാൻ പഠിക്കുന്ന കാര്യം ഏതാണ്? ശരിയാകാതെ വന്നാൽ നമ്മൾ എന്തു ചെയ്യും?'
    settingPhrases:
      classroom: 'ക്ലാസ്മുറിയിൽ'
    pages:
      - altText: '{{.Setting}} ലേസഴിഞ്ഞ ചുവന്ന ഷൂസ് {{.Child}} ചൂണ്ടിക്കാണിക്കുന്നു. {{.Companion}} അടുത്തുണ്ട്.'
        2-3: 'കളിക്കാൻ നേരമായി! {{.Child}} പുത്തൻ ഷൂസെടുത്തു. പുളയുന്ന ലേസ്!'
        4-5: '“കളിക്കാൻ നേരമായി!” ക്ലാസിലെ {{.Companion}} ചാടി. {{.Child}} പുത്തൻ ഷൂസെടുത്തു. അതിന്റെ ലേസോ, മഹാകുസൃതി!'
        6-8: '“കളിക്കാൻ നേരമായി!” ക്ലാസിലെ {{.Companion}} ചാടി. {{.Child}} പുത്തൻ ഷൂസെടുത്തു. പക്ഷേ ലേസിന്റെ കിടപ്പു കണ്ടിട്ട് അത്ര പന്തിയല്ല!'
        person: '“മുറ്റത്തു കാണാം!” {{.Item}} പറഞ്ഞു.'
        word: '“{{.Item}}” എന്നാണ് ഷൂസിന്റെ പേര്.'
        place: 'ഇതിട്ടാൽ {{.Item}} വരെ ഓടാം!'

      - altText: '{{.Child}} ഷൂസിനരികിൽ മുട്ടുകുത്തിയിരിക്കുന്നു. ലേസ് അഴിഞ്ഞുകിടക്കുന്നു.'
        2-3: 'വളച്ചു, ചുറ്റി, വലിച്ചു… ശൂ! “നിൽക്ക്, ലേസേ!”'
        4-5: 'വളച്ചു, ചുറ്റി, വലിച്ചു… ശൂ! ഒരറ്റം അങ്ങോട്ട്, മറ്റേത് ഇങ്ങോട്ട്. “അവിടെ നിൽക്ക്!” {{.Child}} പറഞ്ഞു.'
        6-8: 'വളച്ചു, ചുറ്റി, വലിച്ചു… ശൂ! ഒരറ്റം ബെഞ്ചിനടിയിൽ ഒളിച്ചു. മറ്റേത് ഇടിയപ്പംപോലെ ചുരുണ്ടു. “ഇങ്ങു വാ!” {{.Child}} വിളിച്ചു.'
        person: '“പിടിച്ചോ!” {{.Item}} വിളിച്ചുപറഞ്ഞു.'
        word: 'ലേസ് കളിയാക്കി: “{{.Item}}!”'
        place: 'ലേസ് {{.Item}} കാണാൻ പുറപ്പെട്ടോ?'

      - altText: 'കുരുങ്ങിയ ഷൂസിനരികിൽ {{.Child}} മുഖം വീർപ്പിച്ചിരിക്കുന്നു. {{.Helper}} അടുത്തുണ്ട്.'
        2-3: 'അയ്യോ, കടുംകെട്ട്! {{.Helper}} ചോദിച്ചു: “സഹായിക്കണോ?” “വേണ്ട, ഞാൻതന്നെ!”'
        4-5: 'വളച്ചു, ചുറ്റി, വലിച്ചു… രണ്ടു ഷൂസും ഒറ്റക്കെട്ടായി! {{.Helper}} ചോദിച്ചു: “സഹായിക്കണോ?” {{.Child}} പറഞ്ഞു: “ഇപ്പോൾ വേണ്ട.”'
        6-8: 'വളച്ചു, ചുറ്റി, വലിച്ചു… രണ്ടു ഷൂസും ഒറ്റക്കെട്ട്! {{.Helper}} ചോദിച്ചു: “ഞാൻ കെട്ടിത്തരട്ടേ?” {{.Child}} ഒന്നാലോചിച്ചു. “വേണ്ട, ഞാൻതന്നെ നോക്കട്ടെ.”'

      - altText: '{{.Companion}} നീണ്ട ചെവികൾ ഉയർത്തിയിരിക്കുന്നു. {{.Child}} അതു സൂക്ഷിച്ചുനോക്കുന്നു.'
        2-3: '{{.Companion}} ചെവിയാട്ടി. “രണ്ടു ചെവി! രണ്ടു വളയം!”'
        4-5: '{{.Child}} നീട്ടി ശ്വാസമെടുത്തു. അപ്പോൾ {{.Companion}} ചെവിയാട്ടി. “രണ്ടു ചെവി… രണ്ടു വളയം! അനങ്ങല്ലേ!”'
        6-8: 'പുറത്തു കളി തുടങ്ങി. {{.Child}} കരച്ചിലടക്കി. അപ്പോഴാണ് {{.Companion}} ചെവികൾ പിണച്ചത്. “രണ്ടു ചെവി… രണ്ടു വളയം! ഒന്നുകൂടി കാണിച്ചേ!”'

      - altText: 'ഭംഗിയായി കെട്ടിയ ഷൂസിനരികിൽ {{.Child}} ചിരിക്കുന്നു. {{.Companion}} തുള്ളിച്ചാടുന്നു.'
        2-3: 'ചെവി, ചെവി, പിണച്ചു… ശൂ! ഒന്നുകൂടി… കെട്ടി!'
        4-5: 'ചെവി, ചെവി, പിണച്ചു… ശൂ! ഒന്നുകൂടി. പിണച്ചു, വലിച്ചു… കെട്ടി! {{.Child}} മറ്റേ ഷൂസും കെട്ടി.'
        6-8: 'ചെവി, ചെവി, പിണച്ചു… ശൂ! പിന്നെയും, പിന്നെയും. ഒടുവിൽ… കെട്ടി! മറ്റേ ഷൂസ് {{.Child}} നാലാം വട്ടംതന്നെ കെട്ടി!'
        word: 'ലേസ് സുല്ലിട്ടു: “{{.Item}}!”'
        place: 'ഇനി {{.Item}} വരെ ഓടിയാലും അഴിയില്ല!'

      - altText: 'സ്കൂൾമുറ്റത്ത് ലേസ് വീണ്ടും അഴിഞ്ഞതു കണ്ട് {{.Child}} തുള്ളിച്ചാടുന്നു. {{.Companion}} ചാടിപ്പോകുന്നു.'
        2-3: '{{.Child}} ഓടിക്കളിച്ചു. ലേസ് അഴിഞ്ഞോ? “സാരമില്ല, എനിക്കു കെട്ടാനറിയാം!”'
        4-5: '{{.Child}} മുറ്റത്തേക്കോടി. {{.Companion}} കൂടെച്ചാടി. അപ്പോൾ ലേസ്… ശൂ! “ഹായ്, ഒന്നുകൂടി കെട്ടാമല്ലോ!”'
        6-8: 'ഇനിയെന്തു കെട്ടും? {{.Child}} ചുറ്റും നോക്കി. {{.Companion}} ചെവിയുംകൊണ്ട് ഒറ്റയോട്ടം! അപ്പോൾ ലേസ്… ശൂ! “ഹായ്, നന്നായി!”'

  fr:
    title: '{{.Child}} et les lacets filous'
    closingQuestion: 'Qu’est-ce que tes doigts apprennent en ce moment ? Que peux-tu te dire quand ça rate ?'
    settingPhrases:
      classroom: 'Dans la classe'
    pages:
      - altText: '{{.Setting}}, {{.Child}} montre des baskets rouges aux lacets défaits. Un petit {{.Companion}} sautille.'
        2-3: 'C’est la récré ! {{.Child}} a des lacets qui gigotent.'
        4-5: '« Récré ! » crie le {{.Companion}} de la classe. {{.Child}} a des baskets neuves. Avec des lacets qui gigotent.'
        6-8: '« Récré ! » crie le {{.Companion}} de la classe. Les baskets neuves {{elideWord "de" .Child}} sont prêtes. Leurs lacets, eux, mijotent quelque chose.'
        person: '« Viens vite ! » dit {{.Item}}.'
        word: 'Les semelles couinent « {{.Item}} ».'
        place: 'On pourra courir vers {{.Item}} !'

      - altText: '{{.Child}} est à genoux devant ses baskets. Les lacets se défont.'
        2-3: 'Je boucle, je tourne… ZIP ! « Revenez, les lacets ! »'
        4-5: 'Je boucle, je tourne, je serre… ZIP ! Un lacet par-ci, un lacet par-là. « Revenez ici ! » dit {{.Child}}.'
        6-8: 'Je boucle, je tourne, je serre… ZIP ! Un lacet plonge sous la table. L’autre joue au spaghetti. « Revenez ! » dit {{.Child}}.'
        person: '« Rattrape-les ! » crie {{.Item}}.'
        word: 'Les lacets ricanent : « {{.Item}} ! »'
        place: 'Ils se sauvent vers {{.Item}} !'

      - altText: '{{.Child}} boude près des baskets emmêlées. À côté, {{.Helper}} propose son aide.'
        2-3: 'Zut, un nœud ! « Je t’aide ? » dit {{.Helper}}. « Non, c’est moi qui fais ! »'
        4-5: 'Je boucle, je tourne, je serre… les deux baskets ensemble ! « Je t’aide ? » demande {{.Helper}}. « Pas encore », grogne {{.Child}}.'
        6-8: 'Je boucle, je tourne, je serre… Voilà les baskets attachées ensemble. « Je le fais ? » propose {{.Helper}}. {{.Child}} va dire oui… « Pas encore. »'

      - altText: '{{.Child}} observe les deux longues oreilles du petit {{.Companion}}.'
        2-3: 'Le petit {{.Companion}} remue les oreilles. « Deux oreilles ! Deux boucles ! »'
        4-5: '{{.Child}} respire un grand coup. Le petit {{.Companion}} remue les oreilles. « Deux oreilles… DEUX boucles ! Ne bouge plus ! »'
        6-8: 'Dehors, on joue déjà. {{.Child}} a les yeux qui piquent. Alors le petit {{.Companion}} croise les oreilles. « Deux oreilles… DEUX boucles ! Refais-le ! »'

      - altText: '{{.Child}} rit devant deux baskets bien lacées. Le petit {{.Companion}} saute de joie.'
        2-3: 'Oreille, oreille… zip. Encore ! Oreille, oreille… ÇA TIENT !'
        4-5: 'Oreille, oreille, je croise… zip. Encore ! Je croise, je serre… ÇA TIENT ! Et {{.Child}} attache l’autre basket.'
        6-8: 'Oreille, oreille, je croise… zip. Encore. Et encore. ÇA TIENT ! Pour l’autre basket, quatre essais suffisent à {{.Child}}.'
        word: 'Les lacets soupirent « {{.Item}} ».'
        place: 'De quoi filer vers {{.Item}} !'

      - altText: 'Dans la cour, {{.Child}} saute de joie devant ses lacets encore défaits. Le petit {{.Companion}} détale.'
        2-3: 'Cours, {{.Child}} ! ZIP, un lacet ! « Pas grave, je sais faire ! »'
        4-5: '{{.Child}} file dans la cour. Le petit {{.Companion}} bondit. Et un lacet fait… ZIP ! « Chouette, je recommence ! »'
        6-8: 'Dehors, {{.Child}} cherche autre chose à nouer. Le petit {{.Companion}} se sauve avec ses oreilles ! ZIP, fait un lacet. « Ah, CHOUETTE ! »'
