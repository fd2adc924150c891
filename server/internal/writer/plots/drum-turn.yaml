id: drum-turn
moral: patience
themes: [school]
topics: [music]
companions: [duckling, kitten, rabbit, puppy]
helperCreatures: [bear, lion]
settings: [classroom]

scenes:
  - sky: morning
    shot: wide
    figures:
      - {role: child, pose: cheer, expression: happy}
      - {creature: monkey, mood: calm}
      - {creature: elephant, mood: calm}
      - {prop: drum}
  - sky: morning
    shot: medium
    person: {pose: stand, expression: smile, mood: calm}
    figures:
      - {role: child, pose: stand, expression: cross}
      - {prop: drum}
      - {creature: elephant, mood: happy, facing: left}
  - sky: morning
    shot: medium
    figures:
      - {role: child, pose: run, expression: worried}
      - {prop: drum}
      - {creature: monkey, mood: surprised, facing: left}
  - sky: afternoon
    shot: medium
    helper: {pose: sit, expression: smile, mood: calm}
    figures:
      - {role: child, pose: sit, expression: wonder}
      - {prop: drum}
      - {role: companion, mood: happy, facing: left}
  - sky: afternoon
    shot: wide
    figures:
      - {creature: elephant, mood: happy}
      - {role: child, pose: kneel, expression: laugh}
      - {prop: drum}
      - {role: companion, mood: happy, facing: left}
  - setting: schoolyard
    sky: sunset
    shot: medium
    person: {pose: walk, expression: happy, mood: walking}
    figures:
      - {role: child, pose: walk, expression: content}
      - {role: companion, mood: walking}

languages:
  en:
    title: '{{.Child}} and the Very Last Turn'
    closingQuestion: 'Can you tap a beat for me? I’ll listen, then tap it back.'
    settingPhrases:
      classroom: 'In the classroom'
    pages:
      - altText: '{{.Setting}}, {{.Child}} is in line for a drum, behind a monkey and an elephant.'
        2-3: 'A drum! “Me next?” No. {{.Child}} was last.'
        4-5: 'The class had a new drum! “Me next? Me next?” But {{.Child}} was last in line.'
        6-8: 'The class had a new drum, and {{.Child}}’s fingers itched to play it. “Me next?” But somebody has to be last in line.'
        word: 'The drum was called “{{.Item}}”.'
        place: 'Did the line reach {{.Item}}?'

      - altText: 'The elephant plays the drum. {{.Child}} waits, frowning.'
        2-3: 'Elephant went BOOM… BOOM… So slow! “Me next?”'
        4-5: 'Elephant went first. BOOM… and, after a while… BOOM. “Me next?” No, Monkey next.'
        6-8: 'Elephant played BOOM. Then Elephant had a little think. Then Elephant played BOOM. “Me next?” groaned {{.Child}}. No, Monkey next.'
        person: 'Between booms, {{.Item}} yawned.'
        word: 'Even “{{.Item}}” didn’t help.'
        place: 'Time enough to visit {{.Item}}!'

      - altText: '{{.Child}} rushes at the drum, and the monkey stops in surprise.'
        2-3: 'Monkey went tippy-tap. “ME NEXT!” Oops! Monkey started again.'
        4-5: 'Tippy-tappy went Monkey. {{.Child}} rushed up. “ME NEXT!” “Oh, I’ve lost my place,” said Monkey. “I’ll start again.”'
        6-8: 'Tippy-tappy, tippy-tappy. Monkey had nearly finished when {{.Child}} barged up. “ME NEXT!” “Now I’ve lost my place,” said Monkey. “From the beginning!”'

      - altText: '{{.Child}} sits and listens beside {{.Helper}}, while a little {{.Companion}} plays the drum.'
        2-3: '“Listen while you wait,” said {{.Helper}}. Pom, went the {{.Companion}}.'
        4-5: '“Your ears can have a turn now,” said {{.Helper}}. So {{.Child}} listened. Pom, went the little {{.Companion}}.'
        6-8: '“Your ears needn’t wait,” said {{.Helper}}. So {{.Child}} sat and listened. Pom, went the little {{.Companion}}. Ooh. That would fit nicely after a tippy-tappy…'

      - altText: '{{.Child}} plays the drum while the elephant and the little {{.Companion}} dance.'
        2-3: '{{.Child}}’s turn! BOOM, tippy-tap, pom! Everybody’s song!'
        4-5: '{{.Child}} let the last pom finish. “Me now!” BOOM, tippy-tappy, pom! It was everybody’s beat at once!'
        6-8: '{{.Child}} let the last pom finish. Then: BOOM, tippy-tappy, pom! “That’s my bit!” cried everyone. Only the last in line could play that song.'

      - altText: '{{.Child}} and the little {{.Companion}} walk out of school at sunset.'
        2-3: 'And tomorrow? “Me LAST!” said {{.Child}}. Pom.'
        4-5: '“Do you want to go first tomorrow?” asked the {{.Companion}}. “No, thanks,” said {{.Child}}. “Me last!”'
        6-8: 'Boom, tippy-tappy, pom, they marched home. “Go first tomorrow,” said the {{.Companion}}. “No, thanks,” said {{.Child}}. “Me last!”'
        person: 'Even {{.Item}} walked in time.'
        word: 'The song had one word: “{{.Item}}”.'
        place: 'They boomed right past {{.Item}}.'

  hi:
    title: '{{.Child}} की सबसे आख़िरी बारी'
    closingQuestion: 'कोई ताल बजाकर सुनाओ! फिर वही ताल मैं बजाऊँ?'
    settingPhrases:
      classroom: 'कक्षा में'
    pages:
      - altText: '{{.Setting}} ढोल की कतार लगी है। हाथी और बंदर के पीछे {{.Child}} की जगह है।'
        2-3: 'नया ढोल! “अब मेरी बारी?” नहीं, {{.Child}} सबसे पीछे।'
        4-5: '{{.Setting}} नया ढोल आया! “अब मेरी बारी? अब मेरी बारी?” पर {{.Child}} {{selectForm .Child "सबसे पीछे थी" "सबसे पीछे था" "का नंबर आख़िरी था"}}।'
        6-8: '{{.Setting}} नया ढोल आया। {{.Child}} की उँगलियाँ मचल उठीं। “अब मेरी बारी? अब मेरी बारी?” पर कतार में किसी को तो आख़िरी होना ही था।'
        word: 'ढोल का नाम था “{{.Item}}”।'
        place: '“इतने में तो {{.Item}} घूम आऊँ!”'

      - altText: 'हाथी ढोल बजा रहा है। {{.Child}} ने मुँह फुला रखा है।'
        2-3: 'हाथी ने बजाया ढम… ढम… “अब मेरी बारी?”'
        4-5: 'पहले हाथी। ढम… और बड़ी देर बाद… ढम। “अब मेरी बारी?” नहीं, अब बंदर की।'
        6-8: 'हाथी ने बजाया, ढम। फिर हाथी ने कुछ सोचा। फिर बजाया, ढम। {{.Child}} ने खीझकर पूछा, “अब मेरी बारी?” नहीं, अब बंदर की।'
        person: '{{.Item}} को तो जम्हाई आ गई।'
        word: 'बीच में दस बार “{{.Item}}” कह लो!'
        place: 'कोई {{.Item}} घूम आए, तब अगला ढम!'

      - altText: '{{.Child}} ने ढोल की ओर दौड़ लगाई है। बंदर चौंककर रुक गया है।'
        2-3: 'बंदर ने बजाया तिरकिट। “मेरी बारी!” उफ़, वह ताल भूल गया!'
        4-5: 'बंदर बजाए तिरकिट-तिरकिट। {{.Child}} {{selectForm .Child "बीच में कूदी" "बीच में कूदा" "ने बीच में टोका"}}, “मेरी बारी!” बंदर बोला, “लो, भूल गया। फिर शुरू से!”'
        6-8: 'तिरकिट-तिरकिट! बंदर की ताल पूरी होने ही वाली थी कि {{.Child}} ने टोक दिया, “मेरी बारी!” बंदर बोला, “लो, गिनती भूल गया। फिर शुरू से!”'

      - altText: 'नन्हा {{.Companion}} ढोल बजा रहा है। {{.Child}} और {{.Helper}} के कान उसी ओर हैं।'
        2-3: '{{.Companion.Oblique}} ने बजाया टुम। {{.Helper}} ने कहा, “सुनो!”'
        4-5: '{{.Helper}} ने कहा, “कानों की बारी तो अभी है!” {{.Child}} ने ध्यान से सुना। नन्हे {{.Companion.Oblique}} ने बजाया, टुम।'
        6-8: '{{.Helper}} ने कहा, “कानों की कोई कतार नहीं होती।” {{.Child}} ने बैठकर सुना। {{.Companion.Oblique}} ने बजाया, टुम। अरे, यह तो तिरकिट के बाद खूब जमेगा!'

      - altText: '{{.Child}} ने ढोल पर थाप दी है। हाथी और नन्हा {{.Companion}} नाच रहे हैं।'
        2-3: 'अब {{.Child}} की बारी! ढम, तिरकिट, टुम! सब नाचे!'
        4-5: '{{.Child}} ने आख़िरी टुम पूरा होने दिया। फिर, ढम, तिरकिट, टुम! सबकी ताल एक साथ!'
        6-8: '{{.Child}} ने आख़िरी टुम पूरा होने दिया। फिर, ढम, तिरकिट, टुम! सब बोले, “इसमें मेरी ताल है!” यह धुन तो सबको सुनकर ही बन सकती थी।'

      - altText: 'शाम को {{.Child}} और नन्हा {{.Companion}} स्कूल से निकल रहे हैं।'
        2-3: 'और कल? {{.Child}} ने कहा, “मेरी बारी सबसे बाद में!”'
        4-5: '{{.Companion.Oblique}} ने पूछा, “कल पहली बारी चाहिए?” {{.Child}} {{selectForm .Child "हँसी" "हँसा" "ने हँसकर कहा"}}, “नहीं, मेरी बारी सबसे बाद में!”'
        6-8: 'ढम, तिरकिट, टुम! छुट्टी हुई। {{.Companion}} बोला, “कल पहली बारी तुम्हारी।” {{.Child}} {{selectForm .Child "हँसी" "हँसा" "ने हँसकर कहा"}}, “नहीं, मेरी सबसे बाद में!”'
        person: '{{.Item}} ने भी कदम मिलाए।'
        word: 'धुन का एक ही बोल था: “{{.Item}}”।'
        place: 'इसी ताल पर {{.Item}} देखने चलें?'

  ml:
    title: '{{.Child}} കൊട്ടിയ അവസാനത്തെ താളം'
    closingQuestion: 'ഒരു താളം കൊട്ടിക്കേൾപ്പിക്കാമോ? കേട്ടിട്ട് ഞാനും അതുപോലെ കൊട്ടാം.'
    settingPhrases:
      classroom: 'ക്ലാസ്സിൽ'
    pages:
      - altText: '{{.Setting}} ചെണ്ട കൊട്ടാനുള്ള വരിയിൽ ആനയ്ക്കും കുരങ്ങനും പിന്നിൽ {{.Child}} നിൽക്കുന്നു.'
        2-3: 'പുത്തൻ ചെണ്ട! “ഇനി ഞാനാണോ?” അല്ല, {{.Child}} ഏറ്റവും പിന്നിൽ.'
        4-5: '{{.Setting}} പുത്തൻ ചെണ്ട! “ഇനി ഞാനാണോ? ഇനി ഞാനാണോ?” പക്ഷേ {{.Child}} വരിയിൽ ഏറ്റവും പിന്നിലാണ്.'
        6-8: '{{.Setting}} പുത്തൻ ചെണ്ട! കൊട്ടാൻ കൈ തരിച്ച് {{.Child}} ചോദിച്ചു: “ഇനി ഞാനാണോ?” പക്ഷേ വരിയിൽ ആരെങ്കിലും അവസാനമാകണമല്ലോ.'
        word: 'ചെണ്ടയുടെ പേര് “{{.Item}}”.'
        place: 'വരി {{.Item}} വരെയുണ്ടെന്നു തോന്നി!'

      - altText: 'ആന ചെണ്ട കൊട്ടുന്നു. {{.Child}} മുഖം വീർപ്പിച്ചു നിൽക്കുന്നു.'
        2-3: 'ആന കൊട്ടി: ധിം… ധിം… “ഇനി ഞാനാണോ?”'
        4-5: 'ആദ്യം ആന. ധിം… കുറേ കഴിഞ്ഞ്… ധിം. “ഇനി ഞാനാണോ?” അല്ല, ഇനി കുരങ്ങൻ.'
        6-8: 'ആന കൊട്ടി: ധിം. പിന്നെ ആന ഒന്നാലോചിച്ചു. പിന്നെയും കൊട്ടി: ധിം. “ഇനി ഞാനാണോ?” {{.Child}} ചിണുങ്ങി. അല്ല, ഇനി കുരങ്ങൻ.'
        person: 'അതിനിടെ {{.Item}} കോട്ടുവായിട്ടു.'
        word: 'ഇടയ്ക്ക് പത്തു വട്ടം “{{.Item}}” പറയാം!'
        place: 'ആ നേരംകൊണ്ട് {{.Item}} കണ്ടുവരാം!'

      - altText: '{{.Child}} ചെണ്ടയ്ക്കു നേരെ ഓടുന്നു. കുരങ്ങൻ ഞെട്ടി നിർത്തുന്നു.'
        2-3: 'കുരങ്ങൻ കൊട്ടി: തകതക! “ഇനി ഞാൻ!” അയ്യോ, താളം തെറ്റി!'
        4-5: 'കുരങ്ങൻ കൊട്ടി: തകതക. {{.Child}} ഇടയ്ക്കു ചാടി: “ഇനി ഞാൻ!” “അയ്യോ, താളം തെറ്റി. ആദ്യം മുതൽ!”'
        6-8: 'തകതക, തകതക! കുരങ്ങൻ തീർക്കാറായപ്പോൾ {{.Child}} ഇടയ്ക്കു ചാടി: “ഇനി ഞാൻ!” കുരങ്ങൻ തല ചൊറിഞ്ഞു: “എണ്ണം തെറ്റി. ഇനി ആദ്യം മുതൽ!”'

      - altText: '{{.Companion}} ചെണ്ട കൊട്ടുന്നു. {{.Child}} കേട്ടിരിക്കുന്നു. {{.Helper}} അടുത്തുണ്ട്.'
        2-3: '{{.Companion}} കൊട്ടി: തോം. {{.Helper}} പറഞ്ഞു: “കേൾക്കൂ!”'
        4-5: '{{.Helper}} പറഞ്ഞു: “ഇപ്പോൾ ചെവിയുടെ ഊഴമാ.” {{.Child}} കാതോർത്തു. {{.Companion}} കൊട്ടി: തോം.'
        6-8: '{{.Helper}} പറഞ്ഞു: “കേൾക്കാൻ വരി നിൽക്കണ്ടല്ലോ.” {{.Child}} കാതോർത്തു. {{.Companion}} കൊട്ടി: തോം. ഹായ്, തകതക കഴിഞ്ഞ് ഇതു നന്നായി ചേരും!'

      - altText: '{{.Child}} ചെണ്ട കൊട്ടുന്നു. ആനയ്ക്കൊപ്പം {{.Companion}} തുള്ളുന്നു.'
        2-3: 'ഇനി {{.Child}}! ധിം, തകതക, തോം! എല്ലാവരും തുള്ളി!'
        4-5: 'അവസാനത്തെ തോം തീരുംവരെ {{.Child}} കാത്തു. പിന്നെ, ധിം, തകതക, തോം! എല്ലാവരുടെയും താളം ഒന്നിച്ച്!'
        6-8: 'അവസാനത്തെ തോം തീരുംവരെ {{.Child}} കാത്തു. പിന്നെ, ധിം, തകതക, തോം! “എന്റെ താളം!” എല്ലാവരും തുള്ളി. എല്ലാം കേട്ടയാൾക്കേ ഈ മേളം പറ്റൂ!'

      - altText: 'വൈകുന്നേരം {{.Child}} സ്കൂളിൽ നിന്നു മടങ്ങുന്നു. {{.Companion}} കൂടെ നടക്കുന്നു.'
        2-3: 'നാളെയോ? {{.Child}} പറഞ്ഞു: “ഞാൻ അവസാനം മതി!”'
        4-5: '{{.Companion}} ചോദിച്ചു: “നാളെ ആദ്യം കൊട്ടണോ?” {{.Child}} ചിരിച്ചു: “വേണ്ട, ഞാൻ അവസാനം മതി!”'
        6-8: 'ഗേറ്റുവരെ കാലുകൾ താളമിട്ടു: ധിം, തകതക, തോം. {{.Companion}} പറഞ്ഞു: “നാളെ നീ ആദ്യം.” {{.Child}} ചിരിച്ചു: “വേണ്ട, ഞാൻ അവസാനം മതി!”'
        person: '{{.Item}} പോലും താളത്തിൽ നടന്നു.'
        word: 'കൂടെയൊരു പാട്ടും: “{{.Item}}!”'
        place: 'ഈ താളത്തിൽ {{.Item}} വരെ നടക്കാം!'

  fr:
    title: '{{.Child}} et le tambour de la classe'
    closingQuestion: 'Tu me tapes un rythme ? J’écoute, et après, c’est mon tour.'
    settingPhrases:
      classroom: 'Dans la classe'
    pages:
      - altText: '{{.Setting}}, {{.Child}} fait la queue pour le tambour, derrière un singe et un éléphant.'
        2-3: 'Un tambour ! « C’est à moi ? » Non, {{.Child}} est tout au bout.'
        4-5: 'La classe a un tambour neuf ! « C’est à moi ? C’est à moi ? » Mais {{.Child}} est au bout de la file.'
        6-8: 'Un tambour neuf ! {{.Child}} a des fourmis dans les doigts. « C’est à moi ? » Hélas, il faut bien quelqu’un au bout de la file.'
        word: 'Le tambour s’appelle « {{.Item}} ».'
        place: 'La file passe par {{.Item}} !'

      - altText: 'L’éléphant joue du tambour. {{.Child}} attend en boudant.'
        2-3: 'L’éléphant fait BOUM… BOUM… « C’est à moi ? »'
        4-5: 'D’abord, l’éléphant. BOUM… et, bien plus tard… BOUM. « C’est à moi ? » Non, c’est au singe.'
        6-8: 'L’éléphant fait BOUM. Puis il réfléchit. Longtemps. Puis il refait BOUM. « C’est à moi ? » gémit {{.Child}}. Non, au singe.'
        person: 'Entre deux boums, {{.Item}} bâille.'
        word: 'On a dit dix fois « {{.Item}} » !'
        place: 'On aurait le temps de voir {{.Item}} !'

      - altText: '{{.Child}} se précipite vers le tambour. Le singe s’arrête, surpris.'
        2-3: 'Le singe fait ratata. « À MOI ! » Zut, il recommence.'
        4-5: 'Ratata, fait le singe. {{.Child}} fonce : « À MOI ! » « Zut, je ne sais plus où j’en suis. Je recommence ! »'
        6-8: 'Ratata, ratata. Le singe a presque fini quand {{.Child}} fonce : « À MOI ! » « Zut, dit le singe, je ne sais plus où j’en suis. Depuis le début ! »'

      - altText: 'Un petit {{.Companion}} joue du tambour. {{.Child}} écoute, et {{.Helper}} aussi.'
        2-3: 'Le petit {{.Companion}} fait pom. « Écoute », dit {{.Helper}}.'
        4-5: '« C’est le tour de tes oreilles », dit {{.Helper}}. Alors {{.Child}} écoute. Pom, fait le petit {{.Companion}}.'
        6-8: '« Les oreilles ne font pas la queue », dit {{.Helper}}. Alors {{.Child}} écoute. Pom, fait le petit {{.Companion}}. Tiens ! Ça irait bien après un ratata…'

      - altText: '{{.Child}} joue du tambour. L’éléphant et le petit {{.Companion}} dansent.'
        2-3: 'Enfin, {{.Child}} joue ! BOUM, ratata, pom ! On danse !'
        4-5: '{{.Child}} laisse finir le dernier pom. « C’est à moi ! » BOUM, ratata, pom ! Tous les rythmes à la fois !'
        6-8: '{{.Child}} laisse finir le dernier pom. Et là : BOUM, ratata, pom ! « C’est mon morceau ! » crie chacun. Pour jouer ça, il fallait passer après tout le monde.'

      - altText: 'Le soir, {{.Child}} sort de l’école avec le petit {{.Companion}}.'
        2-3: 'Et demain ? « Moi, à la fin ! » dit {{.Child}}.'
        4-5: '« Demain, tu veux commencer ? » demande le petit {{.Companion}}. « Non merci, dit {{.Child}}. Moi, je passe à la fin ! »'
        6-8: 'Boum, ratata, pom, on rentre. « Demain, tu commences ? » dit le petit {{.Companion}}. « Non, dit {{.Child}}. Moi, à la fin ! »'
        person: 'Même {{.Item}} marche en rythme.'
        word: 'Et on chante : « {{.Item}} ! »'
        place: 'On défile devant {{.Item}}.'
