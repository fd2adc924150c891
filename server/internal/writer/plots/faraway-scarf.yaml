id: faraway-scarf
moral: gratitude
themes: [family]
topics: [missing-someone]
companions: [kitten, puppy]
helperCreatures: [bear, rabbit]
adultHelper: true
settings: [garden]

scenes:
  - sky: morning
    shot: wide
    helper: {pose: wave, expression: smile, mood: happy}
    figures:
      - {role: child, pose: hold, expression: smile, heldProp: scarf}
      - {prop: suitcase}
  - setting: living-room
    sky: overcast
    shot: medium
    person: {pose: sit, expression: sad, mood: sad}
    figures:
      - {prop: scarf}
      - {role: child, pose: sit-slumped, expression: sad, facing: left}
      - {role: companion, mood: sad, facing: left}
  - setting: kitchen
    sky: afternoon
    shot: medium
    figures:
      - {role: child, pose: kneel, expression: wonder}
      - {role: companion, mood: happy, facing: left}
  - setting: bedroom
    sky: night
    shot: close
    figures:
      - {role: child, pose: hug, expression: content, heldProp: scarf}
      - {role: companion, mood: asleep, facing: left}
  - setting: living-room
    sky: morning
    shot: medium
    person: {pose: wave, expression: laugh, mood: happy}
    figures:
      - {prop: crayons}
      - {role: child, pose: hold, expression: laugh, heldProp: letter}
      - {role: companion, mood: happy, facing: left}
  - sky: sunset
    shot: medium
    helper: {pose: embrace, expression: laugh, mood: happy}
    figures:
      - {role: child, pose: embrace, expression: laugh}
      - {prop: letter}

languages:
  en:
    title: '{{.Child}} and the Long, Long Hug'
    closingQuestion: 'Who do you miss? What would you like to thank them for, in a letter with a hug inside?'
    settingPhrases:
      garden: 'On the garden path'
    pages:
      - altText: '{{.Setting}}, {{.Child}} holds a stripy scarf. Beside a suitcase, {{.Helper}} says goodbye.'
        2-3: '“A scarf for you,” said {{.Helper}}. “Round, round… SNUGGLE! Bye-bye!”'
        4-5: '“I’m going far away,” said {{.Helper}}. “So I made you this scarf. Round, and round, and SNUGGLE!”'
        6-8: '{{.Setting}} stood a suitcase. “I’m going far away,” said {{.Helper}}, “so I made you a scarf. Round, and round, and SNUGGLE!”'

      - altText: '{{.Child}} sits sadly indoors with the little {{.Companion}}. The scarf lies on the floor.'
        2-3: 'Tick, tock. So quiet. {{.Child}} wanted hugs, not scarves.'
        4-5: 'Tick, tock, went the quiet house. {{.Child}} dropped the scarf. “You can’t even do funny voices.”'
        6-8: 'Tick, tock. The house felt two sizes too big. {{.Child}} dropped the scarf. “You can’t even do funny voices.”'
        person: '“It’s much too quiet,” sighed {{.Item}}.'
        word: 'A scarf can’t say “{{.Item}}”.'
        place: 'Even going to {{.Item}} was no fun.'

      - altText: 'In the kitchen, {{.Child}} kneels down for a hug, and the little {{.Companion}} bounds up.'
        2-3: '“You hug me, little {{.Companion}}!” Round, round… SLURP! Too wet!'
        4-5: '“YOU do the hug,” {{.Child}} told the little {{.Companion}}. Round, and round, and… SLURP! Much too wet.'
        6-8: '{{.Child}} found a stand-in. “You do the hug, little {{.Companion}}. Round, and round, and…” SLURP! Kindly meant, but much too wet.'
        word: 'And it couldn’t say “{{.Item}}” at all.'

      - altText: 'At night, {{.Child}} cuddles the scarf with eyes closed. The little {{.Companion}} sleeps.'
        2-3: 'Brrr! {{.Child}} tried the scarf. Round, round… SNUGGLE. A hug!'
        4-5: 'Brrr! At night, {{.Child}} tried the scarf. Round, and round, and… SNUGGLE. “Oh! The hug is IN here!”'
        6-8: 'That chilly night, {{.Child}} tried the scarf. So many stitches! Every one for me? Round, round… SNUGGLE. The hug was IN there!'
        place: 'It smelled of days at {{.Item}}.'

      - altText: '{{.Child}} hugs a letter, beside the crayons and the happy little {{.Companion}}.'
        2-3: 'Scribble, scribble. “Thank you!” {{.Child}} hugged the letter. SNUGGLE!'
        4-5: '{{.Child}} drew a thank-you letter. Round and round went the crayon. Now to put the hug in. SNUGGLE!'
        6-8: '“Thank you for every stitch,” wrote {{.Child}}. “But who is hugging YOU?” So the letter got a hug to carry. SNUGGLE!'
        person: '“Add one from me!” said {{.Item}}.'
        word: 'At the bottom it said, “{{.Item}}”.'
        place: 'A drawing of {{.Item}} went in, too.'

      - altText: 'At sunset, {{.Child}} and {{.Helper}} are together again, with the letter beside them.'
        2-3: 'Many sleeps later… “Your hug came!” said {{.Helper}}. SNUGGLE!'
        4-5: 'Many sleeps later… knock, knock! “I’ve used up your letter,” said {{.Helper}}. “May I have a refill?” SNUGGLE!'
        6-8: 'Many sleeps later, there stood {{.Helper}}, with one very crumpled letter. “I used it every day. May I have a refill?” Round, round… SNUGGLE!'

  hi:
    title: '{{.Child}} और झप्पी वाला मफ़लर'
    closingQuestion: 'तुम्हें किसकी याद आती है? झप्पी वाली चिट्ठी में उन्हें किस बात का शुक्रिया कहें?'
    settingPhrases:
      garden: 'आँगन में'
    pages:
      - altText: '{{.Setting}} सूटकेस रखा है। {{.Child}} के हाथ में धारीदार मफ़लर है। {{.Helper}} के जाने का समय है।'
        2-3: '{{.Helper}} ने जाते-जाते मफ़लर दिया। “गोल, गोल… झप्पी! टाटा!”'
        4-5: '{{.Helper}} ने कहा, “मुझे दूर जाना है। लो, तुम्हारे लिए मफ़लर बुना है। गोल, गोल और झप्पी!”'
        6-8: '{{.Setting}} सूटकेस तैयार था। {{.Helper}} ने कहा, “मुझे बहुत दूर जाना है, इसलिए तुम्हारे लिए यह मफ़लर बुना है। गोल, गोल और झप्पी!”'

      - altText: 'कमरे में {{.Child}} और नन्हा {{.Companion}} उदास हैं। मफ़लर ज़मीन पर पड़ा है।'
        2-3: 'टिक-टिक। घर सूना-सूना। {{.Child}} को मफ़लर नहीं चाहिए!'
        4-5: 'टिक-टिक, टिक-टिक। घर सूना हो गया। {{.Child}} ने मफ़लर परे रख दिया, “तुम्हें तो कहानी सुनाना भी नहीं आता!”'
        6-8: 'टिक-टिक। घर कितना बड़ा और सूना लग रहा था! {{.Child}} ने मफ़लर परे रख दिया, “तुम्हारा क्या करूँ? तुम्हें तो कहानी भी नहीं आती!”'
        person: '{{.Item}} का भी मन नहीं लगा।'
        word: 'मफ़लर “{{.Item}}” थोड़े ही बोलता है!'
        place: '{{.Item}} देखने का भी मन न हुआ।'

      - altText: 'रसोई में {{.Child}} ने झप्पी के लिए हाथ बढ़ाया है। नन्हा {{.Companion}} उछलकर पास आया है।'
        2-3: '“नन्हे {{.Companion.Oblique}}, झप्पी दो! गोल, गोल…” लप-लप! गाल गीला!'
        4-5: '{{.Child}} ने नन्हे {{.Companion.Oblique}} से कहा, “झप्पी तुम दो।” गोल, गोल और… लप-लप! उसने तो गाल ही चाट लिया!'
        6-8: '{{.Child}} को तरकीब सूझी। “नन्हे {{.Companion.Oblique}}, आज से झप्पी तुम दोगे। गोल, गोल और…” लप-लप! प्यार तो पूरा था, पर बहुत गीला था।'
        word: 'उससे “{{.Item}}” भी न बोला गया।'

      - altText: 'रात को {{.Child}} ने मफ़लर सीने से लगा रखा है। नन्हा {{.Companion}} सो रहा है।'
        2-3: 'ठंड लगी! {{.Child}} ने मफ़लर लपेटा। गोल, गोल… झप्पी!'
        4-5: 'रात को ठंड लगी तो {{.Child}} ने मफ़लर लपेटा। गोल, गोल और… “अरे! झप्पी तो इसी में है!”'
        6-8: 'रात को ठंड लगी। {{.Child}} ने मफ़लर उठाया। इतने सारे फंदे! सब मेरे लिए? गोल, गोल और… अरे! झप्पी तो इसी में बुनी थी!'
        place: 'साथ-साथ {{.Item}} देखना याद आ गया।'

      - altText: '{{.Child}} ने चिट्ठी कसकर गले लगाई है। पास में रंग हैं और नन्हा {{.Companion}} खुश है।'
        2-3: '{{.Child}} ने चिट्ठी बनाई, “शुक्रिया!” फिर चिट्ठी को दी… झप्पी!'
        4-5: '{{.Child}} ने शुक्रिया की चिट्ठी बनाई। रंग घूमा गोल, गोल। फिर चिट्ठी में कसकर भरी… झप्पी!'
        6-8: '{{.Child}} ने लिखा, “हर फंदे के लिए शुक्रिया। पर आपको झप्पी कौन देता है?” रंग घूमा गोल, गोल। फिर चिट्ठी में भरी… झप्पी!'
        person: '{{.Item}} ने कहा, “एक मेरी ओर से भी!”'
        word: 'सबसे नीचे लिखा: “{{.Item}}”।'
        place: 'पीछे लिखा, “{{.Item}} देखने चलेंगे।”'

      - altText: 'शाम को {{.Child}} और {{.Helper}} फिर साथ हैं। पास में वही चिट्ठी है।'
        2-3: 'बहुत दिन बाद… {{.Helper}} ने लौटकर कहा, “एक और झप्पी!”'
        4-5: 'बहुत दिन बाद… खट-खट! {{.Helper}} ने आकर कहा, “चिट्ठी वाली झप्पी खत्म हो गई। और मिलेगी?” गोल, गोल और झप्पी!'
        6-8: 'बहुत दिन बाद… खट-खट! {{.Helper}} ने मुड़ी-तुड़ी चिट्ठी दिखाई, “रोज़ थोड़ी-थोड़ी ली, अब खत्म हो गई। और मिलेगी?” गोल, गोल और झप्पी!'

  ml:
    title: '{{.Child}} അയച്ച കെട്ടിപ്പിടിത്തം'
    closingQuestion: 'ആരെ കാണാനാണ് കൊതി തോന്നുന്നത്? അവർക്കുള്ള കത്തിൽ എന്തിനൊക്കെ നന്ദി പറയാം?'
    settingPhrases:
      garden: 'മുറ്റത്ത്'
    pages:
      - altText: '{{.Setting}} {{.Child}} വരയൻ മഫ്ലറുമായി നിൽക്കുന്നു. പെട്ടിക്കരികിൽ {{.Helper}} യാത്ര പറയുന്നു.'
        2-3: '{{.Helper}} ഒരു മഫ്ലർ കൊടുത്തു. “ചുറ്റിച്ചുറ്റി… കെട്ടിപ്പിടി! റ്റാറ്റാ!”'
        4-5: '{{.Helper}} പറഞ്ഞു: “ഞാൻ ദൂരേക്കു പോവുകയാ. ഇതാ, നിനക്കായി തുന്നിയ മഫ്ലർ. ചുറ്റിച്ചുറ്റി… കെട്ടിപ്പിടി!”'
        6-8: '{{.Setting}} പെട്ടി തയ്യാർ. {{.Helper}} പറഞ്ഞു: “ഞാൻ ഒത്തിരി ദൂരേക്കു പോവുകയാ. ഇതാ, നിനക്കായി തുന്നിയ മഫ്ലർ. ചുറ്റിച്ചുറ്റി… കെട്ടിപ്പിടി!”'

      - altText: 'മുറിയിൽ {{.Child}} സങ്കടപ്പെട്ടിരിക്കുന്നു. {{.Companion}} അടുത്തുണ്ട്. മഫ്ലർ നിലത്തു കിടക്കുന്നു.'
        2-3: 'ടിക്, ടിക്. ഒരനക്കവുമില്ല. “മഫ്ലർ വേണ്ട!” {{.Child}} ചിണുങ്ങി.'
        4-5: 'ടിക്, ടിക്. വീട്ടിൽ ഒരനക്കവുമില്ല. {{.Child}} മഫ്ലർ താഴെയിട്ടു: “നിനക്കു കഥ പറയാൻപോലും അറിയില്ല!”'
        6-8: 'ടിക്, ടിക്. വീട് ഉറങ്ങിപ്പോയതുപോലെ. {{.Child}} മഫ്ലർ താഴെയിട്ടു: “നിന്നെയല്ല എനിക്കു വേണ്ടത്. നിനക്കു കഥ പറയാനറിയാമോ?”'
        person: '{{.Item}} നെടുവീർപ്പിട്ട് അടുത്തിരുന്നു.'
        word: 'അതിന് “{{.Item}}” പറയാനും അറിയില്ല.'
        place: '{{.Item}} കാണാൻപോലും തോന്നിയില്ല.'

      - altText: 'അടുക്കളയിൽ {{.Child}} മുട്ടുകുത്തി കൈനീട്ടുന്നു. {{.Companion}} തുള്ളിച്ചാടി വരുന്നു.'
        2-3: '“നീ കെട്ടിപ്പിടിക്ക്! ചുറ്റിച്ചുറ്റി…” {{.Companion}} ഒറ്റ നക്കൽ! അയ്യേ!'
        4-5: '“ഇനി നീ കെട്ടിപ്പിടിക്ക്,” {{.Child}} പറഞ്ഞു. {{.Companion}} ഓടിവന്നു. ചുറ്റിച്ചുറ്റി… ഒറ്റ നക്കൽ! അയ്യേ!'
        6-8: '“ഇനി നീ കെട്ടിപ്പിടിക്ക്,” {{.Child}} പറഞ്ഞു. {{.Companion}} വന്നു. ചുറ്റിച്ചുറ്റി… ഒറ്റ നക്കൽ! സ്നേഹമുണ്ട്, പക്ഷേ ആകെ നനഞ്ഞു!'
        word: '“{{.Item}}” പറയിക്കാനും പറ്റിയില്ല.'

      - altText: 'രാത്രി {{.Child}} മഫ്ലർ നെഞ്ചോടു ചേർക്കുന്നു. {{.Companion}} ഉറങ്ങുന്നു.'
        2-3: 'ഹൂ, തണുപ്പ്! {{.Child}} മഫ്ലറെടുത്തു. ചുറ്റിച്ചുറ്റി… കെട്ടിപ്പിടി!'
        4-5: 'രാത്രി തണുത്തപ്പോൾ {{.Child}} മഫ്ലറെടുത്തു. ചുറ്റിച്ചുറ്റി… “ഹായ്! കെട്ടിപ്പിടിത്തം ഇതിനകത്തുണ്ട്!”'
        6-8: 'രാത്രി തണുത്തപ്പോൾ {{.Child}} മഫ്ലറെടുത്തു. എത്രയെത്ര ഇഴകൾ! എല്ലാം എനിക്കോ? ചുറ്റിച്ചുറ്റി… അതാ, അതേ കെട്ടിപ്പിടിത്തം!'
        place: 'ഒന്നിച്ച് {{.Item}} കണ്ടത് ഓർമ്മവന്നു.'

      - altText: '{{.Child}} ഒരു കത്ത് കെട്ടിപ്പിടിക്കുന്നു. അരികിൽ ക്രയോണുകളുണ്ട്. {{.Companion}} തുള്ളുന്നു.'
        2-3: '{{.Child}} കത്തെഴുതി: “നന്ദി!” ഇനി കത്തിനെ… കെട്ടിപ്പിടി!'
        4-5: '{{.Child}} നന്ദി പറഞ്ഞൊരു കത്തുണ്ടാക്കി. ക്രയോൺ ഓടി, ചുറ്റിച്ചുറ്റി… ഇനി കത്തിനെ മുറുക്കെ കെട്ടിപ്പിടി!'
        6-8: '{{.Child}} എഴുതി: “ഓരോ ഇഴയ്ക്കും നന്ദി. അവിടെ കെട്ടിപ്പിടിക്കാൻ ആരുണ്ട്?” അയയ്ക്കുംമുമ്പ് കത്തിനെ… മുറുക്കെ കെട്ടിപ്പിടി!'
        person: '“എന്റെ വകയും!” {{.Item}} പറഞ്ഞു.'
        word: 'ഏറ്റവും താഴെ എഴുതി: “{{.Item}}”.'
        place: 'കത്തിനു പിന്നിൽ {{.Item}} വരച്ചു.'

      - altText: 'സന്ധ്യക്ക് {{.Helper}} തിരിച്ചെത്തിയിരിക്കുന്നു. {{.Child}} കെട്ടിപ്പിടിക്കുന്നു. അരികിൽ ആ കത്തുണ്ട്.'
        2-3: 'ഒരു നാൾ {{.Helper}} തിരിച്ചെത്തി! ചുറ്റിച്ചുറ്റി… കെട്ടിപ്പിടി!'
        4-5: 'കുറേ നാൾ കഴിഞ്ഞ് {{.Helper}} വന്നു: “കത്തിലെ കെട്ടിപ്പിടിത്തം തീർന്നുപോയി. ഒന്നുകൂടി തരാമോ?” ചുറ്റിച്ചുറ്റി… കെട്ടിപ്പിടി!'
        6-8: 'കുറേ നാൾ കഴിഞ്ഞ്, ചുളുങ്ങിയ കത്തുമായി {{.Helper}} വന്നു: “ദിവസവും ഇത്തിരിവീതം എടുത്തു, തീർന്നുപോയി. ഇനിയും തരാമോ?” ചുറ്റിച്ചുറ്റി… കെട്ടിപ്പിടി!'

  fr:
    title: '{{.Child}} et l’écharpe à câlins'
    closingQuestion: 'Qui te manque, parfois ? De quoi voudrais-tu lui dire merci, dans une lettre à câlin ?'
    settingPhrases:
      garden: 'Dans l’allée'
    pages:
      - altText: '{{.Setting}}, {{.Child}} tient une écharpe rayée. Près d’une valise, {{.Helper}} dit au revoir.'
        2-3: '« Une écharpe pour toi, dit {{.Helper}}. Un tour, deux tours… CÂLIN ! Au revoir ! »'
        4-5: '« Je pars très loin, dit {{.Helper}}. Alors je t’ai tricoté une écharpe. Un tour, deux tours et… CÂLIN ! »'
        6-8: '{{.Setting}}, une valise attend. « Je pars très loin, dit {{.Helper}}, alors je t’ai tricoté une écharpe. Un tour, deux tours et… CÂLIN ! »'

      - altText: '{{.Child}} et le petit {{.Companion}} sont tristes. L’écharpe traîne par terre.'
        2-3: 'Tic, tac. Quel silence… {{.Child}} ne veut pas d’écharpe.'
        4-5: 'Tic, tac, fait la maison vide. {{.Child}} lâche l’écharpe. « Tu ne sais même pas faire les voix rigolotes. »'
        6-8: 'Tic, tac. La maison a deux tailles de trop. {{.Child}} lâche l’écharpe. « Toi, tu ne sais même pas faire les voix rigolotes. »'
        person: 'À côté, {{.Item}} soupire aussi.'
        word: 'L’écharpe ne dit pas « {{.Item}} ».'
        place: 'Même {{.Item}}, ça ne fait plus envie.'

      - altText: 'Dans la cuisine, {{.Child}} s’agenouille pour un câlin. Le petit {{.Companion}} accourt.'
        2-3: '« Un câlin, petit {{.Companion}} ! » Un tour, deux tours… SLURP !'
        4-5: '« Fais le câlin, toi », dit {{.Child}} au petit {{.Companion}}. Un tour, deux tours et… SLURP ! Bien trop mouillé.'
        6-8: '{{.Child}} trouve un remplaçant. « À toi, petit {{.Companion}} ! Un tour, deux tours et… » SLURP ! C’est gentil, mais bien trop mouillé.'
        word: 'Et il dit très mal « {{.Item}} ».'

      - altText: 'La nuit, {{.Child}} serre l’écharpe, les yeux fermés. Le petit {{.Companion}} dort.'
        2-3: 'Brrr ! {{.Child}} prend l’écharpe. Un tour, deux tours… CÂLIN !'
        4-5: 'Brrr ! Le soir, {{.Child}} essaie l’écharpe. Un tour, deux tours et… « Oh ! Le câlin est DEDANS ! »'
        6-8: 'Le soir, {{.Child}} frissonne et prend l’écharpe. Tant de mailles ! Toutes pour moi ? Un tour, deux tours… Le câlin est DEDANS !'
        place: 'Ça sent bon comme {{.Item}}.'

      - altText: '{{.Child}} serre une lettre très fort, entre les crayons et le petit {{.Companion}} ravi.'
        2-3: '{{.Child}} dessine un grand merci. Et pour la lettre… CÂLIN !'
        4-5: '{{.Child}} dessine une lettre pour dire merci. Un tour de crayon, deux tours et, à glisser dedans… CÂLIN !'
        6-8: '« Merci pour chaque maille, écrit {{.Child}}. Mais toi, qui te câline ? » Alors, dans la lettre, un gros… CÂLIN !'
        person: '« Un de ma part ! » dit {{.Item}}.'
        word: 'Tout en bas, on lit : « {{.Item}} ».'
        place: 'Au dos, on reconnaît {{.Item}}.'

      - altText: 'Au coucher du soleil, {{.Child}} retrouve {{.Helper}}. La lettre est à côté.'
        2-3: 'Plein de dodos plus tard, revoilà {{.Helper}} ! CÂLIN !'
        4-5: 'Plein de dodos plus tard… toc, toc ! « J’ai usé ta lettre, dit {{.Helper}}. Tu me la recharges ? » CÂLIN !'
        6-8: 'Bien des dodos plus tard, revoilà {{.Helper}}, avec une lettre toute froissée. « Elle a servi chaque jour. Tu la recharges ? » Un tour, deux tours… CÂLIN !'
