id: moving-boxes
moral: feelings
themes: [family]
topics: [moving]
companions: [puppy, kitten]
helperCreatures: [bear, elephant]
adultHelper: true
settings: [living-room, kitchen]

scenes:
  - sky: morning
    shot: wide
    person: {pose: offer, expression: smile, mood: calm, heldProp: book}
    figures:
      - {role: child, pose: hold, expression: happy, heldProp: teddy}
      - {prop: moving-boxes}
      - {role: companion, mood: happy, facing: left}
  - sky: morning
    shot: medium
    figures:
      - {prop: moving-boxes}
      - {role: child, pose: think, expression: worried}
      - {prop: door}
  - sky: afternoon
    shot: medium
    seat: cardboard-box
    figures:
      - {role: child, pose: sit, expression: cross}
      - {role: companion, mood: sad}
  - sky: afternoon
    shot: medium
    helper: {pose: sit, expression: smile, mood: calm}
    figures:
      - {role: child, pose: sit-slumped, expression: sad}
      - {prop: moving-boxes}
  - setting: garden
    sky: sunset
    shot: wide
    person: {pose: wave, expression: smile, mood: calm}
    figures:
      - {prop: moving-boxes}
      - {role: child, pose: wave, expression: content}
      - {role: companion, mood: calm, facing: left}
  - setting: bedroom
    sky: night
    shot: close
    seat: bed
    figures:
      - {role: child, pose: stand, expression: happy}
      - {role: companion, mood: asleep}

languages:
  en:
    title: '{{.Child}} Packs the Squeak'
    closingQuestion: 'Which sound or smell of home would you take with you? Have you ever felt sad and glad at once?'
    settingPhrases:
      living-room: 'In the living room'
      kitchen: 'In the kitchen'
    pages:
      - altText: '{{.Setting}}, {{.Child}} carries a teddy to a stack of moving boxes. A little {{.Companion}} bounces about.'
        2-3: 'Moving day! {{.Child}} put Teddy in a box. It fits!'
        4-5: 'Moving day! {{.Child}} packed the teddy, the socks and the spoons. Does it fit? It fits!'
        6-8: 'Moving day! {{.Child}} wanted to take EVERYTHING. Does it fit? It fits! The little {{.Companion}} had to be unpacked three times.'
        person: 'Along came {{.Item}} with the books.'
        word: 'One box was labelled “{{.Item}}”.'

      - altText: '{{.Child}} stands by the boxes and looks at the old, squeaky door.'
        2-3: 'Eee-yik, squeaked the door. Does a squeak fit? No!'
        4-5: 'Eee-yik, said the old door, just like every bedtime. Does a squeak fit in a box? No.'
        6-8: 'Eee-yik, said the old door. It had squeaked goodnight to {{.Child}} for years. But how do you get a squeak into a box?'
        place: 'And how do you pack {{.Item}}?'

      - altText: '{{.Child}} sits scowling in a cardboard box with the little {{.Companion}}.'
        2-3: '{{.Child}} sat in a box. Flump. “I’m staying!”'
        4-5: 'Flump! {{.Child}} sat in an empty box. “If the squeak stays, I stay!” It was rather squashy.'
        6-8: 'Flump! “Then I’m staying. I live in this box now.” But {{.Child}} couldn’t stop wondering about the new bedroom.'
        word: 'The box had a password: “{{.Item}}”.'
        place: 'Not even {{.Item}} was tempting.'

      - altText: '{{.Child}} sits sadly by the boxes, next to {{.Helper}}.'
        2-3: '“I’m sad AND glad.” “Both fit in you,” said {{.Helper}}.'
        4-5: '“I’m sad AND I can’t wait!” “Both fit,” said {{.Helper}}. “There’s lots of room in you.”'
        6-8: '“I’m sad. And excited. Which one do I pack?” “Both,” said {{.Helper}}. “There’s lots of room in you.” Room for a squeak, too?'

      - altText: 'Outside the old house at sunset, {{.Child}} waves goodbye.'
        2-3: '{{.Child}} listened. Eee-yik! “It fits in me! Bye-bye, house.”'
        4-5: '{{.Child}} listened one last time, and learned the squeak by heart. “Eee-yik! It fits! Goodbye, house.”'
        6-8: '{{.Child}} learned the squeak by heart. “Eee-yik! It fits!” Then came a goodbye wave, with one tear and half a smile.'
        person: '“Thank you, house,” called {{.Item}}.'
        word: 'There was room for “{{.Item}}”, too.'
        place: 'There was even room for {{.Item}}.'

      - altText: '{{.Child}} smiles in bed in the new bedroom. The little {{.Companion}} is asleep.'
        2-3: 'New house. Same bed. “Eee-yik,” said {{.Child}}. Goodnight!'
        4-5: 'The new door shut without a sound. So {{.Child}} unpacked the squeak. “Eee-yik!” Does it fit? It fits.'
        6-8: 'The new bedroom had stars. The new door had nothing to say. So {{.Child}} unpacked one last thing. “Eee-yik!” It fitted perfectly.'

  hi:
    title: '{{.Child}} और दरवाज़े की चूँ-चर्र'
    closingQuestion: 'घर बदलना पड़े, तो कौन-सी आवाज़ साथ ले जाने का मन करेगा? कभी मन एक साथ उदास भी हुआ है और खुश भी?'
    settingPhrases:
      living-room: 'बैठक में'
      kitchen: 'रसोई में'
    pages:
      - altText: '{{.Setting}} डिब्बों का ढेर है। {{.Child}} के हाथ में टेडी है और नन्हा {{.Companion}} उछल रहा है।'
        2-3: 'नए घर जाना है! {{.Child}} ने टेडी डिब्बे में रखा। समा गया!'
        4-5: 'आज घर बदलना है! {{.Child}} ने डिब्बे में टेडी, मोज़े और चम्मच रखे। सब समाएगा? समा गया!'
        6-8: '{{.Child}} को नए घर में सब कुछ ले जाना था। समाएगा? समा गया! नन्हे {{.Companion.Oblique}} को तो तीन बार डिब्बे से निकालना पड़ा।'
        person: '{{.Item}} ने किताबें पहुँचाईं।'
        word: 'एक डिब्बे पर लिखा था “{{.Item}}”।'

      - altText: 'डिब्बों के पास से {{.Child}} की नज़र पुराने दरवाज़े पर टिकी है।'
        2-3: 'दरवाज़ा बोला, चूँ-चर्र! यह आवाज़ डिब्बे में समाएगी? नहीं!'
        4-5: 'पुराना दरवाज़ा बोला, “चूँ-चर्र!” हर रात यही तो बोलता था। क्या चूँ-चर्र डिब्बे में समाएगी? नहीं।'
        6-8: '“चूँ-चर्र!” पुराना दरवाज़ा बरसों से {{.Child}} को यही लोरी सुनाता था। पर भला आवाज़ को डिब्बे में कोई कैसे रखे?'
        place: 'और {{.Item}} कैसे साथ ले जाएँ?'

      - altText: 'गत्ते के डिब्बे में {{.Child}} ने मुँह फुला रखा है। नन्हा {{.Companion}} साथ है।'
        2-3: 'धप्प! {{.Child}} ने डिब्बे में बैठकर कहा, “नहीं जाना!”'
        4-5: 'धप्प! {{.Child}} ने खाली डिब्बे में डेरा डाला। “चूँ-चर्र नहीं जाएगी, तो मुझे भी नहीं जाना!”'
        6-8: 'धप्प! “मुझे नहीं जाना। अब यही डिब्बा मेरा घर है।” पर {{.Child}} के मन में खुदबुद थी: नया कमरा कैसा होगा?'
        word: 'डिब्बे का पासवर्ड था “{{.Item}}”।'
        place: '“{{.Item}} देखने भी नहीं जाना!”'

      - altText: 'डिब्बों के पास {{.Child}} का चेहरा उदास है। {{.Helper}} का साथ है।'
        2-3: '{{.Child}} ने कहा, “मैं उदास भी हूँ, खुश भी।” {{.Helper}} ने कहा, “मन में दोनों समाएँगे।”'
        4-5: '{{.Child}} ने कहा, “मैं उदास भी हूँ और खुश भी!” {{.Helper}} ने समझाया, “दोनों समाएँगे। मन में बहुत जगह होती है।”'
        6-8: '{{.Child}} ने पूछा, “उदासी साथ लूँ या खुशी?” {{.Helper}} ने कहा, “दोनों। मन में बहुत जगह होती है।” अच्छा! तो क्या चूँ-चर्र भी समा जाएगी?'

      - altText: 'सूरज ढल रहा है। {{.Child}} ने हाथ हिलाकर पुराने घर को टाटा किया है।'
        2-3: '{{.Child}} ने सुना, चूँ-चर्र! “मन में समा गई! टाटा, घर!”'
        4-5: '{{.Child}} ने आख़िरी बार कान लगाकर सुना। “चूँ-चर्र! लो, मन में समा गई। टाटा, मेरे घर!”'
        6-8: '{{.Child}} ने चूँ-चर्र सुन-सुनकर याद कर ली। “समा गई!” फिर घर को टाटा किया, एक आँसू और आधी मुस्कान के साथ।'
        person: '{{.Item}} ने कहा, “शुक्रिया, घर!”'
        word: 'मन में “{{.Item}}” को भी जगह मिली।'
        place: 'और {{.Item}}? उसकी भी जगह थी!'

      - altText: 'नए कमरे में बिस्तर पर {{.Child}} के चेहरे पर मुस्कान है। नन्हा {{.Companion}} सो रहा है।'
        2-3: 'नया घर, वही बिस्तर। {{.Child}} ने कहा, “चूँ-चर्र!” और नींद आ गई।'
        4-5: 'नया दरवाज़ा कुछ नहीं बोला। तो {{.Child}} ने मन का डिब्बा खोला, “चूँ-चर्र!” वह नए घर में भी समा गई।'
        6-8: 'नए कमरे में तारे टँगे थे, पर दरवाज़ा चुप था। {{.Child}} ने अपना आख़िरी सामान निकाला, “चूँ-चर्र!” अब घर अपना लगा।'

  ml:
    title: '{{.Child}} കൊണ്ടുപോയ കിർകിറാ'
    closingQuestion: 'വീട്ടിലെ ഏതു ശബ്ദമാണ് കൂടെ കൊണ്ടുപോകാൻ ഇഷ്ടം? സങ്കടവും സന്തോഷവും ഒന്നിച്ചു തോന്നിയിട്ടുണ്ടോ?'
    settingPhrases:
      living-room: 'സ്വീകരണമുറിയിൽ'
      kitchen: 'അടുക്കളയിൽ'
    pages:
      - altText: '{{.Setting}} പെട്ടികൾക്കരികിൽ {{.Child}} കരടിപ്പാവയുമായി നിൽക്കുന്നു. {{.Companion}} തുള്ളിച്ചാടുന്നു.'
        2-3: 'വീടു മാറുകയാണ്! {{.Child}} പാവയെ പെട്ടിയിലാക്കി. കൊള്ളുമോ? കൊള്ളും!'
        4-5: 'ഇന്നു വീടു മാറുകയാണ്! {{.Child}} പാവയും ഉടുപ്പും സ്പൂണും പെട്ടിയിലാക്കി. കൊള്ളുമോ? കൊള്ളും!'
        6-8: 'പുതിയ വീട്ടിലേക്ക് {{.Child}} എല്ലാം എടുത്തു. കൊള്ളുമോ? കൊള്ളും! {{.Companion}} മൂന്നു വട്ടമാണ് പെട്ടിയിൽ കയറിക്കൂടിയത്!'
        person: '{{.Item}} പുസ്തകങ്ങളുമായി വന്നു.'
        word: 'ഒരു പെട്ടിയിൽ “{{.Item}}” എന്നെഴുതി.'

      - altText: 'പെട്ടികൾക്കരികിൽ {{.Child}} പഴയ വാതിൽ നോക്കിനിൽക്കുന്നു.'
        2-3: 'വാതിൽ പാടി: കിർകിറാ! ആ പാട്ട് പെട്ടിയിൽ കൊള്ളുമോ? ഇല്ല!'
        4-5: 'പഴയ വാതിൽ പാടി: “കിർകിറാ!” എന്നും രാത്രി കേൾക്കുന്ന പാട്ട്. അതു പെട്ടിയിൽ കൊള്ളുമോ? ഇല്ല.'
        6-8: '“കിർകിറാ!” പഴയ വാതിലിന്റെ ഈ താരാട്ടു കേട്ടാണ് {{.Child}} എന്നും ഉറങ്ങാറ്. ഒരു ശബ്ദത്തെ എങ്ങനെ പെട്ടിയിലാക്കും?'
        place: '{{.Item}} കൊണ്ടുപോകാനും പറ്റില്ലല്ലോ.'

      - altText: '{{.Child}} മുഖം വീർപ്പിച്ച് ഒരു പെട്ടിയിലിരിക്കുന്നു. {{.Companion}} കൂടെയുണ്ട്.'
        2-3: 'ധും! {{.Child}} പെട്ടിയിലിരുന്നു. “ഞാൻ വരുന്നില്ല!”'
        4-5: 'ധും! {{.Child}} ഒഴിഞ്ഞ പെട്ടിയിൽ കയറിയിരുന്നു. “കിർകിറാ വരുന്നില്ലെങ്കിൽ ഞാനുമില്ല!”'
        6-8: '“ഞാൻ വരുന്നില്ല. ഇനി ഈ പെട്ടിയാ എന്റെ വീട്!” എന്നിട്ടും {{.Child}} ഓർത്തുപോയി: പുതിയ മുറി എങ്ങനെയിരിക്കും?'
        word: 'പെട്ടിയുടെ രഹസ്യവാക്ക്: “{{.Item}}”.'
        place: '“{{.Item}} കാണാൻ പോലും ഞാനില്ല!”'

      - altText: 'പെട്ടികൾക്കരികിൽ {{.Child}} സങ്കടപ്പെട്ടിരിക്കുന്നു. {{.Helper}} അടുത്തുണ്ട്.'
        2-3: '{{.Child}} പറഞ്ഞു: “സങ്കടവുമുണ്ട്, സന്തോഷവും.” {{.Helper}} പറഞ്ഞു: “രണ്ടും മനസ്സിൽ കൊള്ളും.”'
        4-5: '{{.Child}} ചിണുങ്ങി: “സങ്കടവുമുണ്ട്, പോകാൻ കൊതിയുമുണ്ട്!” {{.Helper}} പറഞ്ഞു: “രണ്ടും കൊള്ളും. മനസ്സിൽ ഒരുപാടു സ്ഥലമുണ്ട്.”'
        6-8: '{{.Child}} ചോദിച്ചു: “സങ്കടം എടുക്കണോ, സന്തോഷമോ?” {{.Helper}} പറഞ്ഞു: “രണ്ടും. മനസ്സിൽ ഒരുപാടു സ്ഥലമുണ്ട്.” അപ്പോൾ ആ പാട്ടും കൊള്ളുമോ?'

      - altText: 'സന്ധ്യയ്ക്കു പഴയ വീടിനു മുന്നിൽ {{.Child}} കൈവീശി യാത്രപറയുന്നു.'
        2-3: '{{.Child}} കാതോർത്തു. കിർകിറാ! “മനസ്സിൽ കൊള്ളും! വീടേ, റ്റാറ്റാ!”'
        4-5: '{{.Child}} ഒന്നുകൂടി കാതോർത്തു. “കിർകിറാ! ഇതെന്റെ മനസ്സിൽ കൊള്ളും! വീടേ, റ്റാറ്റാ!”'
        6-8: '{{.Child}} ആ പാട്ടു കേട്ടുപഠിച്ചു. “കിർകിറാ! കൊള്ളും!” പിന്നെ ഒരു തുള്ളി കണ്ണീരും പാതി ചിരിയുമായി കൈവീശി.'
        person: '{{.Item}} വീടിനോടു യാത്രപറഞ്ഞു.'
        word: '“{{.Item}}” എന്ന വാക്കും കൊള്ളും!'
        place: '{{.Item}} പോലും മനസ്സിൽ കൊള്ളും!'

      - altText: 'പുതിയ മുറിയിലെ കട്ടിലിൽ {{.Child}} ചിരിച്ചുകൊണ്ടു കിടക്കുന്നു. {{.Companion}} ഉറങ്ങുന്നു.'
        2-3: 'പുതിയ വീട്, പഴയ കട്ടിൽ. {{.Child}} പാടി: “കിർകിറാ!”'
        4-5: 'പുതിയ വാതിൽ മിണ്ടിയതേയില്ല. അപ്പോൾ {{.Child}} പാടി: “കിർകിറാ!” അത് ഈ വീട്ടിലും കൊള്ളുമോ? കൊള്ളും!'
        6-8: 'പുതിയ മുറിയിൽ നക്ഷത്രങ്ങളുണ്ട്. വാതിലിനു മാത്രം മിണ്ടാട്ടമില്ല. {{.Child}} മനസ്സിലെ പെട്ടി തുറന്നു: “കിർകിറാ!” ഇപ്പോൾ വീടായി.'

  fr:
    title: '{{.Child}} et la porte qui couine'
    closingQuestion: 'Quel bruit de la maison emporterais-tu ? As-tu déjà eu du chagrin et de la joie en même temps ?'
    settingPhrases:
      living-room: 'Dans le salon'
      kitchen: 'Dans la cuisine'
    pages:
      - altText: '{{.Setting}}, {{.Child}} apporte son nounours près des cartons. Un petit {{.Companion}} bondit.'
        2-3: 'On déménage ! {{.Child}} met Nounours dans un carton. Ça rentre !'
        4-5: 'On déménage ! {{.Child}} emballe le nounours, les chaussettes et les cuillères. Ça rentre ? Ça rentre !'
        6-8: 'On déménage, et {{.Child}} veut TOUT emporter. Ça rentre ? Ça rentre ! Il a déjà fallu déballer trois fois le petit {{.Companion}}.'
        person: 'Voilà {{.Item}} avec les livres.'
        word: 'Un carton est marqué « {{.Item}} ».'

      - altText: 'Près des cartons, {{.Child}} regarde la vieille porte, l’air inquiet.'
        2-3: 'Couiii-ic, fait la porte. Un bruit, ça rentre dans un carton ? Non !'
        4-5: 'Couiii-ic, fait la vieille porte, comme chaque soir. Un couinement, ça rentre dans un carton ? Non.'
        6-8: 'Couiii-ic ! Depuis toujours, la vieille porte dit bonsoir à {{.Child}}. Mais comment mettre un couinement en carton ?'
        place: 'Et comment emballer {{.Item}} ?'

      - altText: '{{.Child}} boude dans un carton avec le petit {{.Companion}}.'
        2-3: 'Pouf ! {{.Child}} s’assoit dans un carton. « Je reste ! »'
        4-5: 'Pouf ! {{.Child}} s’installe dans un carton vide. « Si le couiii-ic reste, je reste aussi ! »'
        6-8: 'Pouf ! « Alors je reste. J’habite dans ce carton. » Mais {{.Child}} se demande comment sera sa nouvelle chambre…'
        word: 'Mot de passe : « {{.Item}} ».'
        place: 'Même {{.Item}} ne fait pas envie.'

      - altText: 'Près des cartons, {{.Child}} a du chagrin. À côté, {{.Helper}} l’écoute.'
        2-3: '« Je suis triste ET {{selectForm .Child "contente" "content" "j’ai hâte"}}. » « Les deux rentrent dans ton cœur », dit {{.Helper}}.'
        4-5: '« Je suis triste ET j’ai hâte ! » « Les deux rentrent, dit {{.Helper}}. C’est grand, un cœur. »'
        6-8: '« J’ai du chagrin et j’ai hâte. J’emporte quoi ? » « Les deux, dit {{.Helper}}. C’est grand, un cœur. » Assez pour un couinement ?'

      - altText: 'Devant l’ancienne maison, au coucher du soleil, {{.Child}} fait au revoir.'
        2-3: '{{.Child}} écoute. Couiii-ic ! « Ça rentre dans mon cœur ! »'
        4-5: '{{.Child}} écoute le couinement et l’apprend par cœur. « Couiii-ic ! Ça rentre ! Au revoir, maison. »'
        6-8: '{{.Child}} apprend le couinement par cœur. « Ça rentre ! » Puis vient l’au revoir, avec une larme et un demi-sourire.'
        person: '« Merci, maison ! » lance {{.Item}}.'
        word: 'Le mot « {{.Item}} » rentre aussi.'
        place: 'Il reste un coin pour {{.Item}}.'

      - altText: 'Dans sa nouvelle chambre, {{.Child}} sourit au lit. Le petit {{.Companion}} dort.'
        2-3: 'Nouvelle maison, même lit. « Couiii-ic », fait {{.Child}}. Bonne nuit !'
        4-5: 'La nouvelle porte ne dit rien. Alors {{.Child}} déballe son couinement. « Couiii-ic ! » Ça rentre ? Ça rentre.'
        6-8: 'La chambre est jolie, mais sa porte se tait. {{.Child}} déballe une dernière chose : « Couiii-ic ! » Ça y est, on est à la maison.'
