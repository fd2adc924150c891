id: last-cookie
moral: sharing
themes: [animals, school, family, trains, dragons, familiar_words]
fixedWeather: true
companions: [dragon, engine, puppy, kitten, elephant, bear, lion, dinosaur, robot, rabbit, monkey, calf, duckling]
helperCreatures: [rabbit, monkey]
settings: [garden, schoolyard, station, meadow, pond, farm, forest, beach, playground, mountain, market]

scenes:
  - sky: afternoon
    shot: close
    figures:
      - {role: child, pose: hold, expression: happy, heldProp: cookie}
      - {prop: cookies-crumbs}
  - sky: afternoon
    shot: medium
    person: {pose: stand, expression: thoughtful, mood: surprised}
    figures:
      - {role: companion, mood: sad}
      - {prop: cookies-crumbs}
      - {role: child, pose: hug, expression: worried, heldProp: cookie, facing: left}
  - sky: afternoon
    shot: wide
    helper: {pose: offer, expression: thoughtful, mood: surprised, heldProp: umbrella}
    figures:
      - {role: child, pose: hold, expression: worried, heldProp: cookie}
      - {prop: bush}
      - {role: companion, mood: sad, facing: left}
  - sky: sunset
    shot: close
    figures:
      - {role: child, pose: hug, expression: thoughtful, heldProp: cookie}
      - {role: companion, mood: sad, facing: left}
  - sky: sunset
    shot: medium
    person: {pose: wave, expression: laugh, mood: happy}
    figures:
      - {role: child, pose: offer, expression: happy, heldProp: cookie-halves}
      - {role: companion, mood: happy, facing: left}
  - sky: dusk
    weather: fireflies
    shot: medium
    figures:
      - {role: companion, mood: calm}
      - {role: child, pose: sit, expression: laugh}
      - {prop: frog}

languages:
  en:
    title: '{{.Child}} and the Very Last Cookie'
    wordTitle: 'The “{{.Item}}” Cookie'
    closingQuestion: 'What tastes better when you share it? Who would get your other half?'
    settingPhrases:
      garden: 'In the garden'
      schoolyard: 'In the schoolyard'
      station: 'At the station'
      meadow: 'In the meadow'
      pond: 'By the pond'
      farm: 'On the farm'
      forest: 'In the forest'
      beach: 'On the beach'
      playground: 'At the park'
      mountain: 'On the mountain'
      market: 'At the market'
    pages:
      - altText: '{{.Setting}}, {{.Child}} holds one round cookie beside a plate of crumbs.'
        2-3: 'One last cookie! “Mine, all mine,” sang {{.Child}}.'
        4-5: 'One last cookie! “Round as the moon,” sang {{.Child}}, “and mine, all mine.”'
        6-8: '{{.Child}} had saved the best cookie for last. So crisp and golden! “Round as the moon, and mine, all mine.”'
        word: 'It deserved a name: “{{.Item}}”.'
        place: 'It had come all the way from {{.Item}}.'
        wordThread: 'It deserved a name: “{{.Item}}”.'

      - altText: 'A little {{.Companion}} gazes at the crumbs. {{.Child}} holds the cookie tight.'
        2-3: 'Rumble-grumble went a hungry little {{.Companion}}’s tummy. “Just thunder!”'
        4-5: 'Rumble-grumble-GLOOP! A little {{.Companion}} had missed snack time. “That wasn’t my tummy. That was thunder.”'
        6-8: 'Rumble-grumble-GLOOP! A little {{.Companion}} came too late, and found only crumbs. “Don’t mind me. That was just… thunder.”'
        person: '“On a sunny day?” wondered {{.Item}}.'
        word: 'The rumble sounded like “{{.Item}}”.'
        place: 'It rattled even {{.Item}}.'
        wordThread: 'Then the rumble said, “{{.Item}}!”'

      - altText: '{{.Child}} hides by a bush with the cookie. The little {{.Companion}} waits on the other side, and {{.Helper}} has brought an umbrella.'
        2-3: '{{.Child}} hid with the cookie. RUMBLE-GRUMBLE! “Thunder?” said {{.Helper}}.'
        4-5: '{{.Child}} hid behind a bush. “Mine, all…” RUMBLE-GRUMBLE! “Thunder!” cried {{.Helper}}. “Umbrella, anyone?”'
        6-8: '{{.Child}} sneaked behind a bush and opened wide. RUMBLE-GRUMBLE! Who could eat in that racket? “What a storm!” cried {{.Helper}}. “Umbrella, anyone?”'
        wordThread: 'The bush had a password: “{{.Item}}”.'

      - altText: '{{.Child}} looks from the cookie to the sad little {{.Companion}}.'
        2-3: 'One cookie. Two tummies. Hmm…'
        4-5: '“Mine, all mine,” whispered {{.Child}}. But the song felt lonely now. One cookie. Two tummies. Hmm.'
        6-8: '{{.Child}} knew how an empty tummy felt. But there was only one moon… Wait. The moon isn’t ALWAYS round, is it?'
        wordThread: 'Was “{{.Item}}” big enough for two?'

      - altText: '{{.Child}} offers the cookie, snapped in two, to the delighted little {{.Companion}}.'
        2-3: 'SNAP! “Half for you. Half for me!”'
        4-5: 'SNAP! “Half a moon for you, half a moon for me,” sang {{.Child}}. “Ours, all ours!”'
        6-8: 'SNAP! Two half moons. “Ours, all ours,” said {{.Child}}. “You choose.” The little {{.Companion}} nibbled slowly, to make it last.'
        person: '“The storm is over!” cheered {{.Item}}.'
        word: 'Mouths full, they cheered, “{{.Item}}!”'
        place: 'One crumb flew as far as {{.Item}}.'
        wordThread: 'A happy tummy purred, “{{.Item}}.”'

      - altText: 'At dusk, {{.Child}} sits laughing between the little {{.Companion}} and a frog.'
        2-3: 'No more thunder. BURP! “Just a frog,” giggled {{.Child}}.'
        4-5: 'No more thunder. All was still, until… BURP! “That wasn’t me,” said {{.Child}}. “That was a frog.”'
        6-8: 'Half a cookie, yet {{.Child}} felt full right up. Not a rumble anywhere. Then… BURP! “Don’t mind me. That was just… a frog.”'
        wordThread: 'The frog said only, “{{.Item}}.”'

  hi:
    title: '{{.Child}} और आख़िरी बिस्कुट'
    wordTitle: '“{{.Item}}” वाला बिस्कुट'
    closingQuestion: 'कौन-सी चीज़ बाँटकर खाने में ज़्यादा मज़ा आता है? तुम्हारा आधा बिस्कुट किसे मिलेगा?'
    settingPhrases:
      garden: 'बगीचे में'
      schoolyard: 'स्कूल के आँगन में'
      station: 'स्टेशन पर'
      meadow: 'हरे मैदान में'
      pond: 'तालाब के किनारे'
      farm: 'खेत के पास'
      forest: 'जंगल में'
      beach: 'समुद्र किनारे'
      playground: 'पार्क में'
      mountain: 'पहाड़ पर'
      market: 'बाज़ार में'
    pages:
      - altText: '{{.Setting}} {{.Child}} के हाथ में एक गोल बिस्कुट है। प्लेट में बस चूरा बचा है।'
        2-3: 'आख़िरी बिस्कुट! {{.Child}} ने गाया, “मेरा है, बस मेरा!”'
        4-5: 'एक ही बिस्कुट बचा था! {{.Child}} ने गाया, “चंदा जैसा गोल-गोल, मेरा है, बस मेरा!”'
        6-8: '{{.Child}} ने सबसे बढ़िया बिस्कुट आख़िर के लिए बचाया था। एकदम कुरकुरा! “चंदा जैसा गोल-गोल, मेरा है, बस मेरा!”'
        word: 'बिस्कुट का नाम पड़ा “{{.Item}}”।'
        place: 'वह {{.Item}} घूमकर लौटते हुए मिला था।'
        wordThread: 'बिस्कुट का नाम पड़ा “{{.Item}}”।'

      - altText: 'नन्हा {{.Companion}} चूरे को ताक रहा है। {{.Child}} ने बिस्कुट कसकर पकड़ा है।'
        2-3: 'गुड़-गुड़! भूखे {{.Companion.Oblique}} का पेट बोला। “वो तो बादल गरजा!”'
        4-5: 'गुड़-गुड़-गुड़ुम! नन्हे {{.Companion.Oblique}} को कुछ नहीं मिला था। वह बोला, “मेरा पेट नहीं, बादल गरजा है।”'
        6-8: 'गुड़-गुड़-गुड़ुम! नन्हा {{.Companion}} देर से आया था और प्लेट में बस चूरा था। वह शरमाया, “कुछ नहीं, वो तो… बादल गरजा।”'
        person: '{{.Item}} ने पूछा, “इतनी धूप में?”'
        word: 'गुड़गुड़ में सुनाई दिया, “{{.Item}}!”'
        place: 'ऐसी गरज कि {{.Item}} भी हिल जाए!'
        wordThread: 'गुड़गुड़ में सुनाई दिया, “{{.Item}}!”'

      - altText: 'झाड़ी के एक ओर बिस्कुट के साथ {{.Child}} है, दूसरी ओर नन्हा {{.Companion}}। {{.Helper}} के पास छाता है।'
        2-3: '{{.Child}} ने बिस्कुट छुपाया। गुड़-गुड़! {{.Helper}} ने पूछा, “बादल गरजा? छाता चाहिए?”'
        4-5: '{{.Child}} ने झाड़ी के पीछे मुँह खोला। गुड़-गुड़-गुड़ुम! {{.Helper}} ने पुकारा, “बादल गरजा! छाता ले लो!”'
        6-8: '{{.Child}} ने झाड़ी के पीछे छुपकर मुँह खोला। गुड़-गुड़-गुड़ुम! इस शोर में कोई कैसे खाए? {{.Helper}} ने पुकारा, “तूफ़ान! छाता ले लो!”'
        wordThread: 'छुपने का मंतर था “{{.Item}}”।'

      - altText: '{{.Child}} की नज़र कभी बिस्कुट पर है, कभी उदास {{.Companion.Oblique}} पर।'
        2-3: 'बिस्कुट एक। पेट दो। हम्म…'
        4-5: '“मेरा है, बस मेरा…” अब {{.Child}} को गाने में मज़ा नहीं आया। बिस्कुट एक, पेट दो। हम्म।'
        6-8: '{{.Child}} को पता था कि पेट में चूहे कूदें तो कैसा लगता है। पर चाँद तो एक ही है… अरे, चाँद आधा भी तो होता है!'
        wordThread: 'क्या “{{.Item}}” बिस्कुट दो को पूरा पड़ेगा?'

      - altText: '{{.Child}} ने बिस्कुट के दो टुकड़े आगे बढ़ाए हैं। नन्हा {{.Companion}} खिल उठा है।'
        2-3: 'कड़क! बिस्कुट के दो टुकड़े! “आधा तेरा, आधा मेरा!”'
        4-5: 'कड़क! बिस्कुट के दो टुकड़े! {{.Child}} ने गाया, “आधा चंदा तेरा है, आधा चंदा मेरा!”'
        6-8: 'कड़क! {{.Child}} ने गाया, “आधा चंदा तेरा है, आधा चंदा मेरा!” नन्हे {{.Companion.Oblique}} ने कुतर-कुतरकर खाया, ताकि देर तक चले।'
        person: '{{.Item}} ने कहा, “लो, तूफ़ान टल गया!”'
        word: 'पेट खुश होकर बोला, “{{.Item}}!”'
        place: 'खुशबू तो {{.Item}} पार कर गई!'
        wordThread: 'पेट खुश होकर बोला, “{{.Item}}!”'

      - altText: 'साँझ है। नन्हे {{.Companion.Oblique}} और एक मेंढक के बीच {{.Child}} की हँसी छूट रही है।'
        2-3: 'गुड़-गुड़ बंद। फिर आई डकार! {{.Child}} ने कहा, “मेंढक बोला!”'
        4-5: 'अब कोई बादल नहीं गरजा। तभी आई एक डकार! {{.Child}} ने कहा, “मैं नहीं, वो तो मेंढक बोला!”'
        6-8: 'बिस्कुट आधा था, पर मन पूरा भर गया। तभी आई ज़ोर की डकार! {{.Child}} ने हँसी दबाई, “कुछ नहीं, वो तो… मेंढक बोला।”'
        wordThread: 'मेंढक ने बस इतना कहा, “{{.Item}}!”'

  ml:
    title: '{{.Child}} കാത്തുവെച്ച അമ്പിളിബിസ്കറ്റ്'
    wordTitle: '“{{.Item}}” എന്ന ബിസ്കറ്റ്'
    closingQuestion: 'പങ്കുവെച്ചു തിന്നുമ്പോൾ ഏതു പലഹാരത്തിനാണ് രുചി കൂടുക? മറ്റേ പാതി ആർക്കു കൊടുക്കും?'
    settingPhrases:
      garden: 'വീട്ടുമുറ്റത്ത്'
      schoolyard: 'സ്കൂൾമുറ്റത്ത്'
      station: 'സ്റ്റേഷനിൽ'
      meadow: 'പുൽമേട്ടിൽ'
      pond: 'കുളക്കരയിൽ'
      farm: 'കൃഷിയിടത്തിൽ'
      forest: 'കാട്ടിൽ'
      beach: 'കടപ്പുറത്ത്'
      playground: 'പാർക്കിൽ'
      mountain: 'മലമുകളിൽ'
      market: 'ചന്തയിൽ'
    pages:
      - altText: '{{.Setting}} {{.Child}} ഒരു വട്ടബിസ്കറ്റുമായി നിൽക്കുന്നു. പാത്രത്തിൽ പൊടി മാത്രം.'
        2-3: 'ഒരേയൊരു ബിസ്കറ്റ്! {{.Child}} പാടി: “എന്റേതാ, എന്റേതാ!”'
        4-5: 'ഇനി ഒരേയൊരു ബിസ്കറ്റ്! {{.Child}} പാടി: “അമ്പിളിപോലൊരു ബിസ്കറ്റ്, എന്റേതാ, ഇതെന്റേതാ!”'
        6-8: 'ഏറ്റവും നല്ല ബിസ്കറ്റ് {{.Child}} അവസാനത്തേക്കു മാറ്റിവെച്ചു. “അമ്പിളിപോലൊരു ബിസ്കറ്റ്, എന്റേതാ, ഇതെന്റേതാ!”'
        word: 'അതിനൊരു പേരുമിട്ടു: “{{.Item}}”.'
        place: '{{.Item}} കാണാൻ പോയപ്പോൾ കിട്ടിയതാണ്.'
        wordThread: 'അതിനൊരു പേരുമിട്ടു: “{{.Item}}”.'

      - altText: '{{.Companion}} പാത്രത്തിലെ പൊടി നോക്കിനിൽക്കുന്നു. {{.Child}} ബിസ്കറ്റ് മുറുകെപ്പിടിക്കുന്നു.'
        2-3: 'ഗുളുഗുളു! വിശന്ന {{.Companion}} പറഞ്ഞു: “എന്റെ വയറല്ല, ഇടിമുഴങ്ങിയതാ!”'
        4-5: 'ഗുളുഗുളു ഗുടും! വിശന്നുവന്ന {{.Companion}} പറഞ്ഞു: “അതെന്റെ വയറല്ല കേട്ടോ. ഇടിമുഴങ്ങിയതാ!”'
        6-8: 'ഗുളുഗുളു ഗുടും! {{.Companion}} വിശന്നെത്തിയപ്പോൾ പാത്രത്തിൽ പൊടി മാത്രം. “ഏയ്, എന്റെ വയറല്ല. അത്… ഇടിമുഴങ്ങിയതാ.”'
        person: '“ഈ വെയിലത്തോ?” {{.Item}} ചോദിച്ചു.'
        word: 'വയറു പിന്നെയും മൂളി: “{{.Item}}!”'
        place: '{{.Item}} പോലും കുലുങ്ങി!'
        wordThread: 'വയറു പിന്നെയും മൂളി: “{{.Item}}!”'

      - altText: 'കുറ്റിച്ചെടിയുടെ മറവിൽ {{.Child}} ബിസ്കറ്റുമായി നിൽക്കുന്നു. അപ്പുറത്ത് {{.Companion}}. കുടയുമായി {{.Helper}} അടുത്തുണ്ട്.'
        2-3: '{{.Child}} ബിസ്കറ്റുമായി ഒളിച്ചു. ഗുളുഗുളു! {{.Helper}} ചോദിച്ചു: “മഴയാണോ? കുട വേണോ?”'
        4-5: '{{.Child}} ചെടിയുടെ പിന്നിൽ ഒളിച്ചു വാ തുറന്നു. ഗുളുഗുളു ഗുടും! {{.Helper}} ചോദിച്ചു: “ഇടിമുഴക്കം! കുട വേണോ?”'
        6-8: '{{.Child}} ഒളിച്ചുനിന്നു വാ തുറന്നു. ഗുളുഗുളു ഗുടും! ഈ ബഹളത്തിൽ എങ്ങനെ തിന്നും? {{.Helper}} ഓടിവന്നു: “മഴ വരുന്നേ! കുട വേണോ?”'
        wordThread: 'ഒളിക്കാനുള്ള മന്ത്രം: “{{.Item}}”.'

      - altText: '{{.Child}} ബിസ്കറ്റും പിടിച്ച് ആലോചിക്കുന്നു. {{.Companion}} വാടിനിൽക്കുന്നു.'
        2-3: 'ബിസ്കറ്റ് ഒന്ന്. വയറ് രണ്ട്. ഉം…'
        4-5: '“എന്റേതാ…” പാട്ടിന് ഇപ്പോൾ പഴയ രസമില്ല. ബിസ്കറ്റ് ഒന്ന്, വയറ് രണ്ട്. {{.Child}} ആലോചിച്ചു.'
        6-8: 'വിശന്നാൽ എന്തു വിഷമമാണ്! {{.Child}} ഓർത്തു. പക്ഷേ അമ്പിളി ഒന്നല്ലേയുള്ളൂ… അല്ലാ, അമ്പിളി ചിലപ്പോൾ പാതിയുമാകുമല്ലോ!'
        wordThread: '“{{.Item}}” രണ്ടാൾക്കു തികയുമോ?'

      - altText: '{{.Child}} രണ്ടായി പൊട്ടിച്ച ബിസ്കറ്റ് നീട്ടുന്നു. {{.Companion}} തുള്ളിച്ചാടുന്നു.'
        2-3: 'ടിക്! ബിസ്കറ്റ് രണ്ടായി. “പാതി നിനക്ക്, പാതി എനിക്ക്!”'
        4-5: 'ടിക്! {{.Child}} പാടി: “പാതിയമ്പിളി നിനക്ക്, പാതിയമ്പിളി എനിക്ക്. നമ്മുടേതാ, ഇതു നമ്മുടേതാ!”'
        6-8: 'ടിക്! രണ്ടു പാതിയമ്പിളി! {{.Child}} പാടി: “നമ്മുടേതാ, ഇതു നമ്മുടേതാ!” തീർന്നുപോകാതിരിക്കാൻ {{.Companion}} മെല്ലെ നുണഞ്ഞു.'
        person: '“മാനം തെളിഞ്ഞേ!” {{.Item}} ചിരിച്ചു.'
        word: 'വയറു സന്തോഷിച്ചു പാടി: “{{.Item}}!”'
        place: 'മണം {{.Item}} വരെ എത്തി!'
        wordThread: 'വയറു സന്തോഷിച്ചു പാടി: “{{.Item}}!”'

      - altText: 'സന്ധ്യയ്ക്ക് {{.Child}} ചിരിച്ചുകൊണ്ടിരിക്കുന്നു. ഒരു വശത്ത് {{.Companion}}, മറുവശത്ത് ഒരു തവള.'
        2-3: 'വയറു നിറഞ്ഞു. ഒരേമ്പക്കം! {{.Child}} ചിരിച്ചു: “തവള കരഞ്ഞതാ!”'
        4-5: 'ഇടിമുഴക്കം നിന്നു. അപ്പോഴതാ ഒരേമ്പക്കം! {{.Child}} പറഞ്ഞു: “ഞാനല്ല കേട്ടോ. തവള കരഞ്ഞതാ!”'
        6-8: 'തിന്നതു പാതി, നിറഞ്ഞതോ മനസ്സു മുഴുവൻ! അപ്പോഴതാ ഒരേമ്പക്കം! {{.Child}} ചിരിയടക്കി: “ഏയ്, ഞാനല്ല. അത്… തവള കരഞ്ഞതാ.”'
        wordThread: 'തവള പറഞ്ഞതോ, “{{.Item}}” എന്നു മാത്രം!'

  fr:
    title: '{{.Child}} et le tout dernier biscuit'
    wordTitle: 'Le biscuit « {{.Item}} »'
    closingQuestion: 'Qu’est-ce qui est meilleur quand on le partage ? À qui donnerais-tu ton autre moitié ?'
    settingPhrases:
      garden: 'Dans le jardin'
      schoolyard: 'Dans la cour de l’école'
      station: 'À la gare'
      meadow: 'Dans le pré'
      pond: 'Au bord de la mare'
      farm: 'À la ferme'
      forest: 'Dans la forêt'
      beach: 'Sur la plage'
      playground: 'Au square'
      mountain: 'À la montagne'
      market: 'Au marché'
    pages:
      - altText: '{{.Setting}}, {{.Child}} tient un biscuit tout rond près d’une assiette de miettes.'
        2-3: 'Le dernier biscuit ! « À moi, rien qu’à moi ! » chante {{.Child}}.'
        4-5: 'Plus qu’un biscuit ! « Rond comme la lune, chante {{.Child}}, et à moi, rien qu’à moi ! »'
        6-8: '{{.Child}} a gardé le meilleur biscuit pour la fin. Tout doré ! « Rond comme la lune, et à moi, rien qu’à moi ! »'
        word: 'Il mérite un nom : « {{.Item}} ».'
        place: 'Son parfum flotte sur {{.Item}}.'
        wordThread: 'Il mérite un nom : « {{.Item}} ».'

      - altText: 'Un petit {{.Companion}} contemple les miettes. {{.Child}} serre son biscuit.'
        2-3: 'Grrrouic, fait le ventre du petit {{.Companion}}. « C’est le tonnerre ! »'
        4-5: 'Grrrouic-glouglou ! Un petit {{.Companion}} a raté le goûter. « Ce n’est pas mon ventre, c’est le tonnerre. »'
        6-8: 'Grrrouic-glouglou ! Un petit {{.Companion}} arrive trop tard : plus que des miettes. « Ce n’est rien. C’est… le tonnerre. »'
        person: '« Par ce soleil ? » s’étonne {{.Item}}.'
        word: 'Puis ça gronde : « {{.Item}} ! »'
        place: 'Même {{.Item}} en tremble.'
        wordThread: 'Puis ça gronde : « {{.Item}} ! »'

      - altText: '{{.Child}} se cache près d’un buisson avec le biscuit. Le petit {{.Companion}} attend, et {{.Helper}} apporte un parapluie.'
        2-3: '{{.Child}} se cache avec le biscuit. GRRROUIC ! « Un orage ? » dit {{.Helper}}.'
        4-5: '{{.Child}} file derrière un buisson. « Rien qu’à… » GRRROUIC ! « Un orage ! crie {{.Helper}}. Qui veut un parapluie ? »'
        6-8: 'Derrière un buisson, {{.Child}} ouvre la bouche. GRRROUIC ! Comment manger dans ce vacarme ? « Quel orage ! crie {{.Helper}}. Un parapluie ? »'
        wordThread: 'Mot de passe du buisson : « {{.Item}} ».'

      - altText: '{{.Child}} regarde son biscuit, puis le petit {{.Companion}} tout triste.'
        2-3: 'Un biscuit. Deux ventres. Hum…'
        4-5: '« Rien qu’à moi… » murmure {{.Child}}. La chanson n’est plus si drôle. Un biscuit, deux ventres. Hum.'
        6-8: 'Un ventre vide, {{.Child}} sait ce que c’est. Mais il n’y a qu’une lune… Au fait, la lune n’est pas TOUJOURS ronde !'
        wordThread: 'Un biscuit « {{.Item}} » pour deux ?'

      - altText: '{{.Child}} tend le biscuit cassé en deux au petit {{.Companion}} ravi.'
        2-3: 'CRAC ! « Un bout pour toi, un bout pour moi ! »'
        4-5: 'CRAC ! « Une demi-lune pour toi, une demi-lune pour moi, chante {{.Child}}. À nous, rien qu’à nous ! »'
        6-8: 'CRAC ! Deux demi-lunes. « À nous, rien qu’à nous ! » dit {{.Child}}. Le petit {{.Companion}} grignote lentement, pour que ça dure.'
        person: '« Fini, l’orage ! » annonce {{.Item}}.'
        word: 'Un ventre ronronne : « {{.Item}}… »'
        place: 'Une miette s’envole vers {{.Item}}.'
        wordThread: 'Un ventre ronronne : « {{.Item}}… »'

      - altText: 'Le soir, {{.Child}} rit entre le petit {{.Companion}} et une grenouille.'
        2-3: 'Plus de tonnerre. BURP ! « C’est la grenouille ! » dit {{.Child}}.'
        4-5: 'Plus de tonnerre, plus un bruit. Soudain… BURP ! « Ce n’est pas moi, dit {{.Child}}, c’est la grenouille. »'
        6-8: 'Un demi-biscuit, et {{.Child}} a le cœur tout plein. Quel calme ! Soudain… BURP ! « Ce n’est rien. C’est… la grenouille. »'
        wordThread: 'La grenouille répond : « {{.Item}}. »'
