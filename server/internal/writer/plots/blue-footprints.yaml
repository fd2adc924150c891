id: blue-footprints
moral: honesty
themes: [school]
companions: [duckling]
helperCreatures: [elephant, bear]
adultHelper: true
settings: [classroom]

scenes:
  - sky: morning
    shot: medium
    person: {pose: sit, expression: smile, mood: calm}
    figures:
      - {role: child, pose: offer, expression: happy}
      - {prop: paint-pots}
      - {prop: easel-blank}
  - sky: morning
    shot: close
    figures:
      - {role: child, pose: shy, expression: worried}
      - {prop: paint-spilled}
  - sky: morning
    shot: wide
    person: {pose: stand, expression: thoughtful, mood: surprised}
    figures:
      - {role: child, pose: think, expression: worried}
      - {prop: footprints-paint}
      - {role: companion, mood: walking}
  - sky: afternoon
    shot: medium
    helper: {pose: stand, expression: thoughtful, mood: calm}
    figures:
      - {role: child, pose: shy, expression: sad}
      - {prop: footprints-paint}
      - {role: companion, mood: sad, facing: left}
  - sky: afternoon
    shot: medium
    helper: {pose: sit, expression: smile, mood: happy}
    figures:
      - {role: child, pose: reach-up, expression: worried}
      - {prop: footprints-paint}
      - {role: companion, mood: happy, facing: left}
  - sky: afternoon
    shot: wide
    figures:
      - {role: child, pose: kneel, expression: laugh}
      - {prop: bucket}
      - {role: companion, mood: happy, facing: left}

languages:
  en:
    title: '{{.Child}} and the Blue Footprints'
    closingQuestion: 'How do you think Duckling felt when everyone looked? And when that hand went up?'
    settingPhrases:
      classroom: 'In the classroom'
    pages:
      - altText: '{{.Setting}}, {{.Child}} reaches for the paint pots beside an easel.'
        2-3: 'Painting day! {{.Child}} wanted blue paint. Blue, blue, blue!'
        4-5: 'Painting day at school! {{.Child}} wanted to paint a whale. That takes a LOT of blue.'
        6-8: '{{.Child}} was going to paint a life-size whale. Why wait for the teacher? A whale needs plenty of blue.'
        person: '“Good colour!” said {{.Item}}.'
        word: 'This shade was called “{{.Item}}”.'
        place: 'Enough to cover {{.Item}}!'

      - altText: '{{.Child}} looks worried beside a pool of blue paint.'
        2-3: 'Slip, slop, SPLOO! {{.Child}} spilled it, and said nothing.'
        4-5: 'Slip, slop, SPLOO! Blue all over the floor. {{.Child}} hid one blue thumb, and said nothing.'
        6-8: 'Slip, slop, SPLOO! There was the whole sea, on the floor. Nobody had seen. {{.Child}} hid one blue thumb and said nothing.'
        place: 'The puddle looked as big as {{.Item}}.'

      - altText: 'A duckling waddles away, leaving blue footprints. {{.Child}} watches.'
        2-3: 'Flip, flap, Duckling walked through. Who, who spilled the blue?'
        4-5: 'Flip, flap, Duckling waddled right through it. Footprints everywhere! Who, who, who spilled the blue?'
        6-8: 'Perhaps nobody would notice? Then Duckling waddled right through it. Flip, flap, pit, pat. Who, who, who spilled the blue?'
        person: '“A clue!” cried {{.Item}}.'
        word: 'The prints almost spelled “{{.Item}}”.'

      - altText: 'The footprints lead to the sad duckling. {{.Child}} hangs back while {{.Helper}} looks on.'
        2-3: '“Blue feet!” said {{.Helper}}. “Was it you?” Poor Duckling.'
        4-5: 'The footprints led {{.Helper}} straight to Duckling. “Was it you?” Duckling’s beak wobbled. So did {{.Child}}’s chin.'
        6-8: 'The trail led {{.Helper}} straight to Duckling. “Was it you?” Duckling’s beak wobbled. All {{.Child}} had to do was stay quiet. It felt horrible.'

      - altText: '{{.Child}} raises a hand high. The duckling cheers and {{.Helper}} smiles.'
        2-3: '“It was me!” said {{.Child}}. “Thank you,” said {{.Helper}}.'
        4-5: 'Up went {{.Child}}’s hand. “Me, me! I spilled the blue!” “Thank you for speaking up,” smiled {{.Helper}}.'
        6-8: 'Up went {{.Child}}’s hand, blue thumb and all. “Not Duckling. I spilled the blue.” “That’s the best thumb I’ve seen today,” said {{.Helper}}.'

      - altText: 'The floor is clean. {{.Child}} and the duckling laugh beside a bucket.'
        2-3: 'Swish, swoosh! Who, who cleaned the blue? We two!'
        4-5: 'Swish, swoosh! Who, who, who cleaned the blue? “We two!” sang {{.Child}} and Duckling.'
        6-8: '{{.Child}} scrubbed. Duckling helped, mostly by swimming in the bucket. Who, who, who cleaned the blue? “We two!”'
        word: 'Duckling quacked, “{{.Item}}!”'
        place: 'They could have mopped {{.Item}}, too!'

  hi:
    title: '{{.Child}} और नीले निशान'
    closingQuestion: 'जब सबकी नज़र नन्ही बत्तख पर थी, उसे कैसा लगा होगा? और जब वह हाथ उठा, तब?'
    settingPhrases:
      classroom: 'कक्षा में'
    pages:
      - altText: '{{.Setting}} {{.Child}} ने रंग की शीशियों की ओर हाथ बढ़ाया है।'
        2-3: 'आज रंग भरेंगे! {{.Child}} को चाहिए नीला, नीला, नीला!'
        4-5: 'स्कूल में आज चित्र बनाने थे। {{.Child}} को बनानी थी व्हेल। उसमें तो ढेर सारा नीला लगेगा!'
        6-8: '{{.Child}} को असली व्हेल जितनी बड़ी व्हेल बनानी थी। टीचर का इंतज़ार कौन करे? ढेर सारा नीला रंग जो चाहिए!'
        person: '{{.Item}} ने कहा, “बढ़िया रंग!”'
        word: 'इस रंग का नाम था “{{.Item}}”।'
        place: 'इतना कि {{.Item}} भी रँग जाए!'

      - altText: 'फ़र्श पर नीला रंग फैला है। {{.Child}} के चेहरे पर घबराहट है।'
        2-3: 'छपाक! रंग गिर गया। {{.Child}} ने किसी को नहीं बताया।'
        4-5: 'फिसली शीशी, छपाक! पूरा फ़र्श नीला। {{.Child}} ने नीला अँगूठा छुपा लिया और कुछ नहीं बताया।'
        6-8: 'छपाक! पूरा समंदर फ़र्श पर आ गया। किसी ने देखा नहीं था। {{.Child}} ने नीला अँगूठा मुट्ठी में छुपा लिया।'
        place: 'बहता रंग कहीं {{.Item}} न रँग दे!'

      - altText: 'नन्ही बत्तख नीले निशान छोड़ती जा रही है। {{.Child}} की नज़र उस पर है।'
        2-3: 'पट-पट, बत्तख रंग पर चली। नीला-नीला, किसने किया गीला?'
        4-5: 'पट, पट! नन्ही बत्तख रंग के ऊपर से चल दी। हर तरफ़ निशान! नीला-नीला, किसने किया गीला?'
        6-8: 'शायद किसी को पता न चले? तभी नन्ही बत्तख रंग के ऊपर से चल दी। पट, पट, पट! नीला-नीला, किसने किया गीला?'
        person: '{{.Item}} ने कहा, “सुराग मिला!”'
        word: 'निशानों से मानो “{{.Item}}” लिख गया।'

      - altText: 'निशान उदास बत्तख तक जाते हैं। {{.Helper}} की नज़र उस पर है और {{.Child}} का सिर झुका है।'
        2-3: '{{.Helper}} ने पूछा, “बत्तख, तुमने गिराया?” बेचारी बत्तख!'
        4-5: 'निशान {{.Helper}} को बत्तख तक ले गए। “तुमने गिराया?” बत्तख की चोंच काँपी। {{.Child}} की ठोड़ी भी।'
        6-8: 'निशान {{.Helper}} को बत्तख तक ले गए। “तुमने गिराया?” बत्तख की चोंच काँपी। {{.Child}} को बस चुप रहना था। पर चुप रहा न गया।'

      - altText: '{{.Child}} ने हाथ उठाया है। बत्तख खुश है और {{.Helper}} के चेहरे पर मुस्कान है।'
        2-3: '{{.Child}} ने हाथ उठाया, “मैंने गिराया!” {{.Helper}} ने कहा, “अच्छा किया, बता दिया।”'
        4-5: '{{.Child}} ने हाथ उठाया, “नीला-नीला, मैंने किया गीला!” {{.Helper}} ने मुस्कुराकर कहा, “अच्छा किया, बता दिया।”'
        6-8: '{{.Child}} ने नीले अँगूठे वाला हाथ उठाया, “बत्तख ने नहीं, मैंने गिराया।” {{.Helper}} ने कहा, “आज का सबसे बहादुर अँगूठा!”'

      - altText: 'फ़र्श साफ़ है। बाल्टी के पास {{.Child}} और बत्तख की हँसी गूँज रही है।'
        2-3: 'छप-छप, पोंछ-पोंछ! किसने चमकाया? हम दोनों ने!'
        4-5: 'छप-छप, पोंछ-पोंछ! गीला-गीला, किसने पोंछा नीला? {{.Child}} और बत्तख ने गाया, “हम दोनों ने!”'
        6-8: '{{.Child}} ने पोंछा लगाया। बत्तख ने भी मदद की, बाल्टी में तैरकर! गीला-गीला, किसने पोंछा नीला? “हम दोनों ने!”'
        word: 'बत्तख चहकी, “{{.Item}}!”'
        place: 'बस चलता तो {{.Item}} भी चमका देते!'

  ml:
    title: '{{.Child}} കണ്ട നീലക്കാൽപ്പാടുകൾ'
    closingQuestion: 'എല്ലാവരും നോക്കിയപ്പോൾ താറാക്കുഞ്ഞിന് എന്തു തോന്നിക്കാണും? ആ കൈ പൊങ്ങിയപ്പോഴോ?'
    settingPhrases:
      classroom: 'ക്ലാസ്മുറിയിൽ'
    pages:
      - altText: '{{.Setting}} {{.Child}} പെയിന്റുകുപ്പികൾക്കു നേരെ കൈനീട്ടുന്നു.'
        2-3: 'ഇന്നു ചിത്രം വരയ്ക്കാം! {{.Child}} നീലച്ചായമെടുത്തു. നീല, നീല!'
        4-5: 'ഇന്നു ചിത്രം വരയ്ക്കുന്ന ദിവസം! തിമിംഗിലത്തെ വരയ്ക്കാൻ {{.Child}} ഒരുങ്ങി. കുറേ നീലച്ചായം വേണം!'
        6-8: 'ശരിക്കുള്ള വലുപ്പത്തിൽ തിമിംഗിലത്തെ വരയ്ക്കണം! ടീച്ചർ വരുംമുമ്പേ {{.Child}} നീലച്ചായത്തിനു കൈനീട്ടി.'
        person: '“നല്ല നിറം!” {{.Item}} പറഞ്ഞു.'
        word: 'ആ നിറത്തിന്റെ പേരോ? “{{.Item}}”!'
        place: '{{.Item}} മുഴുവൻ നീലയാക്കാനുള്ളത്ര!'

      - altText: 'തറയിൽ നീലച്ചായം പരന്നിരിക്കുന്നു. {{.Child}} പരുങ്ങിനിൽക്കുന്നു.'
        2-3: 'കുപ്പി വഴുതി. പ്ലക്! ചായം തൂവി. {{.Child}} ആരോടും പറഞ്ഞില്ല.'
        4-5: 'കുപ്പി വഴുതി. പ്ലക്! തറയാകെ നീല. {{.Child}} നീലവിരൽ ഒളിപ്പിച്ചു. ഒന്നും മിണ്ടിയില്ല.'
        6-8: 'പ്ലക്! കടൽ മുഴുവൻ ദാ തറയിൽ! ആരും കണ്ടില്ല. {{.Child}} നീലവിരൽ ഒളിപ്പിച്ച് മിണ്ടാതെ നിന്നു.'
        place: 'ചായം {{.Item}} മുഴുവൻ പരക്കുമോ?'

      - altText: 'താറാക്കുഞ്ഞ് നടന്ന വഴിയിൽ നീലക്കാൽപ്പാടുകൾ. {{.Child}} നോക്കിനിൽക്കുന്നു.'
        2-3: 'താറാക്കുഞ്ഞ് അതിലൂടെ നടന്നു. ആരാ, ആരാ നീല തൂവിയത്?'
        4-5: 'പട, പട! താറാക്കുഞ്ഞ് അതിലൂടെ നടന്നു. എങ്ങും കാൽപ്പാട്! ആരാ, ആരാ നീല തൂവിയത്?'
        6-8: 'ആരും അറിയില്ലായിരിക്കും. അപ്പോഴതാ താറാക്കുഞ്ഞ് അതിലൂടെ ഒറ്റനടത്തം! പട, പട! ആരാ, ആരാ നീല തൂവിയത്?'
        person: '“തുമ്പു കിട്ടി!” {{.Item}} പറഞ്ഞു.'
        word: 'കണ്ടാൽ “{{.Item}}” എന്നെഴുതിയപോലെ!'

      - altText: 'കാൽപ്പാടുകളുടെ അറ്റത്ത് താറാക്കുഞ്ഞ്. {{.Helper}} നോക്കുന്നു. {{.Child}} തല താഴ്ത്തുന്നു.'
        2-3: '{{.Helper}} ചോദിച്ചു: “നീയാണോ?” പാവം താറാക്കുഞ്ഞ്!'
        4-5: 'കാൽപ്പാടു നോക്കി {{.Helper}} ചെന്നു. “താറാക്കുഞ്ഞേ, നീയാണോ?” അതിന്റെ കണ്ണു നിറഞ്ഞു. {{.Child}} വല്ലാതായി.'
        6-8: '{{.Helper}} ചോദിച്ചു: “താറാക്കുഞ്ഞേ, നീയാണോ?” അതിന്റെ കണ്ണു നിറഞ്ഞു. മിണ്ടാതിരുന്നാൽ ആരുമറിയില്ല. പക്ഷേ {{.Child}} വല്ലാതായി.'

      - altText: '{{.Child}} കൈ പൊക്കുന്നു. താറാക്കുഞ്ഞ് തുള്ളുന്നു. {{.Helper}} പുഞ്ചിരിക്കുന്നു.'
        2-3: '{{.Child}} കൈ പൊക്കി: “ഞാനാ തൂവിയത്!” {{.Helper}} പുഞ്ചിരിച്ചു: “പറഞ്ഞതു നന്നായി.”'
        4-5: '{{.Child}} കൈ പൊക്കി: “ഞാനാ, ഞാനാ നീല തൂവിയത്!” {{.Helper}} പുഞ്ചിരിച്ചു: “തുറന്നുപറഞ്ഞല്ലോ, സന്തോഷം.”'
        6-8: '{{.Child}} നീലവിരലുള്ള കൈ പൊക്കി: “താറാക്കുഞ്ഞല്ല. ഞാനാ തൂവിയത്.” {{.Helper}} പറഞ്ഞു: “ഇന്നു കണ്ട ഏറ്റവും ധൈര്യമുള്ള വിരൽ!”'

      - altText: 'തറ വൃത്തിയായി. ബക്കറ്റിനരികിൽ താറാക്കുഞ്ഞിനൊപ്പം {{.Child}} ചിരിക്കുന്നു.'
        2-3: 'ആരാ, ആരാ നീല തുടച്ചത്? ഞങ്ങൾ രണ്ടാളും!'
        4-5: 'ആരാ, ആരാ നീല തുടച്ചത്? താറാക്കുഞ്ഞിനൊപ്പം {{.Child}} പാടി: “ഞങ്ങൾ രണ്ടാളും!”'
        6-8: '{{.Child}} തറ തുടച്ചു. താറാക്കുഞ്ഞ് ബക്കറ്റിൽ നീന്തി സഹായിച്ചു! ആരാ, ആരാ നീല തുടച്ചത്? “ഞങ്ങൾ രണ്ടാളും!”'
        word: 'താറാക്കുഞ്ഞ് ആർത്തുവിളിച്ചു: “{{.Item}}!”'
        place: 'വേണമെങ്കിൽ {{.Item}} കൂടി തുടയ്ക്കും!'

  fr:
    title: '{{.Child}} et les traces bleues'
    closingQuestion: 'Qu’a ressenti Caneton quand on l’a regardé ? Et quand la main s’est levée ?'
    settingPhrases:
      classroom: 'Dans la classe'
    pages:
      - altText: '{{.Setting}}, {{.Child}} tend les mains vers les pots de peinture.'
        2-3: 'On peint ! {{.Child}} veut du bleu. Bleu, bleu, bleu !'
        4-5: 'Peinture à l’école ! {{.Child}} veut faire une baleine. Il va falloir BEAUCOUP de bleu.'
        6-8: '{{.Child}} va peindre une baleine grandeur nature. Pourquoi attendre la maîtresse ? Vite, le pot de bleu !'
        person: '« Belle couleur ! » dit {{.Item}}.'
        word: 'Ce bleu s’appelle « {{.Item}} ».'
        place: 'De quoi repeindre {{.Item}} !'

      - altText: '{{.Child}} s’inquiète devant une flaque de peinture bleue.'
        2-3: 'Zip, SPLAF ! {{.Child}} renverse le pot… et ne dit rien.'
        4-5: 'Zip, SPLAF ! Du bleu partout par terre. {{.Child}} cache son pouce bleu et ne dit rien.'
        6-8: 'Zip, SPLAF ! Voilà toute la mer sur le sol. Personne n’a rien vu. {{.Child}} cache son pouce bleu et se tait.'
        place: 'Ça va inonder {{.Item}} !'

      - altText: 'Un caneton s’éloigne en laissant des traces bleues. {{.Child}} le regarde.'
        2-3: 'Flip, flap, Caneton marche dedans. Saperlibleu, qui a renversé le bleu ?'
        4-5: 'Flip, flap, Caneton marche en plein dedans. Des traces partout ! Saperlibleu, qui a renversé le bleu ?'
        6-8: 'Ça ne se verra peut-être pas ? Mais Caneton marche en plein dedans. Flip, flap ! Saperlibleu, qui a renversé le bleu ?'
        person: '« Un indice ! » crie {{.Item}}.'
        word: 'On croirait lire « {{.Item}} ».'

      - altText: 'Les traces mènent {{.Helper}} au caneton tout triste. {{.Child}} baisse la tête.'
        2-3: '« C’est toi ? » demande {{.Helper}}. Pauvre Caneton !'
        4-5: 'Les traces mènent {{.Helper}} droit à Caneton. « C’est toi ? » Son bec tremble. Le menton {{elideWord "de" .Child}} aussi.'
        6-8: 'Les traces mènent {{.Helper}} droit à Caneton. « C’est toi ? » Son bec tremble. {{.Child}} n’a qu’à se taire… mais que c’est lourd !'

      - altText: '{{.Child}} lève la main bien haut. Le caneton se réjouit et {{.Helper}} sourit.'
        2-3: '{{.Child}} lève la main : « C’est moi ! » « Merci de le dire », répond {{.Helper}}.'
        4-5: '{{.Child}} lève la main : « C’est moi qui ai renversé le bleu ! » « Merci de l’avoir dit », sourit {{.Helper}}.'
        6-8: '{{.Child}} lève la main, pouce bleu compris : « Non, c’est moi. » « Voilà le pouce le plus courageux de l’école », dit {{.Helper}}.'

      - altText: 'Le sol est propre. {{.Child}} et le caneton rient près d’un seau.'
        2-3: 'Frotte, frotte ! Qui a nettoyé le bleu ? Nous deux !'
        4-5: 'Frotte, frotte ! Saperlibleu, qui a nettoyé le bleu ? « Nous deux ! » chantent {{.Child}} et Caneton.'
        6-8: '{{.Child}} frotte. Caneton aide, surtout en nageant dans le seau. Saperlibleu, qui a nettoyé le bleu ? « Nous deux ! »'
        word: 'Caneton cancane : « {{.Item}} ! »'
        place: 'Il reste du savon pour {{.Item}} !'
