id: torn-page
moral: apology
themes: [school]
companions: [monkey, rabbit, bear, elephant, lion]
helperCreatures: [bear, elephant]
adultHelper: true
settings: [library, classroom]

scenes:
  - sky: morning
    shot: wide
    person: {pose: sit, expression: smile, mood: calm}
    figures:
      - {role: child, pose: hold, expression: happy, heldProp: book}
      - {role: companion, mood: happy, facing: left}
  - sky: morning
    shot: close
    figures:
      - {role: child, pose: stand, expression: wonder}
      - {prop: book-torn}
      - {role: companion, mood: surprised, facing: left}
  - sky: afternoon
    shot: wide
    figures:
      - {prop: book-torn}
      - {role: child, pose: sit-slumped, expression: cross, facing: left}
      - {role: companion, mood: sad}
  - sky: afternoon
    shot: close
    figures:
      - {role: child, pose: shy, expression: sad}
      - {prop: book-torn}
      - {role: companion, mood: sad, facing: left}
  - sky: afternoon
    shot: medium
    helper: {pose: stand, expression: smile, mood: calm}
    figures:
      - {role: child, pose: kneel, expression: determined}
      - {prop: book-mended}
      - {role: companion, mood: calm, facing: left}
  - setting: schoolyard
    sky: afternoon
    shot: medium
    person: {pose: sit, expression: laugh, mood: happy}
    figures:
      - {role: child, pose: sit, expression: laugh}
      - {prop: book-mended}
      - {prop: frog}
      - {role: companion, mood: happy, facing: left}

languages:
  en:
    title: '{{.Child}} and Half a Story'
    closingQuestion: 'What could you say if something broke while you were both cross? What would you hide under a crown?'
    settingPhrases:
      library: 'In the school library'
      classroom: 'In the reading corner'
    pages:
      - altText: '{{.Setting}}, {{.Child}} holds an open book. A little {{.Companion}} wants to see.'
        2-3: '{{.Child}}’s best book! “Under the king’s crown was a…”'
        4-5: '{{.Child}} and the little {{.Companion}} wanted the same school book. “Under the king’s crown there was a…”'
        6-8: '{{.Setting}}, {{.Child}} and the little {{.Companion}} had reached the best bit. “Under the king’s crown there was a…”'
        person: '“A what?” whispered {{.Item}}.'

      - altText: '{{.Child}} and the little {{.Companion}} stare at the torn book.'
        2-3: '“Mine!” said the little {{.Companion}}. “Mine!” Tug, tug… RRRIP!'
        4-5: '“I’ll turn the page!” “No, ME!” {{.Child}} tugged. The little {{.Companion}} tugged. RRRRIP! Half a page each.'
        6-8: '“I’ll turn the page!” “No, it’s MY turn!” That was true, but {{.Child}} tugged anyway. RRRRIP! Half a page each.'
        word: 'The rip went right through “{{.Item}}”.'
        place: 'They heard that rip at {{.Item}}!'

      - altText: '{{.Child}} and the little {{.Companion}} sit back to back, with the torn book nearby.'
        2-3: '“Under the crown was a…” A what? {{.Child}} couldn’t tell.'
        4-5: '“YOU did it!” said {{.Child}}, and read alone. “Under the king’s crown there was a…” A hole.'
        6-8: '“Look what YOU did!” said {{.Child}}, and read alone. “Under the king’s crown there was a…” Hole. Behind, somebody sniffed.'
        word: 'Could it be “{{.Item}}”? Who knew?'
        place: 'Was it a map of {{.Item}}?'

      - altText: '{{.Child}} turns to the sad little {{.Companion}} with a lowered head.'
        2-3: '“I pulled,” said {{.Child}}. “I’m sorry.” “Me too.”'
        4-5: '{{.Child}}’s tummy felt torn, too. “I pulled hardest. I’m sorry.” “I pulled a bit,” said the little {{.Companion}}.'
        6-8: '{{.Child}} felt torn too. “It was your turn. I pulled, then I blamed you. I’m sorry.” The little {{.Companion}} turned round.'
        place: 'Perhaps they could still go to {{.Item}}.'

      - altText: '{{.Child}} and the little {{.Companion}} mend the book, with {{.Helper}} beside them.'
        2-3: '“Here’s tape,” said {{.Helper}}. Stick, stick. All mended!'
        4-5: '“We tore it,” {{.Child}} told {{.Helper}}. “Can we mend it?” One held. One taped. Skritch, stick, smooooth.'
        6-8: '{{.Child}} owned up. “Thank you for telling,” said {{.Helper}}. “Here’s the tape.” One held, one stuck. Skritch, smooooth. “Your turn to read.”'

      - altText: 'In the schoolyard, {{.Child}} and the little {{.Companion}} laugh over the mended book. A frog sits by it.'
        2-3: '“Under the king’s crown was a… FROG!” Ribbit! “Again!”'
        4-5: 'They read it together. “Under the king’s crown there was a… FROG!” Ribbit! “Again! YOU turn the page.”'
        6-8: '“Under the king’s crown there was a… FROG!” They laughed until they hiccuped. “You turn the page,” said {{.Child}}. “No, YOU!”'
        person: '“Ribbit!” said {{.Item}}.'
        word: 'And the frog said, “{{.Item}}!”'

  hi:
    title: '{{.Child}} और आधी कहानी'
    closingQuestion: 'झगड़े में कुछ टूट जाए तो हम क्या कह सकते हैं? तुम्हारी कहानी में मुकुट के नीचे क्या निकलता?'
    settingPhrases:
      library: 'स्कूल के पुस्तकालय में'
      classroom: 'कक्षा के कोने में'
    pages:
      - altText: '{{.Setting}} {{.Child}} के हाथ में खुली किताब है। नन्हा {{.Companion}} भी देखना चाहता है।'
        2-3: '{{.Child}} की प्यारी किताब! “राजा के मुकुट से निकला एक…”'
        4-5: 'स्कूल में {{.Child}} और नन्हे {{.Companion.Oblique}} को एक ही किताब चाहिए थी। “राजा के मुकुट से निकला एक…”'
        6-8: '{{.Setting}} {{.Child}} और नन्हे {{.Companion.Oblique}} की कहानी सबसे मज़ेदार मोड़ पर थी। “राजा के मुकुट से निकला एक…”'
        person: '{{.Item}} ने पूछा, “एक क्या?”'

      - altText: 'फटी किताब देखकर {{.Child}} और नन्हा {{.Companion}} हक्के-बक्के हैं।'
        2-3: 'नन्हा {{.Companion}} बोला, “मेरी!” “नहीं, मेरी!” चर्र! पन्ना फट गया।'
        4-5: '“पन्ना पलटने की बारी मेरी!” “नहीं, मेरी!” {{.Child}} ने खींचा। नन्हे {{.Companion.Oblique}} ने खींचा। चर्र! आधा इधर, आधा उधर।'
        6-8: '“पन्ना पलटने की बारी मेरी!” “नहीं, मेरी!” बारी नन्हे {{.Companion.Oblique}} की थी, फिर भी {{.Child}} ने खींचा। चर्र! आधा इधर, आधा उधर।'
        word: '“{{.Item}}” शब्द भी आधा रह गया।'
        place: 'चित्र में {{.Item}} अब कैसे देखें?'

      - altText: '{{.Child}} और नन्हे {{.Companion.Oblique}} ने एक-दूसरे से पीठ फेर ली है। पास में फटी किताब है।'
        2-3: '“मुकुट से निकला एक…” एक क्या? पता ही नहीं!'
        4-5: '{{.Child}} ने कहा, “तुमने फाड़ा!” और अकेले पढ़ा, “राजा के मुकुट से निकला एक…” आगे था बस छेद।'
        6-8: '“देखा, तुमने क्या किया!” {{.Child}} ने पीठ फेरकर पढ़ा, “राजा के मुकुट से निकला एक…” छेद! पीछे कोई सुबक रहा था।'
        word: 'क्या पता, “{{.Item}}” लिखा हो?'
        place: 'कहीं {{.Item}} देखने का टिकट तो नहीं?'

      - altText: 'उदास नन्हे {{.Companion.Oblique}} के सामने {{.Child}} का सिर झुका है।'
        2-3: '{{.Child}} ने कहा, “मैंने खींचा। माफ़ कर दो।” “मुझे भी।”'
        4-5: '{{.Child}} का मन भारी हो गया। “ज़ोर से मैंने खींचा था। माफ़ कर दो।” नन्हा {{.Companion}} बोला, “थोड़ा मैंने भी।”'
        6-8: '{{.Child}} का मन भारी हो गया। “बारी तुम्हारी थी। खींचा मैंने, और नाम तुम्हारा लगाया। माफ़ कर दो।” नन्हा {{.Companion}} मुड़ा।'
        place: '“कल साथ में {{.Item}} देखने चलें?”'

      - altText: '{{.Child}} और नन्हे {{.Companion.Oblique}} ने {{.Helper}} के सामने किताब जोड़ दी है।'
        2-3: '{{.Helper}} ने टेप दिया। चिप-चिप! पन्ना जुड़ गया।'
        4-5: '{{.Child}} ने {{.Helper}} को बताया, “हमसे फट गई। जोड़ दें?” एक ने पकड़ा, एक ने चिपकाया। चिप-चिप-चिप!'
        6-8: '{{.Child}} ने सब सच बताया। {{.Helper}} ने कहा, “बताकर अच्छा किया। यह रहा टेप।” एक ने पकड़ा, एक ने चिपकाया। “लो, अब तुम पढ़ो।”'

      - altText: 'स्कूल के मैदान में जुड़ी किताब के पास {{.Child}} और नन्हा {{.Companion}} हँस रहे हैं। पास में मेंढक है।'
        2-3: '“राजा के मुकुट से निकला एक… मेंढक!” टर्र! “फिर से!”'
        4-5: 'दोनों ने साथ पढ़ा, “राजा के मुकुट से निकला एक… मेंढक!” टर्र! “फिर से! इस बार पन्ना तुम पलटो।”'
        6-8: '“राजा के मुकुट से निकला एक… मेंढक!” दोनों लोटपोट! {{.Child}} ने कहा, “अगला पन्ना तुम पलटो।” “नहीं, पहले तुम!”'
        person: '{{.Item}} ने कहा, “टर्र!”'
        word: 'और मेंढक बोला, “{{.Item}}!”'

  ml:
    title: '{{.Child}} വായിച്ച പാതിക്കഥ'
    closingQuestion: 'വഴക്കിനിടയിൽ വല്ലതും കേടായാൽ നമുക്ക് എന്തു പറയാം? കിരീടത്തിനടിയിൽ വേറെ എന്തൊക്കെ ഒളിപ്പിക്കാം?'
    settingPhrases:
      library: 'സ്കൂൾ ലൈബ്രറിയിൽ'
      classroom: 'വായനമൂലയിൽ'
    pages:
      - altText: '{{.Setting}} {{.Child}} തുറന്ന പുസ്തകവുമായി നിൽക്കുന്നു. {{.Companion}} എത്തിനോക്കുന്നു.'
        2-3: '{{.Child}} പുസ്തകം തുറന്നു. “രാജാവിന്റെ കിരീടത്തിനടിയിൽ ഒരു…”'
        4-5: 'സ്കൂളിൽ {{.Child}} പുസ്തകം തുറന്നു. {{.Companion}} കൂടെക്കൂടി. “രാജാവിന്റെ കിരീടത്തിനടിയിൽ ഒരു…”'
        6-8: '{{.Setting}} {{.Child}} കഥ വായിക്കുകയാണ്. {{.Companion}} കൂടെയുണ്ട്. രസം മുറുകി! “രാജാവിന്റെ കിരീടത്തിനടിയിൽ ഒരു…”'
        person: '“എന്താ, എന്താ?” {{.Item}} ചോദിച്ചു.'

      - altText: 'കീറിയ പുസ്തകം കണ്ട് {{.Child}} ഞെട്ടുന്നു. {{.Companion}} അമ്പരക്കുന്നു.'
        2-3: '“എന്റെയാ!” {{.Companion}} വലിച്ചു. “എന്റെയാ!” കിർർ! പുസ്തകം കീറി!'
        4-5: '“ഞാൻ മറിക്കും!” “അല്ല, ഞാൻ!” {{.Child}} വലിച്ചു. {{.Companion}} വലിച്ചു. കിർർ! താളു രണ്ടായി കീറി.'
        6-8: '“ഞാൻ മറിക്കും!” “എന്റെ ഊഴമാ!” {{.Companion}} പറഞ്ഞതാണു ശരി. എന്നിട്ടും {{.Child}} ആഞ്ഞുവലിച്ചു. കിർർ! താളു രണ്ടായി.'
        word: '“{{.Item}}” എന്ന വാക്കും കീറി.'
        place: 'ഒച്ച {{.Item}} വരെ കേട്ടു!'

      - altText: 'കീറിയ പുസ്തകത്തിനരികിൽ {{.Child}} പിണങ്ങിയിരിക്കുന്നു. {{.Companion}} പുറംതിരിഞ്ഞിരിക്കുന്നു.'
        2-3: '“കിരീടത്തിനടിയിൽ ഒരു…” എന്താണാവോ? ആർക്കറിയാം!'
        4-5: '“നീയാ കീറിയത്!” {{.Child}} ഒറ്റയ്ക്കു വായിച്ചു: “രാജാവിന്റെ കിരീടത്തിനടിയിൽ ഒരു…” ബാക്കി ഓട്ട!'
        6-8: '“നീ കാരണമാ!” {{.Child}} തിരിഞ്ഞിരുന്നു വായിച്ചു: “രാജാവിന്റെ കിരീടത്തിനടിയിൽ ഒരു…” ഓട്ട! പിന്നിൽ ആരോ തേങ്ങി.'
        word: 'ഇനി “{{.Item}}” എന്നാകുമോ?'
        place: '{{.Item}} കാണിക്കുന്ന ഭൂപടമാകുമോ?'

      - altText: '{{.Child}} തലതാഴ്ത്തി നിൽക്കുന്നു. {{.Companion}} സങ്കടത്തോടെ നോക്കുന്നു.'
        2-3: '{{.Child}} പറഞ്ഞു: “ഞാനാ വലിച്ചത്. ക്ഷമിക്കണേ.” “ഞാനും വലിച്ചു.”'
        4-5: '{{.Child}} വല്ലാതായി. “ആഞ്ഞുവലിച്ചതു ഞാനാ. ക്ഷമിക്കണേ.” {{.Companion}} പറഞ്ഞു: “ഇത്തിരി ഞാനും വലിച്ചു.”'
        6-8: '{{.Child}} വല്ലാതായി. “നിന്റെ ഊഴമായിരുന്നു. വലിച്ചതും ഞാൻ, കുറ്റം പറഞ്ഞതും ഞാൻ. ക്ഷമിക്കണേ.” {{.Companion}} മെല്ലെ തിരിഞ്ഞു.'
        place: '“നാളെ {{.Item}} കാണാൻ വരുമോ?”'

      - altText: '{{.Child}} പുസ്തകം ഒട്ടിക്കുന്നു. {{.Companion}} സഹായിക്കുന്നു. {{.Helper}} അടുത്തുണ്ട്.'
        2-3: '{{.Helper}} ടേപ്പ് കൊടുത്തു. ചേർത്തുവെച്ചു, ഒട്ടിച്ചു!'
        4-5: '“ഞങ്ങളാ കീറിയത്,” {{.Child}} പറഞ്ഞു. {{.Helper}} ടേപ്പ് കൊടുത്തു. ഒരാൾ പിടിച്ചു, ഒരാൾ ഒട്ടിച്ചു.'
        6-8: '{{.Child}} ഉള്ളതു പറഞ്ഞു. “പറഞ്ഞതു നന്നായി,” {{.Helper}} ടേപ്പ് കൊടുത്തു. ഒരാൾ പിടിച്ചു, ഒരാൾ ഒട്ടിച്ചു. “ഇനി നീ വായിക്ക്.”'

      - altText: 'സ്കൂൾമുറ്റത്ത് ഒട്ടിച്ച പുസ്തകത്തിനരികിൽ {{.Child}} ചിരിക്കുന്നു. {{.Companion}} കൂടെയുണ്ട്. അടുത്തൊരു തവള.'
        2-3: '“രാജാവിന്റെ കിരീടത്തിനടിയിൽ ഒരു… തവള!” പേക്രോം!'
        4-5: 'രണ്ടാളും ഒന്നിച്ചു വായിച്ചു: “രാജാവിന്റെ കിരീടത്തിനടിയിൽ ഒരു… തവള!” പേക്രോം! “ഇനി നീ മറിച്ചോ.”'
        6-8: '“രാജാവിന്റെ കിരീടത്തിനടിയിൽ ഒരു… തവള!” രണ്ടാളും ചിരിച്ചുമറിഞ്ഞു. “ഇനി നീ മറിച്ചോ,” {{.Child}} പറഞ്ഞു. “അല്ല, നീ!”'
        person: '“പേക്രോം!” {{.Item}} ഏറ്റുപിടിച്ചു.'
        word: 'തവള പറഞ്ഞതോ? “{{.Item}}!”'

  fr:
    title: '{{.Child}} et l’histoire coupée en deux'
    closingQuestion: 'Que peut-on dire quand on abîme quelque chose en se disputant ? Et toi, que cacherais-tu sous une couronne ?'
    settingPhrases:
      library: 'À la bibliothèque'
      classroom: 'Au coin lecture'
    pages:
      - altText: '{{.Setting}}, {{.Child}} tient un livre ouvert. Un petit {{.Companion}} veut voir.'
        2-3: 'Le livre préféré {{elideWord "de" .Child}} ! « Sous la couronne, il y a… »'
        4-5: 'À l’école, {{.Child}} et le petit {{.Companion}} veulent le même livre. « Sous la couronne du roi, il y a… »'
        6-8: '{{.Setting}}, {{.Child}} et le petit {{.Companion}} en sont au meilleur moment. « Sous la couronne du roi, il y a… »'
        person: '« Il y a quoi ? » souffle {{.Item}}.'

      - altText: '{{.Child}} et le petit {{.Companion}} regardent le livre déchiré.'
        2-3: '« À moi ! » crie le petit {{.Companion}}. « À moi ! » CRAC, la page !'
        4-5: '« Je tourne la page ! » « Non, MOI ! » {{.Child}} tire. Le petit {{.Companion}} tire. CRAAAC ! Une moitié chacun.'
        6-8: '« Je tourne ! » « Non, c’est MON tour ! » Le petit {{.Companion}} a raison, mais {{.Child}} tire quand même. CRAAAC ! Une moitié chacun.'
        word: 'Le mot « {{.Item}} » est en deux.'
        place: 'L’image montrait {{.Item}}…'

      - altText: '{{.Child}} et le petit {{.Companion}} se tournent le dos, près du livre déchiré.'
        2-3: '« Sous la couronne, il y a… » Quoi ? Mystère !'
        4-5: '« C’est TA faute ! » {{.Child}} lit dans son coin. « Sous la couronne du roi, il y a… » Un trou.'
        6-8: '« C’est TA faute ! » {{.Child}} lit dans son coin. « Sous la couronne du roi, il y a… » Un trou. Derrière, quelqu’un renifle.'
        word: 'Était-ce « {{.Item}} » ? Mystère.'
        place: 'Un billet pour {{.Item}}, peut-être ?'

      - altText: '{{.Child}} baisse la tête devant le petit {{.Companion}} triste.'
        2-3: '« J’ai tiré trop fort, dit {{.Child}}. Pardon. » « Moi aussi. »'
        4-5: '{{.Child}} a le cœur tout chiffonné. « J’ai tiré trop fort. Pardon. » « Moi aussi, un peu », dit le petit {{.Companion}}.'
        6-8: '{{.Child}} a le cœur chiffonné. « C’était ton tour. J’ai tiré, et je t’ai accusé. Pardon. » Le petit {{.Companion}} se retourne.'
        place: '« Je te montrerai {{.Item}}. »'

      - altText: '{{.Child}} et le petit {{.Companion}} réparent le livre. À côté, {{.Helper}} sourit.'
        2-3: '« Voilà du scotch », dit {{.Helper}}. On colle, on lisse. Réparé !'
        4-5: '« On l’a déchiré », avoue {{.Child}}. « Voilà du scotch », dit {{.Helper}}. L’un tient, l’autre colle. Scritch, c’est lisse !'
        6-8: '{{.Child}} avoue tout. « Merci de me le dire, répond {{.Helper}}. Voilà du scotch. » L’un tient, l’autre colle. « À ton tour de lire. »'

      - altText: 'Dans la cour, {{.Child}} et le petit {{.Companion}} rient devant le livre réparé. Une grenouille est là.'
        2-3: '« Sous la couronne, il y a… une GRENOUILLE ! » Coâ !'
        4-5: 'On lit à deux. « Sous la couronne du roi, il y a… une GRENOUILLE ! » Coâ ! « Encore ! À TOI de tourner. »'
        6-8: '« Sous la couronne du roi, il y a… une GRENOUILLE ! » Quel fou rire ! « Tourne la page », dit {{.Child}}. « Non, TOI ! »'
        person: '« Coâ ! » fait {{.Item}}.'
        word: 'Et la grenouille dit : « {{.Item}} ! »'
