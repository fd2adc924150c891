id: too-fast-tricycle
moral: apology
themes: [animals, school, family, trains, dragons, familiar_words]
companions: [dragon, engine, puppy, kitten, elephant, rabbit, monkey, dinosaur, robot, bear, lion, calf, duckling]
helperCreatures: [bear, lion]
settings: [garden, schoolyard, playground, meadow, beach, forest, pond, farm]

scenes:
  - sky: morning
    shot: wide
    figures:
      - {role: child, pose: run, expression: laugh}
      - {prop: tricycle}
      - {prop: sandcastle}
      - {role: companion, mood: happy, facing: left}
  - sky: morning
    shot: medium
    figures:
      - {prop: sandcastle-fallen}
      - {role: companion, mood: surprised}
      - {role: child, pose: ride, expression: happy, heldProp: tricycle}
  - sky: overcast
    shot: medium
    helper: {pose: stand, expression: thoughtful, mood: calm}
    figures:
      - {prop: tricycle}
      - {role: child, pose: stand, expression: cross}
  - sky: afternoon
    shot: close
    figures:
      - {role: child, pose: shy, expression: sad}
      - {prop: sandcastle-fallen}
      - {role: companion, mood: sad, facing: left}
  - sky: afternoon
    shot: wide
    person: {pose: walk, expression: smile, mood: walking}
    figures:
      - {role: child, pose: ride, expression: determined, heldProp: tricycle}
      - {prop: bucket}
      - {role: companion, mood: walking, facing: left}
  - sky: sunset
    shot: medium
    person: {pose: wave, expression: happy, mood: happy}
    figures:
      - {role: companion, mood: happy}
      - {prop: sandcastle}
      - {role: child, pose: kneel, expression: happy, facing: left}

languages:
  en:
    title: '{{.Child}} and the Too-Fast Sorry'
    wordTitle: 'Tring, Tring, “{{.Item}}”!'
    closingQuestion: 'How can you tell when someone really means their sorry? What helps afterwards?'
    settingPhrases:
      garden: 'In the garden'
      schoolyard: 'In the schoolyard'
      playground: 'At the playground'
      meadow: 'By a heap of sand'
      beach: 'On the beach'
      forest: 'In the forest'
      pond: 'By the pond'
      farm: 'On the farm'
    pages:
      - altText: '{{.Setting}}, {{.Child}} races up with a red tricycle. A little {{.Companion}} has built a sandcastle.'
        2-3: 'Tring, tring! Here comes {{.Child}}’s tricycle! Mind the sandcastle!'
        4-5: 'The little {{.Companion}} had built a sandcastle. {{.Child}} had a very fast tricycle. “Tring, tring! Coming through!”'
        6-8: '{{.Setting}}, the little {{.Companion}} had built a sandcastle. Along came {{.Child}}’s tricycle. “Tring, tring! Make way!”'
        word: 'The go-faster word was “{{.Item}}”.'
        place: 'It was a race to {{.Item}}!'
        wordThread: 'The go-faster word was “{{.Item}}”.'

      - altText: '{{.Child}} hurries away with the tricycle. The little {{.Companion}} stares at the flattened castle.'
        2-3: 'FLUMP went the castle. “Sorreee!” Off zoomed {{.Child}}.'
        4-5: 'FLUMP! Down came the castle. “Sorreee!” called {{.Child}}, and zoomed right on. The little {{.Companion}} stared.'
        6-8: 'FLUMP! Straight through the front door and out at the back. “Sorreee!” called {{.Child}}, who did not even slow down.'
        word: 'Down fell the flag that said “{{.Item}}”.'
        place: 'It was still a long way to {{.Item}}.'
        wordThread: 'That was the end of Castle “{{.Item}}”.'

      - altText: '{{.Child}} stands frowning by the tricycle and listens to {{.Helper}}.'
        2-3: '“Sorry-sorry-sorry!” Zoom! “Too fast to hear,” said {{.Helper}}.'
        4-5: '{{.Child}} zoomed past again. “Sorry-sorry-sorry!” It didn’t work. “That sorry went by too fast,” said {{.Helper}}.'
        6-8: 'Round again. “Sorry-sorry-sorry!” Still no smile. “I SAID it!” “Yes,” said {{.Helper}}, “but it went by too fast to catch.”'
        wordThread: 'Even a jolly “{{.Item}}” got no smile.'

      - altText: '{{.Child}} stands quietly by the fallen castle and the sad little {{.Companion}}.'
        2-3: '{{.Child}} stopped. “I broke your castle. I’m sorry.”'
        4-5: 'Squeeeak. {{.Child}} parked the tricycle and walked back. “I broke your castle. I’m sorry. Can I help?”'
        6-8: '{{.Child}} walked back. There lay one tiny, careful window. Oh. “I broke your castle, and I’m sorry. What do you need?”'
        wordThread: 'No “{{.Item}}” now. It was time to go slowly.'

      - altText: '{{.Child}} brings a bucket of sand with the tricycle. The little {{.Companion}} comes to meet it.'
        2-3: '{{.Child}} fetched more sand. Pat, pat. A new castle!'
        4-5: '“Sand,” sniffed the little {{.Companion}}. “Lots.” So {{.Child}} fetched it by tricycle. Trundle, trundle. Pat, pat, pat.'
        6-8: '“Sand,” sniffed the little {{.Companion}}. “I’m still a bit cross.” {{.Child}} fetched eleven bucketfuls. At number nine came a small smile.'
        person: '“Wide load!” called {{.Item}}.'
        word: 'The new flag said “{{.Item}}”.'
        place: 'The new tower faced {{.Item}}.'
        wordThread: 'Up rose Castle “{{.Item}}” again.'

      - altText: 'At sunset, {{.Child}} kneels by the new sandcastle with the happy little {{.Companion}}.'
        2-3: '“Tring, tring! May I come in?” “Yes, {{.Child}}!”'
        4-5: 'The new castle had a doorbell. “Tring, tring! May I come in?” “Yes, {{.Child}}. But NOT the tricycle!”'
        6-8: '{{.Child}} gave the castle the tricycle’s bell. “Tring, tring! May I come in?” “Yes,” said the little {{.Companion}}. “But no wheels!”'
        person: 'Next to ring was {{.Item}}.'
        wordThread: 'And now “{{.Item}}” made them both laugh.'

  hi:
    title: '{{.Child}} की सरपट सॉरी'
    wordTitle: 'ट्रिन-ट्रिन, “{{.Item}}”!'
    closingQuestion: 'कैसे पता चलता है कि किसी ने दिल से माफ़ी माँगी है? उसके बाद क्या करना अच्छा लगता है?'
    settingPhrases:
      garden: 'आँगन में'
      schoolyard: 'स्कूल के मैदान में'
      playground: 'पार्क में'
      meadow: 'मैदान में'
      beach: 'समुद्र किनारे'
      forest: 'जंगल में'
      pond: 'तालाब किनारे'
      farm: 'खेत में'
    pages:
      - altText: '{{.Setting}} {{.Child}} की लाल तिपहिया साइकिल है। नन्हे {{.Companion.Oblique}} ने रेत का महल बनाया है।'
        2-3: 'ट्रिन-ट्रिन! {{.Child}} की साइकिल आई! आगे रेत का महल!'
        4-5: 'नन्हे {{.Companion.Oblique}} ने रेत का महल बनाया। उधर से आई {{.Child}} की साइकिल। “ट्रिन-ट्रिन! हटो, बचो!”'
        6-8: '{{.Setting}} नन्हे {{.Companion.Oblique}} ने बड़ी मेहनत से रेत का एक महल बनाया। तभी आई {{.Child}} की सरपट साइकिल। “ट्रिन-ट्रिन! हटो, बचो!”'
        word: '“{{.Item}}!” यानी और तेज़!'
        place: 'सवारी चली {{.Item}} देखने!'
        wordThread: '“{{.Item}}!” यानी और तेज़!'

      - altText: '{{.Child}} की साइकिल आगे निकल गई है। महल ढह गया है और नन्हा {{.Companion}} हक्का-बक्का है।'
        2-3: 'धड़ाम! महल गिरा। “सॉरीऽऽ!” और साइकिल फुर्र!'
        4-5: 'धड़ाम! महल ढेर हो गया। {{.Child}} ने कहा, “सॉरीऽऽ!” और साइकिल फुर्र! नन्हा {{.Companion}} देखता रह गया।'
        6-8: 'धड़ाम! साइकिल महल के अगले दरवाज़े से घुसी और पिछले से निकली। {{.Child}} ने बिना रुके कहा, “सॉरीऽऽ!” और यह जा, वह जा!'
        word: '“{{.Item}}” लिखा झंडा भी गिर गया।'
        place: '{{.Item}} देखने की जल्दी जो थी!'
        wordThread: '“{{.Item}}” महल तो गया!'

      - altText: 'साइकिल के पास {{.Child}} ने मुँह फुला रखा है। {{.Helper}} ने कुछ समझाया है।'
        2-3: '“सॉरी-सॉरी!” फुर्र! {{.Helper}} ने कहा, “सुनाई ही नहीं दिया!”'
        4-5: '{{.Child}} ने फिर चक्कर लगाया, “सॉरी-सॉरी-सॉरी!” बात नहीं बनी। {{.Helper}} ने कहा, “यह सॉरी तो बहुत तेज़ भागी!”'
        6-8: 'एक और चक्कर। “सॉरी-सॉरी!” बात नहीं बनी। “कह तो दिया!” {{.Helper}} ने कहा, “हाँ, पर इतनी तेज़ सॉरी कोई पकड़े कैसे?”'
        wordThread: '“{{.Item}}” सुनकर भी कोई न हँसा।'

      - altText: 'टूटे महल के पास {{.Child}} का सिर झुका है। नन्हा {{.Companion}} उदास है।'
        2-3: '{{.Child}} ने साइकिल रोकी। “महल मुझसे टूटा। माफ़ कर दो।”'
        4-5: 'चींऽऽ! {{.Child}} ने साइकिल रोकी और पास आकर कहा, “तुम्हारा महल मुझसे टूटा। माफ़ कर दो। मैं मदद करूँ?”'
        6-8: '{{.Child}} ने पास जाकर देखा। रेत में एक नन्ही-सी खिड़की पड़ी थी। इतनी मेहनत! “महल मैंने तोड़ा। माफ़ कर दो। बोलो, क्या लाऊँ?”'
        wordThread: 'अब “{{.Item}}” नहीं। अब धीरे-धीरे।'

      - altText: '{{.Child}} की साइकिल के साथ रेत की बाल्टी आई है। नन्हा {{.Companion}} पास आ रहा है।'
        2-3: '{{.Child}} ने रेत लाकर दी। थप, थप, थप! नया महल!'
        4-5: 'नन्हा {{.Companion}} सुबका, “रेत चाहिए। ढेर सारी।” {{.Child}} ने साइकिल पर रेत ढोई। चूँ-चूँ, थप-थप!'
        6-8: 'नन्हा {{.Companion}} बोला, “रेत। और मैं अब भी थोड़ा नाराज़ हूँ।” {{.Child}} ने ग्यारह बाल्टियाँ ढोईं। नौवीं पर वह मुस्कुरा दिया।'
        person: '{{.Item}} ने पुकारा, “रेतगाड़ी आई!”'
        word: 'नए झंडे पर लिखा: “{{.Item}}”।'
        place: 'मीनार पर चढ़ो, {{.Item}} देख लो!'
        wordThread: '“{{.Item}}” महल फिर खड़ा होने लगा।'

      - altText: 'शाम को {{.Child}} नए महल के पास {{selectForm .Child "बैठी है" "बैठा है" "है"}}। नन्हा {{.Companion}} खुश है।'
        2-3: '“ट्रिन-ट्रिन! मैं अंदर आऊँ?” “आओ, {{.Child}}!”'
        4-5: 'नए महल में घंटी भी लगी। “ट्रिन-ट्रिन! मैं अंदर आऊँ?” “आओ, {{.Child}}! पर साइकिल बाहर!”'
        6-8: '{{.Child}} ने साइकिल की घंटी महल को दे दी। “ट्रिन-ट्रिन! मैं अंदर आऊँ?” नन्हा {{.Companion}} खिलखिलाया, “ज़रूर! पर साइकिल बाहर!”'
        person: 'अगली घंटी {{.Item}} ने बजाई।'
        wordThread: '“{{.Item}}!” इस बार दोनों हँस पड़े।'

  ml:
    title: '{{.Child}} പറഞ്ഞ പറപറക്കും സോറി'
    wordTitle: 'ണിം, ണിം, “{{.Item}}”!'
    closingQuestion: 'ഒരാൾ ഉള്ളിൽത്തട്ടിയാണ് ക്ഷമ ചോദിച്ചതെന്ന് എങ്ങനെ അറിയാം? അതുകഴിഞ്ഞ് എന്തു ചെയ്യാം?'
    settingPhrases:
      garden: 'വീട്ടുമുറ്റത്ത്'
      schoolyard: 'സ്കൂൾമുറ്റത്ത്'
      playground: 'കളിസ്ഥലത്ത്'
      meadow: 'മൈതാനത്ത്'
      beach: 'കടപ്പുറത്ത്'
      forest: 'കാട്ടിൽ'
      pond: 'കുളക്കരയിൽ'
      farm: 'കൃഷിയിടത്തിൽ'
    pages:
      - altText: '{{.Setting}} മുച്ചക്രസൈക്കിളുമായി {{.Child}} പാഞ്ഞുവരുന്നു. {{.Companion}} മണൽക്കോട്ട ഉണ്ടാക്കിയിരിക്കുന്നു.'
        2-3: 'ണിം, ണിം! {{.Child}} വരുന്നേ! മുന്നിലൊരു മണൽക്കോട്ട!'
        4-5: '{{.Companion}} ഒരു മണൽക്കോട്ട കെട്ടി. അതാ, {{.Child}} സൈക്കിളിൽ പാഞ്ഞുവരുന്നു! “ണിം, ണിം! മാറിക്കോ!”'
        6-8: '{{.Setting}} {{.Companion}} പണിപ്പെട്ടൊരു മണൽക്കോട്ട കെട്ടി. അതാ, {{.Child}} സൈക്കിളിൽ പാഞ്ഞുവരുന്നു! “ണിം, ണിം! മാറിക്കോ!”'
        word: 'വേഗം കൂട്ടാൻ ഒരു “{{.Item}}”!'
        place: '{{.Item}} വരെയാണ് പാച്ചിൽ!'
        wordThread: 'വേഗം കൂട്ടാൻ ഒരു “{{.Item}}”!'

      - altText: '{{.Child}} സൈക്കിളുമായി പാഞ്ഞുപോകുന്നു. വീണ കോട്ടയ്ക്കരികിൽ {{.Companion}} അമ്പരന്നുനിൽക്കുന്നു.'
        2-3: 'ധിം! കോട്ട വീണു. “സോറീ!” {{.Child}} പാഞ്ഞുപോയി.'
        4-5: 'ധിം! കോട്ട പൊളിഞ്ഞു. “സോറീ!” {{.Child}} നിർത്താതെ പാഞ്ഞു. {{.Companion}} മിഴിച്ചുനിന്നു.'
        6-8: 'ധിം! സൈക്കിൾ കോട്ടയുടെ മുന്നിലൂടെ കയറി പിന്നിലൂടെ ഇറങ്ങി! “സോറീ!” {{.Child}} തിരിഞ്ഞുപോലും നോക്കാതെ പാഞ്ഞു.'
        word: '“{{.Item}}” എന്നെഴുതിയ കൊടിയും വീണു.'
        place: '{{.Item}} കാണാനുള്ള തിരക്കല്ലേ!'
        wordThread: '“{{.Item}}” കോട്ട തവിടുപൊടി!'

      - altText: 'സൈക്കിളിനരികിൽ {{.Child}} മുഖം വീർപ്പിച്ചു നിൽക്കുന്നു. {{.Helper}} സംസാരിക്കുന്നു.'
        2-3: '“സോറി, സോറി!” ശൂം! {{.Helper}} പറഞ്ഞു: “കേട്ടതേയില്ല!”'
        4-5: '{{.Child}} പിന്നെയും പാഞ്ഞു: “സോറി, സോറി, സോറി!” ഫലമില്ല. {{.Helper}} പറഞ്ഞു: “ഈ സോറിക്ക് എന്തൊരു വേഗം!”'
        6-8: 'ഒരു വട്ടംകൂടി. “സോറി, സോറി!” ഫലമില്ല. “ഞാൻ പറഞ്ഞല്ലോ!” {{.Helper}} ചോദിച്ചു: “ഇങ്ങനെ പായുന്ന സോറി എങ്ങനെ പിടിക്കും?”'
        wordThread: '“{{.Item}}” കേട്ടിട്ടും ആരും ചിരിച്ചില്ല.'

      - altText: 'വീണ കോട്ടയ്ക്കരികിൽ {{.Child}} തലതാഴ്ത്തി നിൽക്കുന്നു. {{.Companion}} സങ്കടപ്പെടുന്നു.'
        2-3: '{{.Child}} സൈക്കിൾ നിർത്തി. “ഞാനാ പൊളിച്ചത്. ക്ഷമിക്കണേ.”'
        4-5: '{{.Child}} സൈക്കിൾ നിർത്തി, നടന്നുചെന്നു. “നിന്റെ കോട്ട ഞാനാ പൊളിച്ചത്. ക്ഷമിക്കണേ. സഹായിക്കട്ടേ?”'
        6-8: '{{.Child}} നടന്നുചെന്നു. മണലിൽ ഒരു കുഞ്ഞുജനാല! എത്ര പണിപ്പെട്ടതാണ്! “ഞാനാ പൊളിച്ചത്. ക്ഷമിക്കണേ. ഇനി എന്താ വേണ്ടത്?”'
        wordThread: 'ഇനി “{{.Item}}” വേണ്ട. മെല്ലെ മതി.'

      - altText: '{{.Child}} സൈക്കിളിൽ ഒരു ബക്കറ്റ് മണൽ എത്തിക്കുന്നു. {{.Companion}} അടുത്തേക്കു വരുന്നു.'
        2-3: '{{.Child}} മണൽ കൊണ്ടുവന്നു. തട്ടിപ്പൊത്തി. പുതിയ കോട്ട!'
        4-5: '{{.Companion}} പറഞ്ഞു: “മണൽ വേണം. കുറേ.” {{.Child}} സൈക്കിളിൽ മണലെത്തിച്ചു. തട്ടിപ്പൊത്തി, തട്ടിപ്പൊത്തി!'
        6-8: '“മണൽ. പിണക്കം മാറിയിട്ടില്ല, കേട്ടോ,” {{.Companion}} പറഞ്ഞു. {{.Child}} പത്തു ബക്കറ്റ് എത്തിച്ചു. ഒമ്പതാമത്തേതിൽ ഒരു ചിരി!'
        person: '“മണൽവണ്ടി വന്നേ!” {{.Item}} വിളിച്ചു.'
        word: 'പുതിയ കൊടിയിലെഴുതി: “{{.Item}}”.'
        place: 'ഗോപുരത്തിൽ നിന്നാൽ {{.Item}} കാണാം!'
        wordThread: '“{{.Item}}” കോട്ട വീണ്ടും ഉയർന്നു.'

      - altText: 'സന്ധ്യക്ക് പുതിയ കോട്ടയ്ക്കരികിൽ {{.Child}} മുട്ടുകുത്തിയിരിക്കുന്നു. {{.Companion}} ചിരിക്കുന്നു.'
        2-3: '“ണിം, ണിം! ഞാൻ വന്നോട്ടേ?” “വാ, {{.Child}}!”'
        4-5: 'പുതിയ കോട്ടയ്ക്ക് ഒരു മണിയും വെച്ചു. “ണിം, ണിം! ഞാൻ വന്നോട്ടേ?” “വാ, {{.Child}}! പക്ഷേ സൈക്കിൾ വേണ്ട!”'
        6-8: '{{.Child}} സൈക്കിളിന്റെ മണി കോട്ടയ്ക്കു കൊടുത്തു. “ണിം, ണിം! ഞാൻ വന്നോട്ടേ?” {{.Companion}} ചിരിച്ചു: “വാ! സൈക്കിൾ വേണ്ട!”'
        person: 'പിന്നാലെ {{.Item}} വന്നു മണിയടിച്ചു.'
        wordThread: '“{{.Item}}!” ഇത്തവണ രണ്ടാളും ചിരിച്ചു.'

  fr:
    title: '{{.Child}} et le pardon trop pressé'
    wordTitle: 'Dring, dring, « {{.Item}} » !'
    closingQuestion: 'À quoi voit-on qu’un pardon vient du cœur ? Et après, qu’est-ce qui fait du bien ?'
    settingPhrases:
      garden: 'Au jardin'
      schoolyard: 'Dans la cour'
      playground: 'Au square'
      meadow: 'Au bout du pré'
      beach: 'Sur la plage'
      forest: 'Dans la forêt'
      pond: 'Près de la mare'
      farm: 'À la ferme'
    pages:
      - altText: '{{.Setting}}, {{.Child}} déboule avec un tricycle rouge. Un petit {{.Companion}} a bâti un château de sable.'
        2-3: 'Dring, dring ! Le tricycle {{elideWord "de" .Child}} ! Gare au château !'
        4-5: 'Le petit {{.Companion}} a un château de sable. {{.Child}} a un tricycle très rapide. « Dring, dring ! Laissez passer ! »'
        6-8: '{{.Setting}}, le petit {{.Companion}} fignole son château. Voilà le tricycle {{elideWord "de" .Child}} ! « Dring, dring ! Place ! »'
        word: 'Pour accélérer, on crie « {{.Item}} » !'
        place: 'Ça fonce vers {{.Item}} !'
        wordThread: 'Pour accélérer, on crie « {{.Item}} » !'

      - altText: '{{.Child}} file avec son tricycle. Le petit {{.Companion}} reste bouche bée près du château écroulé.'
        2-3: 'PATATRAS, le château ! « Pardooon ! » Et {{.Child}} file.'
        4-5: 'PATATRAS ! Plus de château. « Pardooon ! » crie {{.Child}}, déjà loin. Le petit {{.Companion}} reste bouche bée.'
        6-8: 'PATATRAS ! Le tricycle entre par la grande porte et ressort par la cuisine. « Pardooon ! » crie {{.Child}} sans ralentir.'
        word: 'Adieu, le drapeau marqué « {{.Item}} ».'
        place: 'C’est encore loin, {{.Item}} !'
        wordThread: 'Adieu, château « {{.Item}} » !'

      - altText: '{{.Child}} boude près du tricycle. À côté, {{.Helper}} lui parle.'
        2-3: '« Pardon-pardon ! » Zoum ! « Trop rapide ! » dit {{.Helper}}.'
        4-5: '{{.Child}} repasse à toute allure. « Pardon-pardon-pardon ! » Raté. « Ton pardon va trop vite », dit {{.Helper}}.'
        6-8: 'Encore un tour. « Pardon-pardon ! » Raté. « Mais je l’ai DIT ! » « Oui, répond {{.Helper}}, trop vite pour qu’on l’attrape. »'
        wordThread: 'Même « {{.Item}} » ne fait rire personne.'

      - altText: '{{.Child}} baisse la tête devant le château écroulé et le petit {{.Companion}} tout triste.'
        2-3: '{{.Child}} s’arrête. « J’ai cassé ton château. Pardon. »'
        4-5: 'Criii ! {{.Child}} gare son tricycle. « J’ai cassé ton château. Je te demande pardon. Je peux t’aider ? »'
        6-8: '{{.Child}} revient à pied. Dans le sable, une minuscule fenêtre. Oh… « J’ai cassé ton château. Pardon. Je peux t’aider ? »'
        wordThread: 'Fini, « {{.Item}} » : on prend son temps.'

      - altText: '{{.Child}} apporte un seau de sable avec son tricycle. Le petit {{.Companion}} vient à sa rencontre.'
        2-3: '{{.Child}} apporte du sable. Tape, tape ! Un château neuf !'
        4-5: '« Du sable, renifle le petit {{.Companion}}. Beaucoup. » {{.Child}} le livre en tricycle. Roule, roule. Tape, tape !'
        6-8: '« Du sable, dit le petit {{.Companion}}. Et je boude encore un peu. » {{.Child}} livre onze seaux. Au neuvième, un sourire apparaît.'
        person: '« Convoi spécial ! » crie {{.Item}}.'
        word: 'Sur le drapeau neuf : « {{.Item}} ».'
        place: 'Du donjon, on voit {{.Item}} !'
        wordThread: 'Le château « {{.Item}} » se relève.'

      - altText: 'Au coucher du soleil, {{.Child}} est à genoux près du nouveau château. Le petit {{.Companion}} rit.'
        2-3: '« Dring, dring ! Je peux entrer ? » « Oui, {{.Child}} ! »'
        4-5: 'Le nouveau château a une sonnette. « Dring, dring ! Je peux entrer ? » « Oui, {{.Child}}. Mais SANS tricycle ! »'
        6-8: '{{.Child}} offre sa sonnette au château. « Dring, dring ! Je peux entrer ? » « Oui, dit le petit {{.Companion}}. Mais SANS tricycle ! »'
        person: 'À son tour, {{.Item}} sonne.'
        wordThread: 'Cette fois, « {{.Item}} » les fait rire.'
