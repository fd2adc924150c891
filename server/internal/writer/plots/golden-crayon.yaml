id: golden-crayon
moral: sharing
themes: [school, dragons, familiar_words]
topics: [painting]
companions: [dragon, monkey, rabbit, robot]
helperCreatures: [bear, elephant]
settings: [classroom, library, schoolyard]

scenes:
  - sky: morning
    shot: close
    figures:
      - {role: child, pose: hold, expression: wonder, heldProp: crayon}
      - {prop: crayons}
  - sky: morning
    shot: medium
    person: {pose: stand, expression: smile, mood: calm}
    figures:
      - {role: companion, mood: sad}
      - {prop: easel-blank}
      - {role: child, pose: hug, expression: determined, heldProp: crayon, facing: left}
  - sky: afternoon
    shot: medium
    helper: {pose: stand, expression: thoughtful, mood: surprised}
    figures:
      - {role: child, pose: point, expression: cross, heldProp: crayon}
      - {prop: easel-gold}
  - sky: afternoon
    shot: close
    figures:
      - {role: child, pose: hug, expression: thoughtful, heldProp: crayon}
      - {role: companion, mood: asleep, facing: left}
  - sky: afternoon
    shot: medium
    person: {pose: wave, expression: laugh, mood: happy}
    figures:
      - {role: child, pose: offer, expression: happy, heldProp: crayon}
      - {role: companion, mood: happy, facing: left}
      - {prop: easel-painted}
  - sky: sunset
    shot: wide
    figures:
      - {role: companion, mood: calm}
      - {prop: easel-painted}
      - {role: child, pose: hold, expression: laugh, heldProp: drawing, facing: left}

languages:
  en:
    title: '{{.Child}} and the Golden Crayon'
    wordTitle: 'A Golden Word: “{{.Item}}”'
    closingQuestion: 'What would you draw with a golden crayon? Who would you pass it to next?'
    settingPhrases:
      classroom: 'In the classroom'
      library: 'In the library'
      schoolyard: 'In the schoolyard'
    pages:
      - altText: '{{.Setting}}, {{.Child}} gazes at a golden crayon.'
        2-3: 'A golden crayon! {{.Child}} drew. Scribble, scrabble, shine!'
        4-5: 'Lots of crayons, but only one was gold. And {{.Child}} had it! Scribble, scrabble, shine!'
        6-8: 'The class had nine blue crayons, six red, and just ONE gold. Today, at last, {{.Child}} had it. Scribble, scrabble, shine!'
        word: 'First, a golden word: “{{.Item}}”.'
        place: 'First came {{.Item}}, all in gold.'
        wordThread: 'First, a golden word: “{{.Item}}”.'

      - altText: 'A little {{.Companion}} waits by an easel. {{.Child}} keeps hold of the crayon.'
        2-3: '“My turn?” asked the little {{.Companion}}. “I’m not finished!”'
        4-5: '“May I have it for my sun?” asked the little {{.Companion}}. “I’m not finished!” Scribble, scrabble, scribble.'
        6-8: '“May I borrow it? My picture needs a sun,” said the little {{.Companion}}. But crayons get used up. “I’m not finished,” said {{.Child}}.'
        person: 'Next in line was {{.Item}}.'
        word: 'Not before writing “{{.Item}}”!'
        place: 'There was still {{.Item}} to draw!'
        wordThread: 'Not before writing “{{.Item}}”!'

      - altText: '{{.Child}} frowns at a big golden blob on the easel, while {{.Helper}} looks puzzled.'
        2-3: 'Gold, gold, ALL gold. “A pancake?” asked {{.Helper}}. No!'
        4-5: '{{.Child}} drew a gold cat, a gold boat, a gold sea. “What a lovely pancake,” said {{.Helper}}.'
        6-8: 'To stay not finished, {{.Child}} drew a gold cat, a gold boat, a gold sea. “What a lovely pancake,” said {{.Helper}}.'
        wordThread: 'Even “{{.Item}}” got lost in the gold.'

      - altText: '{{.Child}} holds the crayon and looks at the little {{.Companion}}, who has fallen asleep.'
        2-3: 'The little {{.Companion}} waited, and waited… and fell asleep.'
        4-5: 'The little {{.Companion}} had curled up. “No sun, so it’s still night in my picture.” Oh, thought {{.Child}}.'
        6-8: '“It’s still night in my picture,” yawned the little {{.Companion}}. One stub was left. Enough for more pancake. Or one morning.'
        wordThread: 'Who would see “{{.Item}}” in the dark?'

      - altText: '{{.Child}} offers the crayon. The little {{.Companion}}’s picture now has a bright sun and a rainbow.'
        2-3: '“Your turn!” said {{.Child}}. Scribble, scrabble… a golden SUN!'
        4-5: '“Wake up! Your turn,” said {{.Child}}. Scribble, scrabble, SHINE! Up came a big, golden sun.'
        6-8: '“Wake up,” said {{.Child}}. “It’s time for sunrise.” Scribble, scrabble, SHINE! “Now try my red,” beamed the little {{.Companion}}.'
        person: '“Good morning!” called {{.Item}}.'
        word: 'The whole picture sang, “{{.Item}}!”'
        place: 'It even lit up {{.Item}}.'
        wordThread: 'The whole picture sang, “{{.Item}}!”'

      - altText: '{{.Child}} shows a colourful drawing of two friends and a heart, next to the little {{.Companion}}’s picture.'
        2-3: 'Two pictures. Two friends. Scribble, scrabble, shine!'
        4-5: '{{.Child}} drew two friends, in every colour. The crayon was tiny now. But look how far it shone!'
        6-8: '{{.Child}} drew two friends, a red heart and no pancake. The gold crayon was all gone. Or rather, it was everywhere.'
        wordThread: 'They both signed it “{{.Item}}”.'

  hi:
    title: '{{.Child}} और सुनहरा रंग'
    wordTitle: 'सुनहरे अक्षरों में “{{.Item}}”'
    closingQuestion: 'सुनहरे रंग से क्या बनाने का मन है? उसके बाद वह रंग किसे मिलेगा?'
    settingPhrases:
      classroom: 'कक्षा में'
      library: 'पुस्तकालय में'
      schoolyard: 'स्कूल के आँगन में'
    pages:
      - altText: '{{.Setting}} {{.Child}} के हाथ में सुनहरा क्रेयॉन है।'
        2-3: '{{.Child}} को मिला सुनहरा रंग। घिस-घिस, चम-चम!'
        4-5: 'डिब्बे में रंग तो ढेर थे, पर सुनहरा बस एक। और वह मिला {{.Child}} को! घिस-घिस, चम-चम!'
        6-8: 'कक्षा में नौ नीले रंग थे, छह लाल, और सुनहरा सिर्फ़ एक। आज आख़िर वह {{.Child}} के हाथ लगा। घिस-घिस, चम-चम!'
        word: 'पहला सुनहरा शब्द: “{{.Item}}”।'
        place: 'पहले क्या बनाएँ? हाँ, {{.Item}}!'
        wordThread: 'पहला सुनहरा शब्द: “{{.Item}}”।'

      - altText: 'नन्हा {{.Companion}} अपने कागज़ के पास खड़ा है। {{.Child}} ने रंग कसकर पकड़ा है।'
        2-3: 'नन्हा {{.Companion}} बोला, “मेरी बारी?” {{.Child}} ने कहा, “अभी नहीं!”'
        4-5: 'नन्हा {{.Companion}} बोला, “मुझे सूरज बनाना है। रंग मिलेगा?” “अभी काम बाकी है!” घिस-घिस, घिस-घिस।'
        6-8: 'नन्हा {{.Companion}} बोला, “मुझे सूरज बनाना है। रंग मिलेगा?” पर रंग तो घिस जाता है! {{.Child}} ने कहा, “अभी काम बाकी है।”'
        person: '{{.Item}} को भी बारी का इंतज़ार था।'
        word: 'अभी तो “{{.Item}}” भी लिखना था!'
        place: '“अभी तो {{.Item}} भी बाकी है!”'
        wordThread: 'अभी तो “{{.Item}}” भी लिखना था!'

      - altText: 'गोल सुनहरे धब्बे वाली तस्वीर के पास {{.Child}} ने मुँह फुलाया है। {{.Helper}} के चेहरे पर उलझन है।'
        2-3: '{{.Child}} ने सब सुनहरा कर दिया! {{.Helper}} ने पूछा, “यह पापड़ है?” नहीं!'
        4-5: '{{.Child}} ने सुनहरी नदी में सुनहरी नाव पर सुनहरी बिल्ली बनाई। {{.Helper}} ने कहा, “वाह, क्या पापड़ है!”'
        6-8: '{{.Child}} ने और बनाया: सुनहरी नदी, सुनहरी नाव, उसमें सुनहरी बिल्ली। {{.Helper}} ने गौर से देखा, “वाह, क्या पापड़ है!”'
        wordThread: '“{{.Item}}” भी उसी में खो गया।'

      - altText: '{{.Child}} के हाथ में रंग है। नन्हा {{.Companion}} सो गया है।'
        2-3: 'बारी आई ही नहीं। नन्हा {{.Companion}} सो गया। ओह!'
        4-5: 'नन्हा {{.Companion}} लेट गया, “सूरज नहीं, तो मेरी तस्वीर में अभी रात है।” {{.Child}} का हाथ रुक गया।'
        6-8: '{{.Companion}} ऊँघते हुए बोला, “मेरी तस्वीर में तो अभी रात है।” {{.Child}} ने बचा टुकड़ा देखा। इससे और पापड़ बने, या एक सुबह?'
        wordThread: 'अँधेरे में “{{.Item}}” कौन पढ़ेगा?'

      - altText: '{{.Child}} ने रंग आगे बढ़ाया है। नन्हे {{.Companion.Oblique}} की तस्वीर में सूरज और इंद्रधनुष हैं।'
        2-3: '{{.Child}} ने कहा, “तुम्हारी बारी!” घिस-घिस, चम-चम! सूरज निकला!'
        4-5: '{{.Child}} ने कहा, “उठो, तुम्हारी बारी!” घिस-घिस, चम-चम! बड़ा-सा सुनहरा सूरज निकल आया।'
        6-8: '{{.Child}} ने कहा, “उठो, सूरज उगाना है!” घिस-घिस, चम-चम! नन्हा {{.Companion}} खिल उठा, “अब तुम मेरा लाल रंग लो!”'
        person: '{{.Item}} ने कहा, “लो, सुबह हो गई!”'
        word: 'सूरज ने उठते ही गाया, “{{.Item}}!”'
        place: 'ऐसी धूप कि {{.Item}} भी चमक उठे!'
        wordThread: 'सूरज ने उठते ही गाया, “{{.Item}}!”'

      - altText: '{{.Child}} के हाथ में दो दोस्तों और दिल वाली तस्वीर है। पास में नन्हा {{.Companion}} है।'
        2-3: 'दो तस्वीरें, दो दोस्त। घिस-घिस, चम-चम!'
        4-5: '{{.Child}} ने कई रंगों से दो दोस्त बनाए। सुनहरा रंग ज़रा-सा बचा था, पर चमक दोनों तस्वीरों में थी!'
        6-8: '{{.Child}} की नई तस्वीर में दो दोस्त थे, लाल दिल था, पापड़ एक भी नहीं। सुनहरा रंग ख़त्म? नहीं, वह तो हर तरफ़ था!'
        wordThread: 'नीचे दोनों ने लिखा, “{{.Item}}”।'

  ml:
    title: '{{.Child}} എടുത്ത സ്വർണക്രയോൺ'
    wordTitle: 'സ്വർണനിറത്തിൽ “{{.Item}}”'
    closingQuestion: 'സ്വർണക്രയോൺ കിട്ടിയാൽ എന്തു വരയ്ക്കും? പിന്നെ അത് ആർക്കു കൊടുക്കും?'
    settingPhrases:
      classroom: 'ക്ലാസ്മുറിയിൽ'
      library: 'വായനശാലയിൽ'
      schoolyard: 'സ്കൂൾമുറ്റത്ത്'
    pages:
      - altText: '{{.Setting}} {{.Child}} സ്വർണക്രയോൺ നോക്കിനിൽക്കുന്നു.'
        2-3: 'സ്വർണക്രയോൺ! {{.Child}} വരച്ചു. കുനുകുനാ, മിനുമിനാ!'
        4-5: 'ക്രയോൺ ഒരുപാടുണ്ട്. സ്വർണനിറം ഒന്നുമാത്രം. {{.Child}} അതെടുത്തു! കുനുകുനാ, മിനുമിനാ!'
        6-8: 'ക്ലാസിൽ നീല ക്രയോൺ ഒമ്പത്, ചുവപ്പ് ആറ്, സ്വർണം ഒന്നുമാത്രം. ഇന്ന് {{.Child}} അതു കൈക്കലാക്കി. കുനുകുനാ, മിനുമിനാ!'
        word: 'ആദ്യം “{{.Item}}” എന്നെഴുതി.'
        place: 'ആദ്യം {{.Item}} വരച്ചു.'
        wordThread: 'ആദ്യം “{{.Item}}” എന്നെഴുതി.'

      - altText: 'ചിത്രപ്പലകയ്ക്കരികിൽ {{.Companion}} കാത്തുനിൽക്കുന്നു. {{.Child}} ക്രയോൺ വിടുന്നില്ല.'
        2-3: '{{.Companion}} ചോദിച്ചു: “തരുമോ?” {{.Child}} കൊടുത്തില്ല.'
        4-5: '{{.Companion}} ചോദിച്ചു: “സൂര്യനെ വരയ്ക്കാൻ ഒന്നു തരുമോ?” “കഴിഞ്ഞിട്ടില്ല!” കുനുകുനാ, കുനുകുനാ.'
        6-8: '{{.Companion}} ചോദിച്ചു: “സൂര്യനെ വരയ്ക്കാൻ തരുമോ?” കൊടുത്താൽ തേഞ്ഞുപോകില്ലേ? {{.Child}} പറഞ്ഞു: “കഴിഞ്ഞിട്ടില്ല.”'
        person: 'പിന്നിൽ {{.Item}} ഊഴം കാത്തു.'
        word: 'ഇനി “{{.Item}}” എന്നെഴുതണ്ടേ!'
        place: 'ഇനി {{.Item}} വരയ്ക്കണ്ടേ!'
        wordThread: 'ഇനി “{{.Item}}” എന്നെഴുതണ്ടേ!'

      - altText: 'ചിത്രത്തിലാകെ ഒരു സ്വർണവട്ടം. {{.Child}} മുഖം വീർപ്പിക്കുന്നു. {{.Helper}} അമ്പരന്നു നോക്കുന്നു.'
        2-3: '{{.Child}} എല്ലാം സ്വർണനിറമാക്കി! {{.Helper}} ചോദിച്ചു: “ഇതു ദോശയാണോ?” അല്ല!'
        4-5: '{{.Child}} സ്വർണക്കടലിൽ സ്വർണത്തോണിയും സ്വർണപ്പൂച്ചയും വരച്ചു. {{.Helper}} പറഞ്ഞു: “നല്ല ദോശ!”'
        6-8: '{{.Child}} പിന്നെയും വരച്ചു: സ്വർണക്കടൽ, സ്വർണത്തോണി, സ്വർണപ്പൂച്ച. {{.Helper}} സൂക്ഷിച്ചുനോക്കി: “നല്ല നെയ്റോസ്റ്റ്!”'
        wordThread: '“{{.Item}}” പോലും അതിൽ മുങ്ങിപ്പോയി.'

      - altText: '{{.Child}} ക്രയോണും പിടിച്ച് ആലോചിക്കുന്നു. {{.Companion}} ഉറങ്ങിപ്പോയി.'
        2-3: 'കാത്തുകാത്തിരുന്ന് {{.Companion}} ഉറങ്ങിപ്പോയി. അയ്യോ!'
        4-5: '{{.Companion}} ചുരുണ്ടുകിടന്നു: “സൂര്യനില്ലല്ലോ. എന്റെ ചിത്രത്തിൽ രാത്രിയാ.” {{.Child}} വര നിർത്തി.'
        6-8: '“എന്റെ ചിത്രത്തിൽ രാത്രിയാ,” {{.Companion}} മയങ്ങി. {{.Child}} ബാക്കി കഷണം നോക്കി. ഇനിയും ദോശ വേണോ, ഒരു പുലരി വേണോ?'
        wordThread: 'ഇരുട്ടത്ത് “{{.Item}}” ആരു വായിക്കും?'

      - altText: '{{.Child}} ക്രയോൺ നീട്ടുന്നു. {{.Companion}} വരച്ച ചിത്രത്തിൽ സൂര്യനും മഴവില്ലും.'
        2-3: '{{.Child}} ക്രയോൺ കൊടുത്തു. കുനുകുനാ, മിനുമിനാ! സൂര്യനുദിച്ചു!'
        4-5: '{{.Child}} വിളിച്ചു: “എണീക്ക്, ഇനി നീ വരയ്ക്ക്!” കുനുകുനാ, മിനുമിനാ! സ്വർണസൂര്യൻ ഉദിച്ചു.'
        6-8: '{{.Child}} വിളിച്ചു: “എണീക്ക്, സൂര്യനുദിക്കാറായി!” കുനുകുനാ, മിനുമിനാ! {{.Companion}} ചിരിച്ചു: “എന്റെ ചുവപ്പ് നീയെടുത്തോ!”'
        person: '{{.Item}} പറഞ്ഞു: “നേരം വെളുത്തേ!”'
        word: 'സൂര്യൻ ഉണർന്നു പാടി: “{{.Item}}!”'
        place: '{{.Item}} വരെ വെയിൽ പരന്നു.'
        wordThread: 'സൂര്യൻ ഉണർന്നു പാടി: “{{.Item}}!”'

      - altText: 'രണ്ടു കൂട്ടുകാരുടെ ചിത്രവുമായി {{.Child}} നിൽക്കുന്നു. {{.Companion}} അടുത്തുണ്ട്.'
        2-3: 'രണ്ടു ചിത്രം, രണ്ടു കൂട്ടുകാർ. കുനുകുനാ, മിനുമിനാ!'
        4-5: '{{.Child}} പല നിറത്തിൽ രണ്ടു കൂട്ടുകാരെ വരച്ചു. സ്വർണക്രയോൺ തേഞ്ഞു. രണ്ടു ചിത്രവും മിനുമിനാ!'
        6-8: '{{.Child}} രണ്ടു കൂട്ടുകാരെ വരച്ചു. ദോശ ഒന്നുമില്ല! സ്വർണക്രയോൺ തീർന്നോ? ഇല്ല, അത് എല്ലായിടത്തും മിന്നുന്നുണ്ട്.'
        wordThread: 'താഴെ രണ്ടാളും എഴുതി: “{{.Item}}”.'

  fr:
    title: '{{.Child}} et le crayon doré'
    wordTitle: 'Un mot en or : « {{.Item}} »'
    closingQuestion: 'Que dessinerais-tu avec un crayon doré ? À qui le passerais-tu ensuite ?'
    settingPhrases:
      classroom: 'Dans la classe'
      library: 'À la bibliothèque'
      schoolyard: 'Dans la cour de l’école'
    pages:
      - altText: '{{.Setting}}, {{.Child}} admire un crayon doré.'
        2-3: '{{.Child}} a un crayon doré. Gribouille, grabouille, ça brille !'
        4-5: 'Il y a plein de crayons, mais un seul doré. Et c’est {{.Child}} qui l’a ! Gribouille, grabouille, ça brille !'
        6-8: 'La classe a neuf crayons bleus, six rouges et UN doré. Aujourd’hui, {{.Child}} le tient enfin. Gribouille, ça brille !'
        word: 'D’abord, un mot en or : « {{.Item}} ».'
        place: 'Voici d’abord {{.Item}}, tout en or.'
        wordThread: 'D’abord, un mot en or : « {{.Item}} ».'

      - altText: 'Un petit {{.Companion}} attend près d’un chevalet. {{.Child}} garde le crayon.'
        2-3: '« C’est mon tour ? » dit le petit {{.Companion}}. « Je n’ai pas fini ! »'
        4-5: '« Tu me le prêtes, pour mon soleil ? » demande le petit {{.Companion}}. « Je n’ai pas fini ! » Gribouille, grabouille.'
        6-8: '« Tu me le prêtes ? Il me faut un soleil », dit le petit {{.Companion}}. Mais un crayon, ça s’use. « Je n’ai pas fini », dit {{.Child}}.'
        person: 'Derrière, {{.Item}} attend son tour.'
        word: 'Il reste « {{.Item}} » à écrire.'
        place: 'Il reste {{.Item}} à dessiner.'
        wordThread: 'Il reste « {{.Item}} » à écrire.'

      - altText: '{{.Child}} boude devant un gros rond doré. À côté, {{.Helper}} a l’air perplexe.'
        2-3: 'Du doré partout ! « Une crêpe ? » demande {{.Helper}}. Non !'
        4-5: '{{.Child}} dessine un chat doré, dans un bateau doré, sur la mer dorée. « Oh, la belle crêpe ! » dit {{.Helper}}.'
        6-8: 'Pour ne pas finir, {{.Child}} fait un chat doré, dans un bateau doré, sur la mer dorée. « Oh, la belle crêpe ! » dit {{.Helper}}.'
        wordThread: 'Même « {{.Item}} » se perd dans l’or.'

      - altText: '{{.Child}} tient le crayon et regarde le petit {{.Companion}} endormi.'
        2-3: 'Le petit {{.Companion}} attend, attend… et s’endort.'
        4-5: 'Le petit {{.Companion}} s’est couché. « Sans soleil, il fait nuit dans mon dessin. » {{.Child}} s’arrête.'
        6-8: '« Il fait nuit dans mon dessin », bâille le petit {{.Companion}}. Il reste un bout de crayon : de quoi faire une crêpe. Ou un matin.'
        wordThread: 'Qui lirait « {{.Item}} » dans le noir ?'

      - altText: '{{.Child}} tend le crayon. Le dessin du petit {{.Companion}} a maintenant un soleil et un arc-en-ciel.'
        2-3: '« À toi ! » dit {{.Child}}. Gribouille, grabouille… un SOLEIL !'
        4-5: '« Debout, c’est à toi ! » dit {{.Child}}. Gribouille, grabouille, ça BRILLE ! Un beau soleil se lève.'
        6-8: '« Debout, dit {{.Child}}, le soleil va se lever ! » Gribouille, ça BRILLE ! « Prends mon rouge », dit le petit {{.Companion}}, radieux.'
        person: '« Bonjour ! » lance {{.Item}}.'
        word: 'Le dessin chante : « {{.Item}} ! »'
        place: 'Ça éclaire même {{.Item}}.'
        wordThread: 'Le dessin chante : « {{.Item}} ! »'

      - altText: '{{.Child}} montre un dessin de deux amis et d’un cœur, près du petit {{.Companion}}.'
        2-3: 'Deux dessins, deux amis. Gribouille, grabouille, ça brille !'
        4-5: '{{.Child}} dessine deux amis de toutes les couleurs. Le crayon doré est minuscule, mais ça brille partout !'
        6-8: '{{.Child}} dessine deux amis, un cœur rouge et zéro crêpe. Le crayon doré n’est plus nulle part. Ou plutôt, il est partout.'
        wordThread: 'Les artistes signent « {{.Item}} ».'
