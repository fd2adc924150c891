id: tumbling-tower
moral: feelings
themes: [animals, school, family, trains, dragons, familiar_words]
fixedWeather: true
companions: [dragon, engine, puppy, kitten, elephant, monkey, dinosaur, robot, rabbit, bear, lion, calf, duckling]
helperCreatures: [bear, rabbit]
settings: [garden, schoolyard, station, meadow, farm, playground, pond, beach, mountain]

scenes:
  - sky: morning
    shot: wide
    figures:
      - {role: child, pose: reach-up, expression: happy}
      - {prop: blocks-tower}
      - {role: companion, mood: happy, facing: left}
  - sky: morning
    shot: medium
    person: {pose: stand, expression: worried, mood: surprised}
    figures:
      - {role: child, pose: stand, expression: worried}
      - {prop: blocks-fallen}
      - {role: companion, mood: surprised, facing: left}
  - sky: overcast
    shot: close
    figures:
      - {role: child, pose: cheer, expression: cross}
      - {prop: blocks-fallen}
  - sky: overcast
    shot: medium
    helper: {pose: sit, expression: smile, mood: calm}
    figures:
      - {role: child, pose: sit-slumped, expression: cross}
      - {role: companion, mood: sad, facing: left}
  - sky: afternoon
    weather: wind
    shot: close
    person: {pose: sit, expression: content, mood: calm}
    figures:
      - {role: child, pose: sit, expression: content}
      - {role: companion, mood: happy, facing: left}
  - sky: sunset
    shot: wide
    figures:
      - {role: companion, mood: happy}
      - {prop: blocks-tower}
      - {role: child, pose: cheer, expression: laugh, facing: left}

languages:
  en:
    title: '{{.Child}} and the Cloud-Tickler'
    wordTitle: 'The Tower Called “{{.Item}}”'
    closingQuestion: 'Where do you feel it when you get cross? Shall we blow it down together?'
    settingPhrases:
      garden: 'In the garden'
      schoolyard: 'In the schoolyard'
      station: 'At the station'
      meadow: 'In the meadow'
      farm: 'On the farm'
      playground: 'At the playground'
      pond: 'By the pond'
      beach: 'On the beach'
      mountain: 'On the mountain'
    pages:
      - altText: '{{.Setting}}, {{.Child}} reaches up beside a tall tower of blocks. A little {{.Companion}} cheers.'
        2-3: 'Click, clack! {{.Child}} built a tower. Up, up, up!'
        4-5: 'Click, clack, up, up, up! {{.Child}} was building a tower tall enough to tickle a cloud.'
        6-8: 'Click, clack, up, up, up! “My tower,” {{.Child}} told the little {{.Companion}}, “is going to tickle that cloud.”'
        word: 'The tower even had a name: “{{.Item}}”.'
        place: 'The top block could see {{.Item}}!'
        wordThread: 'The tower even had a name: “{{.Item}}”.'

      - altText: 'The blocks lie in a heap. {{.Child}} and the little {{.Companion}} stare at them.'
        2-3: 'Wibble, wobble… CRASH! Down, down, down.'
        4-5: 'Just one more block. Wibble… wobble… CRASH! Down, down, down came the whole tower.'
        6-8: 'Just one more block. The little {{.Companion}} didn’t dare blink. Wibble… wobble… CRASH! A whole morning’s work, in a heap.'
        person: 'The crash made {{.Item}} jump.'
        place: 'One block rolled off towards {{.Item}}.'
        wordThread: 'Quick, a magic word: “{{.Item}}!” Too late.'

      - altText: 'Under a grey sky, {{.Child}} scowls with both arms in the air beside the fallen blocks.'
        2-3: 'Stomp, stomp! {{.Child}}’s grump grew. Up, up, up!'
        4-5: '“Get UP, blocks!” They didn’t. But a hot grump did. Toes, tummy, ears. Up, up, up!'
        6-8: '“Get UP!” roared {{.Child}}. The blocks just lay there. But a hot grump began to climb. Toes, tummy, ears. Up, up, up!'
        word: 'Even “{{.Item}}” came out as a growl.'
        wordThread: 'Even “{{.Item}}” came out as a growl.'

      - altText: '{{.Child}} sits frowning, with {{.Helper}} and the little {{.Companion}} close by.'
        2-3: '“I’m CROSS!” “Yes,” said {{.Helper}}. “What a tall grump!”'
        4-5: '“I’m cross right up to my EARS!” “That’s a tall grump,” said {{.Helper}}. “Does it wobble?”'
        6-8: '“I worked so hard, and I’m CROSS! Right up to my ears!” “That’s a tall grump,” said {{.Helper}}. Hmm, thought {{.Child}}. Tall things wobble.'
        wordThread: 'Poor old Tower “{{.Item}}”.'

      - altText: '{{.Child}} sits breathing slowly in the breeze. The little {{.Companion}} beams.'
        2-3: '{{.Child}} blew. Fooo! Down, down, down went the grump.'
        4-5: '{{.Child}} breathed in, and blew. Fooo, ears. Fooo, tummy. Fooo, toes. Down, down, down came the grump!'
        6-8: '{{.Child}} took a slow breath, and blew. Fooo! Cool ears. Fooo! Soft tummy. Wibble, wobble… down, down, down came the grump!'
        person: '“Fooo!” went {{.Item}}, helping.'
        word: 'The last puff whispered, “{{.Item}}.”'
        place: 'It blew away, past {{.Item}}.'
        wordThread: 'Now the magic word worked: “{{.Item}}!”'

      - altText: 'The tower stands again under pink clouds. {{.Child}} and the little {{.Companion}} cheer.'
        2-3: 'Click, clack, up, up, up! Tickle, tickle, cloud!'
        4-5: 'Click, clack, up went a new tower. Tickle, tickle! The cloud giggled until it turned pink.'
        6-8: 'Click, clack. Calm hands built it again, big blocks first. Did it tickle the cloud? Well, something made it turn pink.'
        wordThread: 'And “{{.Item}}” came out as a laugh!'

  hi:
    title: '{{.Child}} की गुदगुदी मीनार'
    wordTitle: '“{{.Item}}” नाम की मीनार'
    closingQuestion: 'गुस्सा आता है तो तुम्हें कहाँ महसूस होता है? चलो, मिलकर फूँक से उसे उतारें?'
    settingPhrases:
      garden: 'बगीचे में'
      schoolyard: 'स्कूल के आँगन में'
      station: 'स्टेशन पर'
      meadow: 'हरे मैदान में'
      farm: 'खेत के पास'
      playground: 'झूलों के पास'
      pond: 'तालाब किनारे'
      beach: 'समुद्र किनारे'
      mountain: 'पहाड़ पर'
    pages:
      - altText: '{{.Setting}} ब्लॉकों की ऊँची मीनार है। {{.Child}} ने हाथ ऊपर उठाया है। नन्हा {{.Companion}} खुश है।'
        2-3: 'खट, खट! {{.Child}} ने मीनार बनाई। ऊपर, ऊपर, और ऊपर!'
        4-5: 'खट, खट! ऊपर, ऊपर, और ऊपर! {{.Child}} को ऐसी मीनार बनानी थी जो बादल को गुदगुदी कर दे।'
        6-8: 'खट, खट! ऊपर, ऊपर, और ऊपर! {{.Child}} ने नन्हे {{.Companion.Oblique}} से कहा, “देखना, मेरी मीनार बादल को गुदगुदी करेगी!”'
        word: 'मीनार का नाम रखा गया “{{.Item}}”।'
        place: 'ऊपर वाला ब्लॉक तो {{.Item}} देख सकता था!'
        wordThread: 'मीनार का नाम रखा गया “{{.Item}}”।'

      - altText: 'ब्लॉक बिखरे पड़े हैं। {{.Child}} और नन्हे {{.Companion.Oblique}} की आँखें उन्हीं पर टिकी हैं।'
        2-3: 'डगमग, डगमग… धड़ाम! मीनार आई नीचे।'
        4-5: 'बस एक ब्लॉक और। डगमग… डगमग… धड़ाम! पूरी मीनार नीचे, नीचे, और नीचे!'
        6-8: 'बस एक ब्लॉक और। नन्हे {{.Companion.Oblique}} ने साँस रोक ली। डगमग… डगमग… धड़ाम! सुबह भर की मेहनत ढेर हो गई।'
        person: '{{.Item}} ने चौंककर कहा, “अरे!”'
        place: 'एक ब्लॉक तो {{.Item}} देखने लुढ़क चला।'
        wordThread: 'जादू का मंतर: “{{.Item}}!” पर देर हो गई।'

      - altText: 'बादल घिरे हैं। बिखरे ब्लॉकों के पास {{.Child}} ने गुस्से में हाथ उठा रखे हैं।'
        2-3: 'धम, धम! {{.Child}} का गुस्सा चढ़ा। ऊपर, और ऊपर!'
        4-5: '“उठो, अभी उठो!” ब्लॉक तो नहीं उठे, गुस्सा उठने लगा। पैर, पेट, कान। ऊपर, ऊपर, और ऊपर!'
        6-8: '{{.Child}} ने पैर पटके, “उठो!” ब्लॉक पड़े रहे, पर गरम-गरम गुस्सा उठने लगा। पैर, पेट, कान। ऊपर, ऊपर, और ऊपर!'
        word: 'मुँह से गुर्राहट निकली, “{{.Item}}!”'
        wordThread: 'मुँह से गुर्राहट निकली, “{{.Item}}!”'

      - altText: '{{.Child}} ने मुँह फुला रखा है। {{.Helper}} और नन्हा {{.Companion}} पास ही हैं।'
        2-3: '{{.Child}} ने कहा, “मुझे गुस्सा आया है!” {{.Helper}} ने कहा, “हाँ, मीनार जितना ऊँचा!”'
        4-5: '{{.Child}} ने कहा, “मुझे कानों तक गुस्सा आया है!” {{.Helper}} ने पूछा, “इतना ऊँचा? यह भी डगमगाता है क्या?”'
        6-8: '“इतनी मेहनत की थी! मुझे कानों तक गुस्सा आया है!” सुनकर {{.Helper}} ने कहा, “बड़ा ऊँचा गुस्सा है।” अरे, ऊँची चीज़ें तो डगमगाती हैं!'
        wordThread: 'बेचारी “{{.Item}}” मीनार!'

      - altText: 'हवा चल रही है। {{.Child}} ने बैठकर लंबी साँस ली है। नन्हा {{.Companion}} मुस्कुरा रहा है।'
        2-3: '{{.Child}} ने साँस छोड़ी, फूऽऽ! गुस्सा उतरा नीचे, और नीचे।'
        4-5: '{{.Child}} ने लंबी साँस भरी। फूऽऽ, कान ठंडे। फूऽऽ, पेट ठंडा। गुस्सा उतरा नीचे, नीचे, और नीचे!'
        6-8: '{{.Child}} ने लंबी साँस भरी। फूऽऽ! कान ठंडे। फूऽऽ! पेट हल्का। डगमग, डगमग… गुस्सा उतरा नीचे, नीचे, और नीचे!'
        person: '{{.Item}} ने भी साथ दिया, “फूऽऽ!”'
        word: 'आख़िरी फूँक धीरे से बोली, “{{.Item}}।”'
        place: 'फूँक ऐसी कि {{.Item}} भी उड़ जाए!'
        wordThread: 'इस बार मंतर चल गया: “{{.Item}}!”'

      - altText: 'गुलाबी बादलों के नीचे मीनार फिर खड़ी है। {{.Child}} और नन्हा {{.Companion}} खुश हैं।'
        2-3: 'खट, खट! मीनार फिर बनी। बादल को हुई गुदगुदी!'
        4-5: 'खट, खट! नई मीनार बनी। गुदगुदी, गुदगुदी! बादल हँसते-हँसते गुलाबी हो गया।'
        6-8: 'खट, खट! इस बार बड़े ब्लॉक सबसे नीचे लगे। बादल को गुदगुदी हुई या नहीं? तुम्हीं बताओ, वह गुलाबी क्यों हो गया!'
        wordThread: 'अब हँसी के साथ निकला, “{{.Item}}!”'

  ml:
    title: '{{.Child}} പണിത ഇക്കിളിഗോപുരം'
    wordTitle: '“{{.Item}}” എന്ന ഗോപുരം'
    closingQuestion: 'ദേഷ്യം വരുമ്പോൾ എവിടെയാ ചൂടു തോന്നുന്നത്? നമുക്കത് ഒന്നിച്ച് ഊതിയിറക്കിയാലോ?'
    settingPhrases:
      garden: 'വീട്ടുമുറ്റത്ത്'
      schoolyard: 'സ്കൂൾമുറ്റത്ത്'
      station: 'സ്റ്റേഷനിൽ'
      meadow: 'പുൽമേട്ടിൽ'
      farm: 'കൃഷിയിടത്തിൽ'
      playground: 'കളിസ്ഥലത്ത്'
      pond: 'കുളക്കരയിൽ'
      beach: 'കടപ്പുറത്ത്'
      mountain: 'മലമുകളിൽ'
    pages:
      - altText: '{{.Setting}} {{.Child}} കട്ടകൾകൊണ്ടു ഗോപുരം പണിയുന്നു. {{.Companion}} സന്തോഷത്തോടെ നോക്കുന്നു.'
        2-3: 'ടക്, ടിക്! {{.Child}} ഗോപുരം പണിതു. മേലേ, മേലേ, മേലോട്ട്!'
        4-5: 'ടക്, ടിക്! മേലേ, മേലേ, മേലോട്ട്! മേഘത്തെ ഇക്കിളിയാക്കാൻ {{.Child}} ഒരു ഗോപുരം പണിതു.'
        6-8: 'മേലേ, മേലേ, മേലോട്ട്! {{.Child}} കട്ടകൾ അടുക്കി. “എന്റെ ഗോപുരം ആ മേഘത്തെ ഇക്കിളിയാക്കും!” {{.Companion}} തുള്ളിച്ചാടി.'
        word: 'ഗോപുരത്തിനു പേരുമിട്ടു: “{{.Item}}”.'
        place: 'മുകളിലെ കട്ടയ്ക്ക് {{.Item}} കാണാം!'
        wordThread: 'ഗോപുരത്തിനു പേരുമിട്ടു: “{{.Item}}”.'

      - altText: 'കട്ടകൾ ചിതറിക്കിടക്കുന്നു. {{.Child}} പകച്ചുനിൽക്കുന്നു. {{.Companion}} ഞെട്ടി നോക്കുന്നു.'
        2-3: 'ആടിയാടി… പൊത്തോ! ഗോപുരം ദാ താഴെ!'
        4-5: 'ഒരു കട്ട കൂടി മതി. ആടിയാടി… പൊത്തോ! ഗോപുരം മുഴുവൻ താഴേ, താഴേ, താഴോട്ട്!'
        6-8: 'ഒരു കട്ട കൂടി. {{.Companion}} ശ്വാസമടക്കി നിന്നു. ആടിയാടി… പൊത്തോ! രാവിലെ മുതൽ പണിതതെല്ലാം ദാ താഴെ!'
        person: 'ഒച്ച കേട്ട് {{.Item}} ഞെട്ടിപ്പോയി.'
        place: 'ഒരു കട്ട {{.Item}} കാണാൻ ഉരുണ്ടുപോയി.'
        wordThread: '“{{.Item}}!” മന്ത്രം ചൊല്ലാൻ വൈകിപ്പോയി.'

      - altText: 'മാനം ഇരുണ്ടു. വീണ കട്ടകൾക്കരികിൽ {{.Child}} ദേഷ്യത്തോടെ കൈകളുയർത്തുന്നു.'
        2-3: 'ധിം, ധിം! ദേഷ്യം കയറി. മേലേ, മേലേ, മേലോട്ട്!'
        4-5: '“എണീക്ക്, കട്ടകളേ!” എണീറ്റതോ, ദേഷ്യം! കാലിൽ, വയറ്റിൽ, ചെവിയിൽ. മേലേ, മേലേ, മേലോട്ട്!'
        6-8: '“എണീക്ക്!” {{.Child}} അലറി. കട്ടകൾ അനങ്ങിയില്ല. എണീറ്റതോ, ദേഷ്യം! കാലിൽ, വയറ്റിൽ, ചെവിയിൽ. മേലേ, മേലോട്ട്!'
        word: '“{{.Item}}” എന്നു പറഞ്ഞതും മുരണ്ടുകൊണ്ട്!'
        wordThread: '“{{.Item}}” എന്നു പറഞ്ഞതും മുരണ്ടുകൊണ്ട്!'

      - altText: '{{.Child}} മുഖം വീർപ്പിച്ചിരിക്കുന്നു. {{.Helper}} അടുത്തുണ്ട്. {{.Companion}} വിഷമത്തോടെ നോക്കുന്നു.'
        2-3: '{{.Child}} പറഞ്ഞു: “എനിക്കു ദേഷ്യമാ!” {{.Helper}} തലയാട്ടി: “ഹോ, ഗോപുരത്തോളം ദേഷ്യം!”'
        4-5: '{{.Child}} പറഞ്ഞു: “എനിക്കു ചെവിയോളം ദേഷ്യമുണ്ട്!” {{.Helper}} ചോദിച്ചു: “അത്രയും പൊക്കമോ? അതും ആടുമോ?”'
        6-8: '“എത്ര പാടുപെട്ടതാ! എനിക്കു ചെവിയോളം ദേഷ്യമുണ്ട്!” അതു കേട്ട് {{.Helper}} പറഞ്ഞു: “എന്തൊരു പൊക്കം!” അല്ലാ, പൊക്കമുള്ളതൊക്കെ ആടില്ലേ?'
        wordThread: 'പാവം “{{.Item}}” ഗോപുരം!'

      - altText: 'ഇളംകാറ്റിൽ {{.Child}} മെല്ലെ ശ്വാസംവിട്ട് ഇരിക്കുന്നു. {{.Companion}} ചിരിക്കുന്നു.'
        2-3: '{{.Child}} ഊതി. ഫൂ! ദേഷ്യം താഴേ, താഴേ, താഴോട്ട്!'
        4-5: '{{.Child}} നീട്ടി ഊതി. ഫൂ! ചെവി തണുത്തു. ഫൂ! വയറു തണുത്തു. ദേഷ്യം താഴേ, താഴേ, താഴോട്ട്!'
        6-8: '{{.Child}} ശ്വാസമെടുത്തു മെല്ലെ ഊതി. ഫൂ! ചെവി തണുത്തു. ഫൂ! വയറു തണുത്തു. ആടിയാടി ദേഷ്യം താഴേ, താഴേ, താഴോട്ട്!'
        person: '{{.Item}} കൂടെ ഊതി: “ഫൂ!”'
        word: 'ഒടുവിൽ മെല്ലെ പറഞ്ഞു: “{{.Item}}.”'
        place: 'ആ കാറ്റ് {{.Item}} വരെ എത്തി!'
        wordThread: 'ഇത്തവണ മന്ത്രം ഫലിച്ചു: “{{.Item}}!”'

      - altText: 'ചുവന്ന മേഘങ്ങൾക്കു താഴെ പുതിയ ഗോപുരം. {{.Child}} തുള്ളിച്ചാടുന്നു. {{.Companion}} കൂടെയുണ്ട്.'
        2-3: 'ടക്, ടിക്! ഗോപുരം വീണ്ടും പൊങ്ങി. മേഘത്തിന് ഇക്കിളിയായി!'
        4-5: 'ടക്, ടിക്! പുതിയ ഗോപുരം പൊങ്ങി. കിക്കിളി, കിക്കിളി! മേഘം ചിരിച്ചുചിരിച്ചു ചുവന്നുപോയി.'
        6-8: 'ടക്, ടിക്! ഇത്തവണ വലിയ കട്ടകൾ അടിയിൽ വെച്ചു. മേഘത്തിന് ഇക്കിളിയായോ? പിന്നെന്തിനാ അതിങ്ങനെ ചുവന്നത്!'
        wordThread: '“{{.Item}}!” ഇപ്പോൾ മുരൾച്ചയല്ല, ചിരി!'

  fr:
    title: '{{.Child}} et la tour à chatouilles'
    wordTitle: 'La tour « {{.Item}} »'
    closingQuestion: 'Et toi, où sens-tu la colère quand elle monte ? On souffle dessus ensemble ?'
    settingPhrases:
      garden: 'Dans le jardin'
      schoolyard: 'Dans la cour de l’école'
      station: 'À la gare'
      meadow: 'Dans le pré'
      farm: 'À la ferme'
      playground: 'Au square'
      pond: 'Près de la mare'
      beach: 'Sur la plage'
      mountain: 'À la montagne'
    pages:
      - altText: '{{.Setting}}, {{.Child}} lève le bras près d’une haute tour de cubes. Un petit {{.Companion}} se réjouit.'
        2-3: 'Clic, clac ! {{.Child}} fait une tour. Ça monte, ça monte !'
        4-5: 'Clic, clac, ça monte, ça monte ! {{.Child}} veut une tour assez haute pour chatouiller un nuage.'
        6-8: 'Clic, clac, ça monte, ça monte ! « Ma tour va chatouiller ce nuage », annonce {{.Child}} au petit {{.Companion}}.'
        word: 'La tour a même un nom : « {{.Item}} ».'
        place: 'Le cube du haut voit déjà {{.Item}} !'
        wordThread: 'La tour a même un nom : « {{.Item}} ».'

      - altText: 'Les cubes sont par terre. {{.Child}} et le petit {{.Companion}} n’en reviennent pas.'
        2-3: 'Ça penche, ça penche… PATATRAS ! La tour est tombée.'
        4-5: 'Encore un cube, le dernier. Ça penche, ça penche… PATATRAS ! Toute la tour dégringole.'
        6-8: 'Plus qu’un cube. Le petit {{.Companion}} retient son souffle. Ça penche… PATATRAS ! Toute une matinée de travail par terre.'
        person: 'Le bruit fait sursauter {{.Item}}.'
        place: 'Un cube se sauve vers {{.Item}}.'
        wordThread: 'Vite, un mot magique : « {{.Item}} ! » Raté.'

      - altText: 'Sous le ciel gris, {{.Child}} lève les bras de colère devant les cubes tombés.'
        2-3: 'Grrr ! {{.Child}} se fâche. La colère monte, monte !'
        4-5: '« Debout, les cubes ! » Mais c’est la colère qui se lève. Pieds, ventre, oreilles : ça monte, ça monte !'
        6-8: '« DEBOUT ! » rugit {{.Child}}. Pas un cube ne bouge. La colère, si ! Pieds, ventre, oreilles : ça monte, ça monte !'
        word: 'Même « {{.Item}} » sort en grognant.'
        wordThread: 'Même « {{.Item}} » sort en grognant.'

      - altText: '{{.Child}} boude par terre. Tout près, {{.Helper}} et le petit {{.Companion}} lui tiennent compagnie.'
        2-3: '« Je suis en colère ! » « Oui, dit {{.Helper}}. Une colère haute comme ça ! »'
        4-5: '« Je suis en colère jusqu’aux OREILLES ! » « Si haut ? dit {{.Helper}}. Et ça ne penche pas un peu ? »'
        6-8: '« Tout ce travail ! Je suis en colère jusqu’aux oreilles ! » « C’est haut », dit {{.Helper}}. Tiens… Ce qui est haut peut dégringoler !'
        wordThread: 'Pauvre tour « {{.Item}} » !'

      - altText: 'Dans la brise, {{.Child}} respire doucement. Le petit {{.Companion}} sourit.'
        2-3: '{{.Child}} souffle. Pfff ! La colère descend, descend…'
        4-5: '{{.Child}} respire et souffle. Pfff, les oreilles. Pfff, le ventre. Pfff, les pieds. Ça descend, ça descend !'
        6-8: '{{.Child}} souffle lentement. Pfff, les oreilles refroidissent. Pfff, le ventre se dénoue. La colère penche… et patatras !'
        person: 'Pour aider, {{.Item}} souffle aussi.'
        word: 'Un dernier soupir : « {{.Item}}… »'
        place: 'Elle s’envole derrière {{.Item}}.'
        wordThread: 'Le mot magique marche : « {{.Item}} ! »'

      - altText: 'La tour est de nouveau debout sous les nuages roses. {{.Child}} et le petit {{.Companion}} sautent de joie.'
        2-3: 'Clic, clac, la tour remonte ! Guili-guili, le nuage !'
        4-5: 'Clic, clac, une nouvelle tour monte, monte… Guili-guili ! Le nuage rit tant qu’il devient tout rose.'
        6-8: 'Clic, clac, {{.Child}} recommence, les gros cubes d’abord. Le nuage est-il chatouilleux ? En tout cas, le voilà tout rose.'
        wordThread: 'Et « {{.Item}} » sort en riant !'
