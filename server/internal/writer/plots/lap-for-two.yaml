id: lap-for-two
moral: sharing
themes: [family]
topics: [new-baby]
companions: []
helperCreatures: [bear]
adultHelper: true
settings: [living-room, bedroom, garden]

scenes:
  - sky: morning
    shot: medium
    helper: {pose: embrace, expression: smile, mood: calm}
    figures:
      - {role: child, pose: embrace, expression: content}
      - {prop: book}
  - sky: afternoon
    shot: wide
    helper: {pose: sit, expression: content, mood: calm}
    figures:
      - {role: baby, mood: calm}
      - {role: child, pose: hold, expression: worried, heldProp: book, facing: left}
  - sky: afternoon
    shot: medium
    person: {pose: stand, expression: worried, mood: surprised}
    figures:
      - {role: child, pose: cheer, expression: cross}
      - {role: baby, mood: sad, facing: left}
  - sky: afternoon
    shot: close
    figures:
      - {role: child, pose: sit-slumped, expression: thoughtful}
      - {role: baby, mood: sad, facing: left}
  - sky: sunset
    shot: medium
    helper: {pose: sit, expression: smile, mood: calm}
    person: {pose: stand, expression: smile, mood: calm}
    figures:
      - {role: child, pose: embrace, expression: happy}
      - {role: baby, mood: happy, facing: left}
      - {prop: book}
  - setting: bedroom
    sky: night
    shot: medium
    helper: {pose: sit, expression: content, mood: calm}
    figures:
      - {role: child, pose: sit, expression: content}
      - {role: baby, mood: asleep, facing: left}

languages:
  en:
    title: '{{.Child}} and the Lap for Two'
    closingQuestion: 'Where is your snuggliest spot? What could you show a baby?'
    settingPhrases:
      living-room: 'In the living room'
      bedroom: 'In the bedroom'
      garden: 'In the garden'
    pages:
      - altText: '{{.Setting}}, {{.Child}} sits close to {{.Helper}} beside an open book.'
        2-3: 'Story time on {{.Helper}}’s lap. Snuggle, snuggle, just right!'
        4-5: '{{.Child}} had the world’s best story seat: a lap. It belonged to {{.Helper}}. Snuggle, snuggle, just right.'
        6-8: 'A lap is an odd thing. Stand up, and it’s gone! {{.Child}}’s favourite belonged to {{.Helper}}. Snuggle, snuggle, just right.'

      - altText: '{{.Child}} arrives with the book and finds a baby sitting with {{.Helper}}.'
        2-3: 'Oh! A baby. In {{.Child}}’s spot!'
        4-5: 'But today, somebody was in it. Somebody new, with no teeth. “That’s MY spot,” said {{.Child}}.'
        6-8: 'But now there was a baby in it. No teeth, no manners, and it couldn’t even read. “That’s MY spot,” said {{.Child}}.'
        word: 'Baby couldn’t even say “{{.Item}}”.'
        place: '“Can’t Baby go and visit {{.Item}}?”'

      - altText: '{{.Child}} wails with both arms in the air. The baby is crying too.'
        2-3: '“Me too! Waah!” went {{.Child}}. “WAAAH!” went Baby.'
        4-5: 'So {{.Child}} tried being a baby too. “Waah!” But Baby was much better at it. “WAAAAAH!”'
        6-8: 'If babies got the lap, {{.Child}} would be a baby. “Goo. Waah!” But Baby had practised all night. “WAAAAAH!”'
        person: '“Two babies?” gasped {{.Item}}.'
        place: 'You could hear them from {{.Item}}!'

      - altText: '{{.Child}} sits on the floor and looks at the tearful baby.'
        2-3: 'Plop. {{.Child}} sat down. “I have a lap too!”'
        4-5: 'Plop. {{.Child}} sat down. Baby looked so small and sad. But look! {{.Child}} had a lap too!'
        6-8: 'Plop. {{.Child}} sat down, feeling left out. Baby hiccuped. Being new looked hard, too. Then {{.Child}} looked down. Well! A lap!'
        word: '“Shh, Baby. Listen: {{.Item}}!”'

      - altText: '{{.Child}} cuddles the laughing baby beside the open book, with {{.Helper}} close by.'
        2-3: '“Try my lap, Baby.” Gently, gently. Snuggle, snuggle. “Goo!”'
        4-5: '“Try MY lap, Baby.” Gently, gently. {{.Child}} told the story, with all the noises. “Goo!” said Baby.'
        6-8: '“Try mine, Baby. It’s brand new.” {{.Child}} read with all the voices. Baby loved the book, and tasted page two.'
        person: 'Even {{.Item}} came to listen.'
        word: 'Baby’s favourite bit was “{{.Item}}”.'
        place: '“One day I’ll show you {{.Item}}.”'

      - altText: 'At night, {{.Child}} and the sleeping baby snuggle with {{.Helper}}.'
        2-3: 'Baby, {{.Child}} and {{.Helper}}. Snuggle, snuggle, just right.'
        4-5: '“My lap misses you,” said {{.Helper}}. So {{.Child}} squeezed in beside Baby. Snuggle, snuggle, just right.'
        6-8: '“My lap misses you,” whispered {{.Helper}}. In climbed {{.Child}}, next to Baby. That’s another odd thing about laps. They stretch.'

  hi:
    title: '{{.Child}} और गोद में गोद'
    closingQuestion: 'तुम्हें कहाँ दुबककर बैठना सबसे अच्छा लगता है? छोटे बच्चे को क्या-क्या सिखाएँ?'
    settingPhrases:
      living-room: 'बैठक में'
      bedroom: 'कमरे में'
      garden: 'बगीचे में'
    pages:
      - altText: '{{.Setting}} खुली किताब के पास {{.Helper}} ने {{.Child}} को साथ बिठाया है।'
        2-3: '{{.Helper}} की गोद और कहानी। नरम-नरम, गरम-गरम!'
        4-5: '{{.Child}} को कहानी सुनने की एक ही जगह पसंद थी: {{.Helper}} की गोद। नरम-नरम, गरम-गरम!'
        6-8: 'गोद भी अजीब चीज़ है। खड़े हो जाओ तो गायब! {{.Child}} को सबसे प्यारी थी {{.Helper}} की गोद। नरम-नरम, गरम-गरम!'

      - altText: '{{.Child}} के हाथ में किताब है। {{.Helper}} के पास एक छोटा बच्चा बैठा है।'
        2-3: 'अरे! {{.Child}} की जगह पर छोटा बच्चा!'
        4-5: 'पर आज गोद में कोई और था। एक नया मेहमान, बिना दाँत का! {{.Child}} ने कहा, “वह मेरी जगह है!”'
        6-8: 'पर अब वहाँ नन्हा मेहमान जमा था। न मुँह में दाँत, न पढ़ना आए! {{.Child}} ने कहा, “वह मेरी जगह है!”'
        word: 'उसे “{{.Item}}” कहना तक नहीं आता था।'
        place: '“इसे {{.Item}} देखने भेज दें?”'

      - altText: '{{.Child}} ने हाथ उठाकर रोने का नाटक किया है। बच्चा भी रो रहा है।'
        2-3: '{{.Child}} ने सुर लगाया, “उआँ!” बच्चा भी रोया, “उआँऽऽ!”'
        4-5: 'तो {{.Child}} ने भी बच्चा बनकर देखा, “उआँ!” पर नन्हा मेहमान तो उस्ताद निकला, “उआँऽऽऽ!”'
        6-8: 'गोद रोने से मिलती है? तो लो! {{.Child}} ने सुर लगाया, “उआँ!” पर मेहमान ने रात भर रियाज़ किया था, “उआँऽऽऽ!”'
        person: '{{.Item}} ने पूछा, “दो-दो बच्चे?”'
        place: 'ऐसा शोर कि {{.Item}} भी हिल जाए!'

      - altText: '{{.Child}} की नज़र रोते हुए बच्चे पर है।'
        2-3: 'धप! {{.Child}} ने बैठकर देखा। “अरे, गोद तो मेरी भी है!”'
        4-5: 'धप! {{.Child}} ने बैठकर देखा। बच्चा कितना छोटा था, कितना उदास। और यह क्या? गोद तो अपने पास भी है!'
        6-8: '{{.Child}} का मन भारी था। बच्चे ने हिचकी ली। नया होना भी आसान नहीं! तभी नज़र अपने घुटनों पर गई। अरे, गोद!'
        word: '“रोओ मत। सुनो: {{.Item}}!”'

      - altText: 'खुली किताब के पास {{.Child}} ने हँसते बच्चे को दुलारा है। {{.Helper}} का साथ है।'
        2-3: '“मेरी गोद में आओ।” धीरे से! नरम-नरम, गरम-गरम! बच्चा हँसा।'
        4-5: '“मेरी गोद में आओ।” धीरे, सँभालकर। {{.Child}} ने आवाज़ें बना-बनाकर कहानी सुनाई। बच्चा खिलखिला उठा।'
        6-8: '“मेरी गोद में आओ। एकदम नई है!” {{.Child}} ने कहानी पढ़कर सुनाई। बच्चे को किताब इतनी भाई कि एक पन्ना चख लिया।'
        person: '{{.Item}} ने भी कहानी सुनी।'
        word: '“{{.Item}}” सुनते ही किलकारी गूँजी।'
        place: '“तुम्हें {{.Item}} दिखाने ले चलेंगे।”'

      - altText: 'रात है। {{.Child}}, सोता हुआ बच्चा और {{.Helper}} सटकर बैठे हैं।'
        2-3: 'बच्चा, {{.Child}} और {{.Helper}}। नरम-नरम, गरम-गरम।'
        4-5: '{{.Helper}} ने कहा, “मेरी गोद तुम्हें बुला रही है।” गोद में {{.Child}}, और उस गोद में बच्चा! नरम-नरम, गरम-गरम।'
        6-8: '{{.Helper}} ने कहा, “तुम्हारे बिना गोद सूनी है।” {{.Child}} और बच्चा, दोनों आ गए। गोद सचमुच अजीब चीज़ है। बड़ी भी हो जाती है!'

  ml:
    title: '{{.Child}} ഒരുക്കിയ കുഞ്ഞുമടിത്തട്ട്'
    closingQuestion: 'എവിടെ ചുരുണ്ടുകൂടിയിരിക്കാനാണ് ഏറ്റവും ഇഷ്ടം? ഒരു കുഞ്ഞുവാവയ്ക്ക് എന്തൊക്കെ കാണിച്ചുകൊടുക്കും?'
    settingPhrases:
      living-room: 'സ്വീകരണമുറിയിൽ'
      bedroom: 'കിടപ്പുമുറിയിൽ'
      garden: 'വീട്ടുമുറ്റത്ത്'
    pages:
      - altText: '{{.Setting}} തുറന്ന പുസ്തകത്തിനരികിൽ {{.Helper}} ഇരിക്കുന്നു. {{.Child}} ചേർന്നിരിക്കുന്നു.'
        2-3: '{{.Helper}} കഥ പറയും. {{.Child}} മടിയിലിരിക്കും. പതുപതാ, എന്തു സുഖം!'
        4-5: '{{.Helper}} കഥ പറയുമ്പോൾ {{.Child}} എന്നും ആ മടിയിലിരിക്കും. പതുപതാ, പതുപതാ, എന്തു സുഖം!'
        6-8: 'മടിത്തട്ട് ഒരത്ഭുതമാണ്. എണീറ്റാൽ കാണില്ല! {{.Helper}} ഇരുന്നാലുടൻ {{.Child}} കഥ കേൾക്കാൻ കയറും. പതുപതാ, എന്തു സുഖം!'

      - altText: '{{.Child}} പുസ്തകവുമായി വരുന്നു. ഒരു കുഞ്ഞുവാവയ്ക്കൊപ്പം {{.Helper}} ഇരിക്കുന്നു.'
        2-3: 'അയ്യോ! മടിയിലൊരു വാവ! “അതെന്റെ സ്ഥലമാ!”'
        4-5: 'ഇന്നതാ മടിയിൽ വേറൊരാൾ. പല്ലില്ലാത്ത പുതിയൊരു വാവ! {{.Child}} പറഞ്ഞു: “അതെന്റെ സ്ഥലമാ!”'
        6-8: 'ഇപ്പോൾ അവിടെയൊരു വാവയാണ്. പല്ലുമില്ല, വായിക്കാനുമറിയില്ല! {{.Child}} ചിണുങ്ങി: “അതെന്റെ സ്ഥലമാ!”'
        word: '“{{.Item}}” എന്നു പറയാൻപോലും അറിയില്ല!'
        place: '“വാവയെ {{.Item}} കാണാൻ വിട്ടാലോ?”'

      - altText: '{{.Child}} കൈകളുയർത്തി കരച്ചിൽ അഭിനയിക്കുന്നു. വാവയും കരയുന്നു.'
        2-3: '{{.Child}} കരഞ്ഞു: “ള്ളേ!” വാവ കരഞ്ഞു: “ള്ളേ, ള്ളേ, ള്ളേ!”'
        4-5: '{{.Child}} വാവയെപ്പോലെ കരഞ്ഞു: “ള്ളേ!” പക്ഷേ അതിൽ വാവയ്ക്കാണ് മിടുക്ക്: “ള്ളേ, ള്ളേ, ള്ളേ!”'
        6-8: 'കരഞ്ഞാൽ മടിയിലിരിക്കാമോ? {{.Child}} തുടങ്ങി: “ള്ളേ!” പക്ഷേ വാവ രാത്രി മുഴുവൻ സാധകം ചെയ്തതാണ്: “ള്ളേ, ള്ളേ!”'
        person: '“രണ്ടു വാവയോ?” {{.Item}} അമ്പരന്നു.'
        place: 'ഒച്ച {{.Item}} വരെ കേട്ടു!'

      - altText: '{{.Child}} നിലത്തിരുന്ന് കരയുന്ന വാവയെ നോക്കുന്നു.'
        2-3: '{{.Child}} നിലത്തിരുന്നു. “ഹായ്, എനിക്കുമുണ്ട് മടിത്തട്ട്!”'
        4-5: '{{.Child}} നിലത്തിരുന്നു. പാവം വാവ, എത്ര കുഞ്ഞാണ്! അല്ലാ, ഇതെന്താ? “എനിക്കുമുണ്ടല്ലോ മടിത്തട്ട്!”'
        6-8: '{{.Child}} സങ്കടത്തോടെ ഇരുന്നു. വാവ ഏങ്ങി. പുതിയ ആളാകുന്നതും പാടാണ്! താഴേക്കു നോക്കിയപ്പോഴതാ, സ്വന്തം മടിത്തട്ട്!'
        word: '“കരയല്ലേ വാവേ. ഇതു കേൾക്ക്: {{.Item}}!”'

      - altText: 'തുറന്ന പുസ്തകത്തിനരികിൽ {{.Child}} വാവയെ ചേർത്തുപിടിക്കുന്നു. {{.Helper}} അടുത്തുണ്ട്.'
        2-3: '“വാവേ, എന്റെ മടിയിൽ വാ.” മെല്ലെ, മെല്ലെ. പതുപതാ! വാവ ചിരിച്ചു.'
        4-5: '“വാവേ, എന്റെ മടിയിൽ വാ.” മെല്ലെ, മെല്ലെ. {{.Child}} പല ശബ്ദത്തിൽ കഥ പറഞ്ഞു. വാവ കുടുകുടെ ചിരിച്ചു.'
        6-8: '“എന്റെ മടിയിൽ വാ. പുതുപുത്തനാ!” {{.Child}} കഥ വായിച്ചു. വാവയ്ക്കു പുസ്തകം പിടിച്ചു. ഒരു താൾ രുചിച്ചും നോക്കി!'
        person: '{{.Item}} കഥ കേൾക്കാൻ കൂടി.'
        word: '“{{.Item}}” എന്നു കേട്ട് വാവ കൈകൊട്ടി.'
        place: '“ഒരു ദിവസം {{.Item}} കാണിച്ചുതരാം.”'

      - altText: 'രാത്രി ഉറങ്ങുന്ന വാവയ്ക്കൊപ്പം {{.Child}} ഇരിക്കുന്നു. {{.Helper}} ചേർന്നിരിക്കുന്നു.'
        2-3: 'വാവ, {{.Child}}, {{.Helper}}. പതുപതാ, എന്തു സുഖം!'
        4-5: '{{.Helper}} വിളിച്ചു: “നീയും വാ.” വാവയ്ക്കൊപ്പം {{.Child}} മടിയിലിരുന്നു. പതുപതാ, പതുപതാ, എന്തു സുഖം!'
        6-8: '{{.Helper}} വിളിച്ചു: “നീയില്ലാതെ പറ്റില്ല.” വാവയ്ക്കൊപ്പം {{.Child}} മടിയിലിരുന്നു. മടിത്തട്ട് ശരിക്കും അത്ഭുതമാണ്. അതു വലുതാകും!'

  fr:
    title: '{{.Child}} et les genoux pour deux'
    closingQuestion: 'Où aimes-tu le plus te blottir ? Que pourrais-tu montrer à un bébé ?'
    settingPhrases:
      living-room: 'Dans le salon'
      bedroom: 'Dans la chambre'
      garden: 'Dans le jardin'
    pages:
      - altText: '{{.Setting}}, {{.Child}} se blottit contre {{.Helper}}, près d’un livre ouvert.'
        2-3: 'Pour l’histoire, {{.Helper}} prête ses genoux. Tout doux, tout chaud, juste comme il faut !'
        4-5: 'Pour l’histoire, {{.Helper}} prend toujours {{.Child}} sur ses genoux. Tout doux, tout chaud, juste comme il faut.'
        6-8: 'Le meilleur fauteuil du monde, c’est {{.Helper}}. {{.Child}} grimpe sur ses genoux pour chaque histoire. Tout doux, tout chaud, juste comme il faut.'

      - altText: '{{.Child}} arrive avec son livre et trouve un bébé installé avec {{.Helper}}.'
        2-3: 'Oh ! Un bébé. À la place {{elideWord "de" .Child}} !'
        4-5: 'Mais aujourd’hui, il y a quelqu’un. Quelqu’un de tout neuf, sans dents. « C’est MA place ! » dit {{.Child}}.'
        6-8: 'Mais voilà qu’un bébé s’y est installé. Il n’a pas de dents et ne sait même pas lire. « C’est MA place ! » dit {{.Child}}.'
        word: 'Il ne sait pas dire « {{.Item}} ».'
        place: '« Et s’il allait visiter {{.Item}} ? »'

      - altText: '{{.Child}} fait semblant de pleurer, les bras en l’air. Le bébé pleure aussi.'
        2-3: '« Ouin ! » fait {{.Child}}. « OUIIIN ! » fait Bébé.'
        4-5: 'Alors {{.Child}} fait le bébé aussi : « Ouin ! » Mais Bébé est bien plus doué : « OUIIIIN ! »'
        6-8: 'Les genoux sont pour les bébés ? Très bien. « Ouin ! » fait {{.Child}}. Mais Bébé s’est entraîné toute la nuit : « OUIIIN ! »'
        person: '« Deux bébés ? » s’étonne {{.Item}}.'
        place: 'De quoi faire trembler {{.Item}} !'

      - altText: 'Par terre, {{.Child}} regarde le bébé en larmes.'
        2-3: 'Pof, {{.Child}} s’assoit. « Oh ! Moi aussi, j’ai des genoux ! »'
        4-5: 'Pof, {{.Child}} s’assoit. Bébé est si petit, si triste… Et ça, qu’est-ce que c’est ? Deux genoux libres !'
        6-8: '{{.Child}} s’assoit dans son coin. Bébé hoquette. Pas facile non plus, d’être nouveau. Tiens, et ça ? Deux genoux libres !'
        word: '« Chut, Bébé. Écoute : {{.Item}}. »'

      - altText: '{{.Child}} câline le bébé qui rit, près du livre ouvert. Tout près, {{.Helper}} veille.'
        2-3: '« Viens sur mes genoux, Bébé. » Doucement… Tout doux, tout chaud. « Areu ! »'
        4-5: '« Essaie MES genoux, Bébé. » Doucement… {{.Child}} raconte l’histoire, avec tous les bruits. « Areu ! »'
        6-8: '« Essaie les miens, ils sont tout neufs. » {{.Child}} lit en faisant les voix. Bébé adore le livre, et goûte la page deux.'
        person: 'Même {{.Item}} vient écouter.'
        word: 'Son passage préféré : « {{.Item}} ».'
        place: '« Un jour, tu verras {{.Item}}. »'

      - altText: 'Le soir, {{.Child}} et le bébé endormi se blottissent contre {{.Helper}}.'
        2-3: 'Bébé, {{.Child}} et {{.Helper}}. Juste comme il faut.'
        4-5: '« Tu manques à mes genoux », dit {{.Helper}}. {{.Child}} s’y blottit près de Bébé. Tout doux, tout chaud, juste comme il faut.'
        6-8: '« Tu manques à mes genoux », souffle {{.Helper}}. {{.Child}} s’y glisse près de Bébé. Ça alors ! Le meilleur fauteuil du monde est un canapé.'
