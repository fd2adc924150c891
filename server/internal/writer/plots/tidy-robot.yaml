id: tidy-robot
moral: teamwork
themes: [school, family, familiar_words]
topics: [robots, tidying]
companions: [robot]
helperCreatures: [rabbit, bear]
settings: [living-room, classroom]

scenes:
  - sky: morning
    shot: wide
    person: {pose: stand, expression: wonder, mood: surprised}
    figures:
      - {role: child, pose: point, expression: happy}
      - {prop: toys-scattered}
      - {role: companion, mood: calm, facing: left}
  - sky: morning
    shot: medium
    figures:
      - {role: child, pose: stand, expression: wonder}
      - {prop: shoes}
      - {prop: fish-bowl}
      - {role: companion, mood: happy, facing: left}
  - sky: afternoon
    shot: medium
    seat: cardboard-box
    figures:
      - {role: child, pose: stand, expression: cross}
  - sky: afternoon
    shot: close
    helper: {pose: stand, expression: thoughtful, mood: calm}
    figures:
      - {role: child, pose: think, expression: thoughtful}
      - {role: companion, mood: sad, facing: left}
  - sky: afternoon
    shot: wide
    person: {pose: wave, expression: laugh, mood: happy}
    figures:
      - {role: child, pose: point, expression: laugh}
      - {prop: toy-box}
      - {role: companion, mood: walking, facing: left}
  - sky: sunset
    shot: close
    figures:
      - {role: child, pose: sit, expression: content}
      - {role: companion, mood: happy, facing: left}

languages:
  en:
    title: '{{.Child}} and the Too-Tidy Robot'
    wordTitle: '{{.Child}} and the “{{.Item}}” Robot'
    closingQuestion: 'Where does your favourite toy live? And where is your own best place?'
    settingPhrases:
      living-room: 'In the living room'
      classroom: 'In the classroom'
    pages:
      - altText: '{{.Setting}}, {{.Child}} points a little robot towards a heap of toys.'
        2-3: 'What a mess! “You tidy, Robot,” said {{.Child}}. Beep!'
        4-5: '{{.Setting}}, toys covered the floor. “You do it, Robot,” said {{.Child}}. “Beep-boop. TIDY!”'
        6-8: 'There were so many toys out that {{.Child}} had nowhere to sit. “You do it, Robot. I’ll watch.” “Beep-boop. TIDY!”'
        person: '“Was there a floor?” asked {{.Item}}.'
        word: 'Its start-up word was “{{.Item}}”.'
        place: 'One toy had rolled to {{.Item}}!'
        wordThread: 'Robot’s start word was “{{.Item}}”.'

      - altText: 'The proud robot has put a pair of shoes by the goldfish. {{.Child}} stares.'
        2-3: 'Shoes for the fish? “Beep-boop. TIDY!” Oh, Robot!'
        4-5: 'Whizz! Robot put the crayons in the flowerpot and gave the shoes to the fish. “Beep-boop. TIDY!”'
        6-8: 'Whizz! In seconds, Robot had planted the crayons, posted the socks and given the fish some shoes. “Beep-boop. TIDY!”'
        word: 'It labelled everything “{{.Item}}”.'
        place: 'Teddy got sent to {{.Item}}.'
        wordThread: 'It named each mess “{{.Item}}”.'

      - altText: '{{.Child}} sits crossly inside a cardboard box.'
        2-3: '“Put EVERYTHING away!” Plop. {{.Child}} went in a box!'
        4-5: '“No, no! Just put EVERYTHING in a box!” Whizz, plop. And there was {{.Child}}. In a box.'
        6-8: '“No, no, NO! Just put everything on this rug in a box!” Whizz, plop. {{.Child}} had been standing on the rug.'
        wordThread: 'The stop word! “{{.Item}}!” Too late.'

      - altText: '{{.Child}} looks thoughtfully at the sad robot, with {{.Helper}} nearby.'
        2-3: '“Sad beep.” “Show Robot where things go,” said {{.Helper}}.'
        4-5: '“Sad beep. I do not know where things live.” “Who does?” asked {{.Helper}}. {{.Child}} went a bit quiet.'
        6-8: '“Sad beep. I am fast, but I do not know where things live.” “If only somebody did,” said {{.Helper}}. Slowly, {{.Child}}’s hand went up.'
        wordThread: 'Not even “{{.Item}}” could start it now.'

      - altText: '{{.Child}} points to the toy box, and the robot hurries to it.'
        2-3: '{{.Child}} points. Robot zooms. Teddy, here! Blocks, there! TIDY!'
        4-5: '“I’ll show, you zoom!” said {{.Child}}. “Teddy lives here. Blocks live there.” Whizz, whizz! “Beep-boop. TIDY!”'
        6-8: '“I’ll sort, you zoom,” said {{.Child}}. “Teddy lives here. Books live there. Fish don’t need shoes.” Whizz! And there was the floor.'
        person: '“Don’t tidy me!” said {{.Item}}.'
        word: 'They both beeped, “{{.Item}}!”'
        wordThread: 'They named the neat shelf “{{.Item}}”.'

      - altText: '{{.Child}} sits on the clear floor with the happy robot alongside.'
        2-3: '“Where does Robot go?” “Next to me.” Beep-boop. Tidy.'
        4-5: '“One thing left. Where does Robot go?” {{.Child}} patted the floor. “Next to me.” “Beep-boop. Tidy.”'
        6-8: 'At last {{.Child}} sat down. “One thing left over. Where does Robot live?” “Here, next to me.” “Beep-boop,” sighed Robot. “Tidy.”'
        place: 'Tomorrow they’d tidy {{.Item}}!'
        wordThread: 'Then, softly, the stop word: “{{.Item}}”.'

  hi:
    title: '{{.Child}} और सफ़ाई वाला रोबोट'
    wordTitle: '{{.Child}} और “{{.Item}}” वाला रोबोट'
    closingQuestion: 'तुम्हारे प्यारे खिलौने का घर कहाँ है? और तुम्हारी सबसे प्यारी जगह कौन-सी है?'
    settingPhrases:
      living-room: 'बैठक में'
      classroom: 'कक्षा में'
    pages:
      - altText: '{{.Setting}} खिलौने बिखरे हैं। {{.Child}} ने रोबोट को उनका ढेर दिखाया है।'
        2-3: 'सब बिखरा है! {{.Child}} ने कहा, “रोबोट, तुम समेटो।”'
        4-5: '{{.Setting}} खिलौने ही खिलौने! {{.Child}} {{selectForm .Child "बोली" "बोला" "ने कहा"}}, “रोबोट, तुम समेटो।” “बीप-बूप, चकाचक!”'
        6-8: '{{.Setting}} इतने खिलौने बिखरे थे कि {{.Child}} को बैठने की जगह न मिली। “रोबोट, समेटना तुम्हारा काम, देखना मेरा।” “बीप-बूप, चकाचक!”'
        person: '{{.Item}} ने पूछा, “फ़र्श कहाँ गया?”'
        word: 'रोबोट “{{.Item}}” कहने से चलता था।'
        place: 'गेंद तो {{.Item}} देखने निकल गई!'
        wordThread: 'रोबोट “{{.Item}}” सुनकर चलता था।'

      - altText: 'रोबोट ने जूते मछली के पास रख दिए हैं। {{.Child}} को हैरानी है।'
        2-3: 'जूते मछली को? “बीप-बूप, चकाचक!” अरे, रोबोट!'
        4-5: 'सर्र! रोबोट ने रंग गमले में बो दिए और जूते मछली को दे दिए। “बीप-बूप, चकाचक!”'
        6-8: 'सर्र! छह सेकंड में रोबोट ने रंग गमले में बो दिए, मोज़े पंखे पर टाँग दिए और जूते मछली को दे दिए। “बीप-बूप, चकाचक!”'
        word: 'हर चीज़ पर लिख दिया “{{.Item}}”।'
        place: 'गुड़िया को {{.Item}} देखने भेज दिया।'
        wordThread: 'हर गड़बड़ पर वह गाता, “{{.Item}}!”'

      - altText: 'गत्ते के डिब्बे में {{.Child}} ने मुँह फुला रखा है।'
        2-3: '“सब डिब्बे में डालो!” धप्प! {{.Child}} भी डिब्बे में!'
        4-5: '“नहीं, नहीं! सब कुछ डिब्बे में डालो!” सर्र, धप्प! और लो, {{.Child}} भी डिब्बे में!'
        6-8: '“नहीं, नहीं! दरी पर जो कुछ है, सब डिब्बे में डालो!” सर्र, धप्प! दरी पर तो {{.Child}} {{selectForm .Child "खुद भी खड़ी थी" "खुद भी खड़ा था" "के पैर भी थे"}}।'
        wordThread: 'रोकने का मंतर: “{{.Item}}!” देर हो गई।'

      - altText: 'उदास रोबोट को देखकर {{.Child}} को कुछ सूझा है। {{.Helper}} ने कुछ कहा है।'
        2-3: 'रोबोट उदास। {{.Helper}} ने कहा, “इसे बताओ, क्या कहाँ रखना है।”'
        4-5: 'रोबोट सुबका, “मुझे चीज़ों के घर नहीं पता।” {{.Helper}} ने पूछा, “किसे पता हैं?” {{.Child}} ने धीरे से हाथ उठाया।'
        6-8: '“उदास बीप। मैं तेज़ हूँ, पर चीज़ों के घर नहीं जानता।” {{.Helper}} ने कहा, “काश, किसी को पता होते!” {{.Child}} का गुस्सा उतर गया। “मुझे पता हैं!”'
        wordThread: 'अब वह “{{.Item}}” से भी न चला।'

      - altText: '{{.Child}} ने खिलौनों के संदूक की ओर इशारा किया है। रोबोट उधर दौड़ रहा है।'
        2-3: '{{.Child}} बताए, रोबोट पहुँचाए। टेडी यहाँ, गेंद वहाँ। चकाचक!'
        4-5: '{{.Child}} ने कहा, “बताना मेरा काम, पहुँचाना तुम्हारा! टेडी यहाँ, गेंद वहाँ।” सर्र, सर्र! “चकाचक!”'
        6-8: '{{.Child}} ने कहा, “छाँटना मेरा काम, पहुँचाना तुम्हारा। किताबें वहाँ। और मछली जूते नहीं पहनती।” सर्र! लो, फ़र्श मिल गया!'
        person: '{{.Item}} ने कहा, “मुझे मत समेटना!”'
        word: 'हर खिलौने पर दोनों बोले, “{{.Item}}!”'
        wordThread: 'अब दोनों ने गाया, “{{.Item}}!”'

      - altText: 'साफ़ फ़र्श पर {{.Child}} और रोबोट पास-पास हैं।'
        2-3: '“रोबोट की जगह कहाँ?” “मेरे पास!” बीप-बूप, चकाचक।'
        4-5: '“एक चीज़ बची। रोबोट की जगह कहाँ है?” {{.Child}} ने फ़र्श थपथपाया, “मेरे पास।” “बीप-बूप, चकाचक।”'
        6-8: 'आख़िर {{.Child}} को बैठने की जगह मिली। धीमी आवाज़ आई, “एक चीज़ बच गई। रोबोट का घर कहाँ है?” “यहाँ, मेरे पास।” “बीप-बूप… चकाचक।”'
        place: 'कल दोनों {{.Item}} चमकाने जाएँगे!'
        wordThread: 'फिर धीरे से रुकने का मंतर: “{{.Item}}।”'

  ml:
    title: '{{.Child}} പഠിപ്പിച്ച വൃത്തിറോബോട്ട്'
    wordTitle: '{{.Child}} പഠിപ്പിച്ച “{{.Item}}” റോബോട്ട്'
    closingQuestion: 'നിന്റെ പ്രിയപ്പെട്ട കളിപ്പാട്ടത്തിന്റെ വീട് എവിടെയാണ്? നിനക്ക് ഏറ്റവും ഇഷ്ടമുള്ള ഇടമോ?'
    settingPhrases:
      living-room: 'സ്വീകരണമുറിയിൽ'
      classroom: 'ക്ലാസ്സിൽ'
    pages:
      - altText: '{{.Setting}} ചിതറിയ കളിപ്പാട്ടങ്ങൾ {{.Child}} റോബോട്ടിനു ചൂണ്ടിക്കാണിക്കുന്നു.'
        2-3: 'ആകെ അലങ്കോലം! {{.Child}} പറഞ്ഞു: “റോബോട്ടേ, അടുക്കിവെക്ക്.”'
        4-5: '{{.Setting}} നിറയെ കളിപ്പാട്ടങ്ങൾ! {{.Child}} പറഞ്ഞു: “റോബോട്ടേ, നീ അടുക്ക്.” “ബീപ് ബൂപ്, ഏറ്റു!”'
        6-8: '{{.Setting}} കളിപ്പാട്ടങ്ങൾ കാരണം ഇരിക്കാൻ ഇടമില്ല. {{.Child}} പറഞ്ഞു: “റോബോട്ടേ, നീ അടുക്ക്. ഞാൻ നോക്കിനിൽക്കാം.” “ബീപ് ബൂപ്!”'
        person: '“തറ എവിടെ?” {{.Item}} ചോദിച്ചു.'
        word: 'ഓണാക്കാനുള്ള വാക്ക്: “{{.Item}}”.'
        place: 'പന്ത് {{.Item}} വരെ ഉരുണ്ടുപോയി!'
        wordThread: '“{{.Item}}” കേട്ടാൽ റോബോട്ട് ഓടും.'

      - altText: 'റോബോട്ട് ഷൂസ് മീനിനരികിൽ വെച്ചിരിക്കുന്നു. {{.Child}} അമ്പരക്കുന്നു.'
        2-3: 'ഷൂസ് മീനിനോ? “ബീപ് ബൂപ്, വൃത്തിയായി!” അയ്യോ!'
        4-5: 'ശൂം! റോബോട്ട് ക്രയോൺ ചട്ടിയിൽ നട്ടു. ഷൂസ് മീനിനു കൊടുത്തു. “ബീപ് ബൂപ്, വൃത്തിയായി!”'
        6-8: 'ശൂം! ആറു സെക്കൻഡിൽ റോബോട്ട് ക്രയോൺ നട്ടു, സോക്സ് ഫാനിൽ തൂക്കി, ഷൂസ് മീനിനു കൊടുത്തു. “ബീപ് ബൂപ്, വൃത്തിയായി!”'
        word: 'എല്ലാറ്റിലും “{{.Item}}” എന്നെഴുതി.'
        place: 'പാവയെ {{.Item}} കാണാൻ അയച്ചു.'
        wordThread: 'ഒപ്പമൊരു പാട്ടും: “{{.Item}}!”'

      - altText: '{{.Child}} കടലാസുപെട്ടിയിൽ മുഖം വീർപ്പിച്ചിരിക്കുന്നു.'
        2-3: '“എല്ലാം പെട്ടിയിലിട്!” പ്ധും! {{.Child}} പെട്ടിയിൽ!'
        4-5: '“അങ്ങനെയല്ല! എല്ലാം പെട്ടിയിലിട്!” ശൂം, പ്ധും! ദേ, {{.Child}} പെട്ടിക്കുള്ളിൽ!'
        6-8: '“അങ്ങനെയല്ല! ഈ പായയിലുള്ളതെല്ലാം പെട്ടിയിലിട്!” ശൂം, പ്ധും! {{.Child}} നിന്നിരുന്നതും അതേ പായയിലായിരുന്നു.'
        wordThread: 'നിർത്താനുള്ള വാക്ക്: “{{.Item}}!” വൈകിപ്പോയി.'

      - altText: 'സങ്കടപ്പെട്ട റോബോട്ടിനെ നോക്കി {{.Child}} ആലോചിക്കുന്നു. {{.Helper}} അടുത്തുണ്ട്.'
        2-3: 'പാവം റോബോട്ട്! {{.Helper}} പറഞ്ഞു: “വെക്കേണ്ട സ്ഥലം കാണിച്ചുകൊടുക്ക്.”'
        4-5: '“സങ്കട ബീപ്. ഒന്നിന്റെയും വീട് എനിക്കറിയില്ല.” {{.Helper}} ചോദിച്ചു: “ആർക്കറിയാം?” {{.Child}} പതുക്കെ കൈ പൊക്കി.'
        6-8: '“സങ്കട ബീപ്. എനിക്കു വേഗമുണ്ട്, പക്ഷേ ഒന്നിന്റെയും വീടറിയില്ല.” {{.Helper}} ചോദിച്ചു: “ആർക്കാ അറിയുക?” ദേഷ്യം മറന്ന് {{.Child}} കൈ പൊക്കി.'
        wordThread: '“{{.Item}}” കേട്ടിട്ടും അത് ഓടിയില്ല.'

      - altText: '{{.Child}} കളിപ്പാട്ടപ്പെട്ടി ചൂണ്ടിക്കാണിക്കുന്നു. റോബോട്ട് അങ്ങോട്ട് ഓടുന്നു.'
        2-3: '{{.Child}} ചൂണ്ടി, റോബോട്ട് ഓടി. ടെഡി ഇവിടെ! വൃത്തിയായി!'
        4-5: '{{.Child}} പറഞ്ഞു: “ഞാൻ കാണിക്കാം, നീ ഓട്! ടെഡി ഇവിടെ, പന്ത് അവിടെ.” ശൂം, ശൂം! “വൃത്തിയായി!”'
        6-8: '{{.Child}} പറഞ്ഞു: “ഞാൻ തരംതിരിക്കാം, നീ ഓട്. ടെഡി ഇവിടെ, പുസ്തകം അവിടെ. മീൻ ഷൂസിടില്ല.” ശൂം, ശൂം! ദേ, തറ തിരിച്ചുകിട്ടി!'
        person: '“എന്നെ അടുക്കല്ലേ!” {{.Item}} ചിരിച്ചു.'
        word: 'ഓരോന്നു വെക്കുമ്പോഴും: “{{.Item}}!”'
        wordThread: 'രണ്ടുപേരും ചേർന്നു പാടി: “{{.Item}}!”'

      - altText: 'വൃത്തിയായ തറയിൽ {{.Child}} ഇരിക്കുന്നു. റോബോട്ട് തൊട്ടടുത്തുണ്ട്.'
        2-3: '“റോബോട്ടിന്റെ സ്ഥലമോ?” “എന്റെ അടുത്ത്!” ബീപ് ബൂപ്.'
        4-5: '“ഒന്നു ബാക്കി. റോബോട്ടിന്റെ സ്ഥലം എവിടെ?” {{.Child}} പറഞ്ഞു: “എന്റെ അടുത്ത്.” “ബീപ് ബൂപ്, വൃത്തിയായി.”'
        6-8: 'ഒടുവിൽ {{.Child}} ഇരുന്നു. ഒരു കുഞ്ഞുശബ്ദം: “ഒന്നു ബാക്കി. റോബോട്ടിന്റെ വീട് എവിടെ?” “ഇവിടെ, എന്റെ അടുത്ത്.” “ബീപ് ബൂപ്… വൃത്തിയായി.”'
        place: 'നാളെ {{.Item}} വൃത്തിയാക്കാം!'
        wordThread: 'ഇനി മെല്ലെ നിർത്താം: “{{.Item}}.”'

  fr:
    title: '{{.Child}} et le robot range-tout'
    wordTitle: '{{.Child}} et le robot « {{.Item}} »'
    closingQuestion: 'Où habite ton jouet préféré ? Et toi, quelle est ta meilleure place ?'
    settingPhrases:
      living-room: 'Dans le salon'
      classroom: 'Dans la classe'
    pages:
      - altText: '{{.Setting}}, {{.Child}} montre un tas de jouets à un petit robot.'
        2-3: 'Quel bazar ! « Range, Robot », dit {{.Child}}. Bip !'
        4-5: '{{.Setting}}, quel bazar ! « À toi de ranger, Robot », dit {{.Child}}. « Bip-boup. C’est parti ! »'
        6-8: 'Il y a tant de jouets par terre {{elideWord "que" .Child}} ne peut plus s’asseoir. « Range, Robot. Moi, je regarde. » « Bip-boup ! »'
        person: '« Où est le sol ? » demande {{.Item}}.'
        word: 'Pour l’allumer, on dit « {{.Item}} ».'
        place: 'Après, on part pour {{.Item}} !'
        wordThread: 'Robot démarre au mot « {{.Item}} ».'

      - altText: 'Tout fier, le robot a posé des chaussures près du poisson rouge. {{.Child}} n’en revient pas.'
        2-3: 'Des chaussures pour le poisson ? « Bip-boup. RANGÉ ! »'
        4-5: 'Zou ! Robot plante les crayons dans un pot et donne les chaussures au poisson. « Bip-boup. RANGÉ ! »'
        6-8: 'Zou ! Robot plante les crayons, poste les chaussettes et donne les chaussures au poisson rouge. « Bip-boup. RANGÉ ! »'
        word: 'Il écrit « {{.Item}} » sur tout.'
        place: 'Le nounours, lui, part pour {{.Item}}.'
        wordThread: 'Et il chante : « {{.Item}} ! »'

      - altText: '{{.Child}} boude dans un carton.'
        2-3: '« Mets TOUT dans le carton ! » Plop. {{.Child}} aussi !'
        4-5: '« Mais non ! Mets TOUT dans un carton ! » Zou, plop. Et voilà {{.Child}} dans le carton.'
        6-8: '« Non, non et non ! Tout ce qui est sur le tapis, dans le carton ! » Zou, plop. Petit détail : {{.Child}} était sur le tapis.'
        wordThread: 'Le mot d’arrêt ! « {{.Item}} ! » Trop tard.'

      - altText: '{{.Child}} regarde le robot tout triste. À côté, {{.Helper}} réfléchit.'
        2-3: '« Bip triste. » « Montre-lui où ça va », dit {{.Helper}}.'
        4-5: '« Bip triste. Je ne sais pas où habitent les choses. » « Qui le sait ? » demande {{.Helper}}. {{.Child}} lève le doigt.'
        6-8: '« Bip triste. Je suis rapide, mais je ne sais pas où habitent les choses. » « Si seulement quelqu’un savait… » dit {{.Helper}}. {{.Child}} lève le doigt.'
        wordThread: 'Même « {{.Item}} » ne le rallume pas.'

      - altText: '{{.Child}} montre le coffre à jouets. Le robot s’y précipite.'
        2-3: '{{.Child}} montre. Robot fonce. Nounours ici, cubes là. RANGÉ !'
        4-5: '« Je montre, tu fonces ! dit {{.Child}}. Nounours habite ici. Les cubes, là. » Zou, zou ! « Bip-boup. RANGÉ ! »'
        6-8: '« Je trie, tu fonces, dit {{.Child}}. Les livres habitent là. Et un poisson n’a pas de pieds. » Zou, zou ! Revoilà le sol.'
        person: '« Ne me rangez pas ! » rit {{.Item}}.'
        word: 'À chaque jouet, on bipe : « {{.Item}} ! »'
        wordThread: 'À deux, on chante : « {{.Item}} ! »'

      - altText: '{{.Child}} s’assoit sur le sol dégagé, tout près du robot ravi.'
        2-3: '« Et Robot, il va où ? » « Près de moi. » Rangé.'
        4-5: '« Il reste une chose. Où va Robot ? » {{.Child}} tapote le sol. « À côté de moi. » « Bip-boup. Rangé. »'
        6-8: '{{.Child}} s’assoit enfin. « Il reste une chose. Où habite Robot ? » « Ici, à côté de moi. » « Bip-boup, soupire Robot. Rangé. »'
        place: 'Demain, on range {{.Item}} !'
        wordThread: 'Tout bas, le mot d’arrêt : « {{.Item}} ».'
