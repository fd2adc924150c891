id: quiet-newcomer
moral: kindness
themes: [school]
companions: [rabbit, kitten, elephant, lion, dinosaur]
helperCreatures: [bear, monkey]
settings: [classroom]

scenes:
  - sky: morning
    shot: wide
    person: {pose: wave, expression: laugh, mood: happy}
    figures:
      - {role: child, pose: wave, expression: laugh}
      - {role: companion, mood: calm, facing: left}
  - sky: morning
    shot: medium
    figures:
      - {role: child, pose: point, expression: thoughtful}
      - {prop: backpack}
      - {role: companion, mood: sad, facing: left}
  - setting: schoolyard
    sky: afternoon
    shot: wide
    figures:
      - {role: child, pose: offer, expression: laugh, heldProp: bell}
      - {prop: bush}
      - {role: companion, mood: surprised, facing: left}
  - setting: schoolyard
    sky: afternoon
    shot: close
    helper: {pose: sit, expression: smile, mood: calm}
    figures:
      - {role: child, pose: sit-slumped, expression: sad}
      - {prop: ball}
  - setting: schoolyard
    sky: afternoon
    shot: medium
    person: {pose: sit, expression: smile, mood: calm}
    figures:
      - {role: child, pose: kneel, expression: smile}
      - {prop: ball}
      - {role: companion, mood: calm, facing: left}
      - {prop: bush}
  - sky: morning
    shot: close
    figures:
      - {role: child, pose: shy, expression: laugh}
      - {role: companion, mood: happy, facing: left}

languages:
  en:
    title: '{{.Child}} and the Smallest Hello'
    closingQuestion: 'How many ways can you say hello without making a sound?'
    settingPhrases:
      classroom: 'In the classroom'
    pages:
      - altText: '{{.Setting}}, {{.Child}} waves eagerly at a new little {{.Companion}}.'
        2-3: 'Someone new at school! “HELLO!” shouted {{.Child}}.'
        4-5: 'There was a new little {{.Companion}} in class. {{.Child}} had a big hello all ready. “HELLO!”'
        6-8: '{{.Child}} had the biggest hello in school, and today there was a new {{.Companion}} to try it on. “HELLO! BE MY FRIEND!”'
        person: '“My ears!” laughed {{.Item}}.'
        word: '“CAN YOU SAY ‘{{.Item}}’?”'
        place: 'It echoed as far as {{.Item}}.'

      - altText: 'The little {{.Companion}} shrinks behind a school bag. {{.Child}} looks puzzled.'
        2-3: 'No hello back. The little {{.Companion}} hid.'
        4-5: 'No hello came back. The {{.Companion}} hid behind a school bag. Quite a lot stuck out.'
        6-8: 'No hello came back. The {{.Companion}} hid behind a bag, though plenty stuck out. “Hmm,” thought {{.Child}}. “Not loud enough.”'
        word: 'Not even “{{.Item}}” coaxed it out.'
        place: '“Do you like {{.Item}}?” Silence.'

      - altText: 'In the schoolyard, {{.Child}} rings a bell. The startled little {{.Companion}} is behind a bush.'
        2-3: 'Clang, clang! “HELLO!” Whoosh, behind the bush.'
        4-5: 'At playtime, {{.Child}} tried it with a bell. CLANG! “HELLO-O-O!” Whoosh went the {{.Companion}}, behind a bush.'
        6-8: 'At playtime, {{.Child}} added a bell. CLANG! CLANG! “HELLO-O-O!” The {{.Companion}} shot behind a bush. “Nobody’s in,” whispered the bush.'

      - altText: '{{.Child}} sits sadly beside a ball, with {{.Helper}} close by.'
        2-3: '“Too loud,” said {{.Helper}}. “Try a teeny, tiny hello.”'
        4-5: '{{.Child}} drooped. “Hellos come in sizes,” said {{.Helper}}. “Have you got a smaller one?”'
        6-8: '“That was my best hello,” sighed {{.Child}}. “Hellos come in sizes, like shoes,” said {{.Helper}}. “When you’re new, everything feels too big.”'

      - altText: '{{.Child}} kneels and rolls a ball. The little {{.Companion}} has come out from the bush.'
        2-3: '{{.Child}} rolled a ball. Back it came! A tiny “hello”.'
        4-5: '{{.Child}} said nothing, and rolled a ball. Roll, roll. Back it came, with a tiny “hello”.'
        6-8: '{{.Child}} kept quiet, which was hard, and rolled a ball. The bush rolled it back. Six rolls later, out came the {{.Companion}}. “Hello.”'
        person: 'Even {{.Item}} kept still.'
        word: 'Then, tinier: “{{.Item}}.”'
        place: 'Then: “I like {{.Item}}. Do you?”'

      - altText: 'Next morning in class, {{.Child}} giggles as the little {{.Companion}} shouts a happy greeting.'
        2-3: 'Next day, {{.Child}} whispered, “Hello.” “HELLO!” said the {{.Companion}}.'
        4-5: 'Next morning, {{.Child}} whispered, “Hello.” “HELLO!” boomed the little {{.Companion}}. “I’ve been saving that one.”'
        6-8: 'Next morning, {{.Child}} tiptoed in and whispered, “Hello.” “HELLO!” boomed the {{.Companion}}, rattling the crayons. “It grew in the night.”'

  hi:
    title: '{{.Child}} की नन्ही-सी नमस्ते'
    closingQuestion: 'बिना आवाज़ किए नमस्ते कहने के कितने तरीके तुम्हें आते हैं?'
    settingPhrases:
      classroom: 'कक्षा में'
    pages:
      - altText: '{{.Setting}} {{.Child}} ने नए आए नन्हे {{.Companion.Oblique}} को देखकर हाथ हिलाया है।'
        2-3: 'स्कूल में कोई नया आया! {{.Child}} {{selectForm .Child "चिल्लाई" "चिल्लाया" "ने पुकारा"}}, “नमस्तेऽऽ!”'
        4-5: '{{.Setting}} एक नया {{.Companion}} आया। {{.Child}} ने पूरे ज़ोर से कहा, “नमस्तेऽऽ!”'
        6-8: 'पूरे स्कूल में सबसे ज़ोरदार नमस्ते {{.Child}} की थी। और आज तो कक्षा में एक नया {{.Companion}} आया था! “नमस्तेऽऽ! दोस्ती करोगे?”'
        person: '{{.Item}} ने कहा, “उई, मेरे कान!”'
        word: '“ज़रा बोलो तो, ‘{{.Item}}’!”'
        place: '“मेरे साथ {{.Item}} देखने चलोगे?”'

      - altText: 'नन्हा {{.Companion}} बस्ते के पीछे दुबका है। {{.Child}} को बात समझ नहीं आई।'
        2-3: 'कोई जवाब नहीं। नन्हा {{.Companion}} छिप गया।'
        4-5: 'जवाब नहीं आया। {{.Companion}} बस्ते के पीछे दुबक गया। आधा छिपा, आधा बाहर!'
        6-8: 'जवाब नहीं आया। {{.Companion}} बस्ते के पीछे दुबक गया, आधा छिपा, आधा बाहर। {{.Child}} ने सोचा, “लगता है, सुनाई नहीं दिया।”'
        word: '“{{.Item}}” सुनकर भी नहीं निकला।'
        place: '“{{.Item}} देखा है?” फिर भी चुप!'

      - altText: 'आँगन में {{.Child}} ने घंटी बजाई है। घबराया {{.Companion}} झाड़ी के पीछे है।'
        2-3: 'टन-टन! “नमस्तेऽऽ!” {{.Companion}} डरकर झाड़ी के पीछे भागा।'
        4-5: 'आधी छुट्टी में {{.Child}} {{selectForm .Child "घंटी ले आई" "घंटी ले आया" "ने घंटी उठाई"}}। टन-टन! “नमस्तेऽऽ!” {{.Companion}} सीधा झाड़ी के पीछे!'
        6-8: 'आधी छुट्टी में {{.Child}} ने घंटी भी बजाई। टन-टन! “नमस्तेऽऽ!” {{.Companion}} झाड़ी के पीछे भागा। झाड़ी से आवाज़ आई, “यहाँ कोई नहीं है।”'

      - altText: 'गेंद के पास {{.Child}} का मुँह लटका है। {{.Helper}} ने पास आकर कुछ कहा है।'
        2-3: '{{.Helper}} ने कहा, “धीरे! एक नन्ही-सी नमस्ते करके देखो।”'
        4-5: '{{.Child}} का मुँह लटक गया। {{.Helper}} ने पूछा, “इससे छोटे नाप की नमस्ते है तुम्हारे पास?”'
        6-8: '{{.Child}} ने आह भरी, “वह मेरी सबसे बढ़िया नमस्ते थी।” {{.Helper}} ने कहा, “जूते की तरह नमस्ते का भी नाप होता है। कोई छोटी वाली है?”'

      - altText: '{{.Child}} ने बैठकर गेंद लुढ़काई है। नन्हा {{.Companion}} झाड़ी से निकल आया है।'
        2-3: '{{.Child}} ने गेंद लुढ़काई। गेंद लौट आई! “नमस्ते।”'
        4-5: '{{.Child}} ने चुपचाप गेंद लुढ़काई। गेंद लौट आई। पीछे-पीछे आई एक नन्ही-सी “नमस्ते”।'
        6-8: 'चुप रहना मुश्किल था, पर {{.Child}} ने बस गेंद लुढ़काई। झाड़ी ने गेंद लौटा दी! छठी बार {{.Companion}} भी निकल आया, “नमस्ते।”'
        person: '{{.Item}} ने भी साँस रोक ली।'
        word: 'फिर और भी धीरे से: “{{.Item}}।”'
        place: '“मुझे {{.Item}} पसंद है। तुम्हें?”'

      - altText: 'अगली सुबह कक्षा में नन्हा {{.Companion}} खुशी से चिल्ला रहा है। {{.Child}} को हँसी आ गई है।'
        2-3: 'अगले दिन ज़ोर से “नमस्तेऽऽ” कौन बोला? नन्हा {{.Companion}}!'
        4-5: 'अगली सुबह {{.Child}} {{selectForm .Child "फुसफुसाई" "फुसफुसाया" "ने धीरे से कहा"}}, “नमस्ते।” {{.Companion}} चिल्लाया, “नमस्तेऽऽ! कल से बचाकर रखी थी!”'
        6-8: 'अगली सुबह {{.Child}} {{selectForm .Child "फुसफुसाई" "फुसफुसाया" "ने धीरे से कहा"}}, “नमस्ते।” {{.Companion}} ऐसा चिल्लाया कि खिड़कियाँ हिल गईं, “नमस्तेऽऽ! देखो, रात भर में बड़ी हो गई!”'

  ml:
    title: '{{.Child}} പറഞ്ഞ കുഞ്ഞു ഹലോ'
    closingQuestion: 'ഒച്ചയുണ്ടാക്കാതെ എങ്ങനെയൊക്കെ ഹലോ പറയാം?'
    settingPhrases:
      classroom: 'ക്ലാസ്സിൽ'
    pages:
      - altText: '{{.Setting}} പുതുതായി ഒരു {{.Companion}} വന്നിരിക്കുന്നു. {{.Child}} കൈ വീശുന്നു.'
        2-3: 'ക്ലാസ്സിൽ പുതിയൊരാൾ! {{.Child}} വിളിച്ചുകൂവി: “ഹലോ!”'
        4-5: '{{.Setting}} പുതുതായി ഒരു {{.Companion}} വന്നു. {{.Child}} ഉറക്കെ വിളിച്ചുകൂവി: “ഹലോ! ഹലോ!”'
        6-8: 'സ്കൂളിൽ ഏറ്റവും ഉറക്കെ ഹലോ പറയുന്നത് {{.Child}} തന്നെ. ഇന്നിതാ ക്ലാസ്സിൽ പുതിയൊരു {{.Companion}}! “ഹലോ! ഹലോ! കൂട്ടുകൂടാമോ?”'
        person: '“എന്റെ ചെവി!” {{.Item}} ചിരിച്ചു.'
        word: '“‘{{.Item}}’ എന്നു പറഞ്ഞേ!”'
        place: '“{{.Item}} കാണാൻ പോരുന്നോ?”'

      - altText: '{{.Companion}} ബാഗിനു പിന്നിൽ പതുങ്ങുന്നു. {{.Child}} കാര്യമറിയാതെ നോക്കുന്നു.'
        2-3: 'മറുപടിയില്ല. {{.Companion}} ഒളിച്ചുകളഞ്ഞു.'
        4-5: 'മറുപടിയില്ല. {{.Companion}} ബാഗിനു പിന്നിൽ ഒളിച്ചു. പകുതിയും പുറത്താണ്!'
        6-8: 'മറുപടിയില്ല. {{.Companion}} ബാഗിനു പിന്നിൽ ഒളിച്ചു. പകുതിയും പുറത്താണ്! {{.Child}} വിചാരിച്ചു: “ഒച്ച പോരാഞ്ഞിട്ടാവും.”'
        word: '“{{.Item}}” എന്നു കേട്ടിട്ടും അനക്കമില്ല.'
        place: '{{.Item}} കാണാൻ വിളിച്ചിട്ടും വന്നില്ല.'

      - altText: 'മുറ്റത്ത് {{.Child}} മണിയടിക്കുന്നു. ഞെട്ടിയ {{.Companion}} ചെടിക്കു പിന്നിലാണ്.'
        2-3: 'ണിം, ണിം! “ഹലോ!” {{.Companion}} ഒറ്റയോട്ടം!'
        4-5: 'ഇടവേളയ്ക്ക് {{.Child}} മണിയുമെടുത്തു. ണിം, ണിം! “ഹലോ!” {{.Companion}} ചെടിക്കു പിന്നിലേക്ക് ഒറ്റയോട്ടം!'
        6-8: 'ഇടവേളയ്ക്ക് {{.Child}} മണിയുമെടുത്തു. ണിം, ണിം! “ഹലോ!” {{.Companion}} ചെടിക്കു പിന്നിലൊളിച്ചു. ചെടി പതുക്കെ പറഞ്ഞു: “ഇവിടെ ആരുമില്ല.”'

      - altText: 'പന്തിനരികിൽ {{.Child}} സങ്കടപ്പെട്ടിരിക്കുന്നു. {{.Helper}} അടുത്തുണ്ട്.'
        2-3: '{{.Helper}} പറഞ്ഞു: “പതുക്കെ! ഒരു കുഞ്ഞു ഹലോ മതി.”'
        4-5: '{{.Child}} തല താഴ്ത്തി. {{.Helper}} ചോദിച്ചു: “ഇതിലും ചെറിയൊരു ഹലോ ഉണ്ടോ കൈയിൽ?”'
        6-8: '“എന്റെ ഏറ്റവും നല്ല ഹലോ ആയിരുന്നു,” {{.Child}} സങ്കടപ്പെട്ടു. {{.Helper}} പറഞ്ഞു: “ചെരിപ്പുപോലെ അതിനും അളവുണ്ട്. ചെറുതൊന്നു നോക്കിയാലോ?”'

      - altText: '{{.Child}} മുട്ടുകുത്തി പന്തുരുട്ടുന്നു. {{.Companion}} ചെടിയുടെ മറവിൽ നിന്നു പുറത്തുവന്നു.'
        2-3: '{{.Child}} പന്തുരുട്ടി. പന്തു തിരിച്ചുവന്നു! “ഹലോ.”'
        4-5: '{{.Child}} മിണ്ടാതെ ഒരു പന്തുരുട്ടി. പന്തു തിരിച്ചുവന്നു. പിന്നാലെ ഒരു കുഞ്ഞു “ഹലോ”.'
        6-8: 'പാടാണെങ്കിലും {{.Child}} മിണ്ടാതെ പന്തുരുട്ടി. ചെടി അതു തിരിച്ചുരുട്ടി! ആറാം വട്ടം {{.Companion}} കൂടെ വന്നു: “ഹലോ.”'
        person: '{{.Item}} ശ്വാസമടക്കി നോക്കി.'
        word: 'പിന്നെ പതുക്കെ: “{{.Item}}.”'
        place: '“എനിക്ക് {{.Item}} ഇഷ്ടമാ. നിനക്കോ?”'

      - altText: 'പിറ്റേന്ന് ക്ലാസ്സിൽ {{.Companion}} ഉറക്കെ ഹലോ പറയുന്നു. {{.Child}} ചിരിക്കുന്നു.'
        2-3: 'പിറ്റേന്ന് {{.Companion}} വിളിച്ചുകൂവി: “ഹലോ! ഹലോ!”'
        4-5: 'പിറ്റേന്ന് {{.Child}} പതുക്കെ പറഞ്ഞു: “ഹലോ.” {{.Companion}} വിളിച്ചുകൂവി: “ഹലോ! ഹലോ! ഇന്നലത്തേതും കൂടിയാ!”'
        6-8: 'പിറ്റേന്ന് {{.Child}} പതുക്കെ പറഞ്ഞു: “ഹലോ.” {{.Companion}} ഉറക്കെ വിളിച്ചുകൂവി: “ഹലോ! കണ്ടോ, ഒറ്റ രാത്രികൊണ്ട് അതു വളർന്നു!”'

  fr:
    title: 'Le tout petit bonjour {{elideWord "de" .Child}}'
    closingQuestion: 'Combien de façons connais-tu de dire bonjour sans faire de bruit ?'
    settingPhrases:
      classroom: 'Dans la classe'
    pages:
      - altText: '{{.Setting}}, {{.Child}} fait de grands signes au nouveau, un petit {{.Companion}}.'
        2-3: 'Un nouveau à l’école ! « BONJOUR ! » crie {{.Child}}.'
        4-5: 'Il y a un nouveau dans la classe, un petit {{.Companion}}. {{.Child}} sort son plus gros bonjour. « BONJOUR ! »'
        6-8: '{{.Child}} a le plus gros bonjour de l’école. Ça tombe bien, il y a un nouveau : un petit {{.Companion}}. « BONJOUR ! TU VEUX JOUER ? »'
        person: '« Mes oreilles ! » rit {{.Item}}.'
        word: '« RÉPÈTE APRÈS MOI : {{.Item}} ! »'
        place: 'On l’entend depuis {{.Item}} !'

      - altText: 'Le petit {{.Companion}} se tasse derrière un cartable. {{.Child}} ne comprend pas.'
        2-3: 'Pas de réponse. Le petit {{.Companion}} se cache.'
        4-5: 'Pas de réponse. Le petit {{.Companion}} se cache derrière un cartable. Il dépasse beaucoup.'
        6-8: 'Pas de réponse. Le nouveau se cache derrière un cartable. Il dépasse beaucoup. « Pas assez fort », pense {{.Child}}.'
        word: 'Même « {{.Item}} » ne le fait pas sortir.'
        place: '« C’est bien, {{.Item}}, non ? » Silence.'

      - altText: 'Dans la cour, {{.Child}} agite une cloche. Le petit {{.Companion}} sursaute derrière un buisson.'
        2-3: 'Ding, dong ! « BONJOUR ! » Zou, il file derrière le buisson.'
        4-5: 'À la récré, {{.Child}} ajoute une cloche. DING, DONG ! « BONJOUUUR ! » Zou ! Le nouveau file derrière un buisson.'
        6-8: 'À la récré, {{.Child}} ajoute une cloche. DING, DONG ! « BONJOUUUR ! » Le nouveau file derrière un buisson. « Il n’y a personne », souffle le buisson.'

      - altText: '{{.Child}} baisse la tête près d’un ballon. À côté, {{.Helper}} lui parle.'
        2-3: '« Trop fort ! dit {{.Helper}}. Essaie un tout petit bonjour. »'
        4-5: '{{.Child}} soupire. « Il est un peu grand, ton bonjour, dit {{.Helper}}. Tu as la taille en dessous ? »'
        6-8: '« C’était mon plus beau bonjour », soupire {{.Child}}. « Les bonjours, c’est comme les chaussures, dit {{.Helper}}. Tu as la taille en dessous ? »'

      - altText: 'À genoux, {{.Child}} fait rouler un ballon. Le petit {{.Companion}} est sorti du buisson.'
        2-3: '{{.Child}} fait rouler un ballon. Il revient, avec un petit « bonjour ».'
        4-5: 'Sans un mot, {{.Child}} fait rouler un ballon. Le ballon revient, suivi d’un minuscule « bonjour ».'
        6-8: 'Pas facile de se taire ! {{.Child}} fait rouler un ballon. Le buisson le renvoie. Six passes, et le nouveau sort : « Bonjour. »'
        person: 'Même {{.Item}} ne bouge plus.'
        word: 'Puis, plus bas : « {{.Item}}. »'
        place: '« Moi, j’aime {{.Item}}. Et toi ? »'

      - altText: 'Le lendemain, en classe, le petit {{.Companion}} crie bonjour. {{.Child}} éclate de rire.'
        2-3: 'Le lendemain, qui crie « BONJOUR » ? Le petit {{.Companion}} !'
        4-5: 'Le lendemain, {{.Child}} chuchote : « Bonjour. » « BONJOUR ! claironne le petit {{.Companion}}. Je te le gardais ! »'
        6-8: 'Le lendemain, {{.Child}} chuchote : « Bonjour. » « BONJOUR ! » tonne le petit {{.Companion}}. « Tu as vu ? Il a grandi cette nuit. »'
