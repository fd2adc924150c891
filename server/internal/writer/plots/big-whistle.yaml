id: big-whistle
moral: courage
themes: [trains]
companions: [engine]
helperCreatures: [rabbit, elephant]
settings: [station]

scenes:
  - sky: morning
    shot: wide
    person: {pose: wave, expression: smile, mood: happy}
    figures:
      - {role: child, pose: point, expression: happy, heldProp: flag}
      - {role: companion, mood: walking, facing: left}
  - sky: morning
    shot: medium
    person: {pose: stand, expression: wonder, mood: surprised}
    figures:
      - {role: child, pose: shy, expression: worried}
      - {role: companion, mood: happy, facing: left}
      - {prop: smoke-puff}
  - sky: overcast
    shot: medium
    figures:
      - {role: child, pose: sit-slumped, expression: worried}
      - {prop: suitcase}
      - {role: companion, mood: sad, facing: left}
  - sky: overcast
    shot: close
    helper: {pose: sit, expression: smile, mood: calm}
    figures:
      - {role: child, pose: think, expression: thoughtful}
  - sky: afternoon
    shot: medium
    figures:
      - {role: child, pose: reach-up, expression: laugh, heldProp: flag}
      - {role: companion, mood: surprised, facing: left}
      - {prop: smoke-puff}
  - sky: night
    shot: wide
    helper: {pose: sit, expression: smile, mood: calm}
    figures:
      - {role: child, pose: kneel, expression: content}
      - {role: companion, mood: asleep, facing: left}

languages:
  en:
    title: '{{.Child}} and the Great Big TOOT'
    closingQuestion: 'Which noises feel too big for you? What is your loudest toot? And your tiniest?'
    settingPhrases:
      station: 'At the station'
    pages:
      - altText: '{{.Setting}}, {{.Child}} holds out a flag as a little engine rolls in.'
        2-3: 'Chuff, chuff! {{.Child}} had a flag. “Hello, Engine!”'
        4-5: 'Chuff, chuff, chuff. Today it was {{.Child}}’s turn to wave the flag and send Engine off.'
        6-8: '{{.Child}} knew all about trains, from books. And today, {{.Child}} would wave the flag for a real one. Chuff, chuff, chuff!'
        person: '“Here it comes!” called {{.Item}}.'
        word: 'Engine’s badge said “{{.Item}}”.'
        place: 'Engine was bound for {{.Item}}.'

      - altText: 'The engine whistles with a puff of steam. {{.Child}} shrinks back.'
        2-3: 'TOOOOOT went Engine’s whistle. Too loud! Too loud!'
        4-5: '“Hello!” said Engine. TOOOOOT! It shook {{.Child}}’s buttons. It shook {{.Child}}’s socks. Too loud!'
        6-8: 'TOOOOOT! It rattled the clock. It rattled {{.Child}}’s socks. In books, the whistle had always been much quieter.'
        person: 'Even {{.Item}} hopped.'
        place: 'Even {{.Item}} wobbled.'

      - altText: '{{.Child}} hides behind a suitcase. The engine looks sad.'
        2-3: '{{.Child}} hid. Engine whispered, pfff. But no toot, no go!'
        4-5: '{{.Child}} hid behind a suitcase. Engine tried a quiet toot. Pfff. But no toot, no go.'
        6-8: '{{.Child}} dived behind a suitcase. “Sorry,” said Engine, and tried whispering. Pfff. Not a wheel turned. No toot, no go.'
        word: 'Puffing “{{.Item}}” didn’t work either.'

      - altText: '{{.Child}} thinks, with {{.Helper}} sitting close.'
        2-3: '“It made me jump.” “Let’s count first,” said {{.Helper}}.'
        4-5: '“It jumps out at me!” “What if you knew when?” asked {{.Helper}}. Hmm. {{.Child}} could count!'
        6-8: '“Is it the loud,” asked {{.Helper}}, “or the sudden?” “The sudden,” said {{.Child}}. “But if I said WHEN… and tooted too…”'

      - altText: '{{.Child}} lifts the flag high and toots. The engine is astonished.'
        2-3: '“One, two, three… TOOOOT!” went {{.Child}} and Engine together.'
        4-5: 'Up went the wobbly flag. “One, two, three… TOOOOOT!” went {{.Child}} and Engine. “Ooh!” said Engine. “You’re LOUD!”'
        6-8: 'The flag trembled, but up it went. “One, two, three… TOOOOOT!” they roared. “Goodness,” said Engine. “You made me jump!”'
        word: 'The wheels sang, “{{.Item}}!”'
        place: 'Off it puffed, towards {{.Item}}.'

      - altText: 'At night, {{.Child}} kneels by the engine, who sleeps in a nightcap. Close by sits {{.Helper}}.'
        2-3: 'Night-night, Engine. One, two, three… tiny toot.'
        4-5: 'That night, Engine came home sleepy. “One, two, three,” whispered {{.Child}}. “Toot,” snored Engine, very softly.'
        6-8: 'That night Engine came home worn out. “One, two, three,” whispered {{.Child}}. And out came the smallest snore on the railway. Toot.'

  hi:
    title: '{{.Child}} और इंजन की बड़ी सीटी'
    closingQuestion: 'कौन-सी आवाज़ तुम्हें बहुत तेज़ लगती है? सबसे ज़ोर की “कू” करके दिखाओ! अब सबसे धीमी?'
    settingPhrases:
      station: 'स्टेशन पर'
    pages:
      - altText: '{{.Setting}} {{.Child}} के हाथ में झंडी है। नन्हा इंजन आ रहा है।'
        2-3: 'छुक-छुक! {{.Child}} ने झंडी दिखाई, “नमस्ते, इंजन!”'
        4-5: 'छुक-छुक, छुक-छुक। आज इंजन को हरी झंडी दिखाने की बारी {{.Child}} की थी।'
        6-8: '{{.Child}} ने किताबों में ढेरों रेलें देखी थीं। आज सचमुच के इंजन को हरी झंडी दिखानी थी। छुक-छुक, छुक-छुक!'
        person: '{{.Item}} ने कहा, “वो आया!”'
        word: 'इंजन पर लिखा था “{{.Item}}”।'
        place: 'इंजन {{.Item}} देखने जा रहा था।'

      - altText: 'इंजन ने भाप छोड़कर सीटी दी है। {{.Child}} के चेहरे पर घबराहट है।'
        2-3: 'इंजन ने सीटी बजाई, कूऽऽऽ! बाप रे, इतनी तेज़!'
        4-5: 'इंजन ने नमस्ते की, कूऽऽऽ! {{.Child}} के बटन हिल गए, मोज़े हिल गए। बाप रे, इतनी तेज़!'
        6-8: 'कूऽऽऽ! स्टेशन की घड़ी हिल गई। {{.Child}} के मोज़े तक हिल गए। किताब में तो सीटी इतनी तेज़ नहीं थी!'
        person: '{{.Item}} ने भी कहा, “उई!”'
        place: 'ऐसी कि {{.Item}} भी हिल जाए!'

      - altText: '{{.Child}} ने सूटकेस के पीछे मुँह छुपाया है। इंजन उदास है।'
        2-3: '{{.Child}} {{selectForm .Child "छुप गई" "छुप गया" "ने मुँह छुपाया"}}। इंजन धीरे बोला, फुस्स। चला ही नहीं!'
        4-5: '{{.Child}} {{selectForm .Child "सूटकेस के पीछे छुपी" "सूटकेस के पीछे छुपा" "ने सूटकेस की आड़ ली"}}। इंजन ने धीमी सीटी दी, फुस्स। पर सीटी नहीं, तो सफ़र नहीं।'
        6-8: '{{.Child}} {{selectForm .Child "सूटकेस के पीछे छुपी" "सूटकेस के पीछे छुपा" "ने सूटकेस की आड़ ली"}}। इंजन ने माफ़ी माँगी और धीरे से बोला, फुस्स। पहिया हिला तक नहीं। सीटी नहीं, तो सफ़र नहीं।'
        word: '“{{.Item}}” कहकर भी न चला।'

      - altText: '{{.Child}} के मन में तरकीब आ रही है। {{.Helper}} का साथ है।'
        2-3: '{{.Child}} ने कहा, “सीटी अचानक बजती है!” {{.Helper}} ने पूछा, “पहले तीन तक गिनें?”'
        4-5: '{{.Child}} ने कहा, “सीटी अचानक बजती है!” {{.Helper}} ने पूछा, “और पहले से पता हो तो?” अरे हाँ, गिनती तो आती है!'
        6-8: '{{.Helper}} ने पूछा, “सीटी तेज़ थी, या अचानक बजी?” {{.Child}} ने कहा, “अचानक बजी। पर अगर मैं गिनूँ… और साथ में कू करूँ?”'

      - altText: '{{.Child}} ने झंडी उठाकर कू की है। इंजन हैरान है।'
        2-3: '{{.Child}} ने गिना, “एक, दो, तीन…” दोनों साथ बोले, “कूऽऽऽ!”'
        4-5: '{{.Child}} ने झंडी उठाई, “एक, दो, तीन… कूऽऽऽ!” इंजन भी बोला, “कूऽऽ! बाप रे, तुम्हारी तो और तेज़ है!”'
        6-8: 'झंडी काँपी, पर {{.Child}} ने उठा दी। “एक, दो, तीन… कूऽऽऽ!” स्टेशन गूँज उठा। इंजन बोला, “बाप रे, तुमने तो मुझे चौंका दिया!”'
        word: 'पहिए गा उठे, “{{.Item}}!”'
        place: 'और इंजन {{.Item}} देखने चल पड़ा।'

      - altText: 'रात है। टोपी पहने इंजन सो रहा है। पास में {{.Child}} और {{.Helper}} हैं।'
        2-3: 'सो जाओ, इंजन। एक, दो, तीन… नन्ही-सी कू।'
        4-5: 'रात को इंजन थककर लौटा। {{.Child}} ने धीरे से गिना, “एक, दो, तीन।” इंजन ने खर्राटा लिया, “कू।”'
        6-8: 'रात को इंजन थककर लौटा। {{.Child}} ने धीरे से गिना, “एक, दो, तीन।” और निकला रेलवे का सबसे छोटा खर्राटा: कू।'

  ml:
    title: '{{.Child}} കൂകി, തീവണ്ടിയും കൂകി'
    closingQuestion: 'ഏതു ശബ്ദം കേൾക്കുമ്പോഴാ ചെവി പൊത്താൻ തോന്നുന്നത്? ഏറ്റവും ഉറക്കെ ഒന്നു കൂകാമോ? ഇനി ഏറ്റവും പതുക്കെ?'
    settingPhrases:
      station: 'സ്റ്റേഷനിൽ'
    pages:
      - altText: '{{.Setting}} {{.Child}} കൊടിയുമായി നിൽക്കുന്നു. കുട്ടിത്തീവണ്ടി വരുന്നു.'
        2-3: 'ഛുക്, ഛുക്! {{.Child}} കൊടിയെടുത്തു. “ഹലോ, തീവണ്ടീ!”'
        4-5: 'ഛുക്, ഛുക്, ഛുക്! ഇന്നു തീവണ്ടിക്കു പച്ചക്കൊടി കാണിക്കാൻ {{.Child}} ഒരുങ്ങിനിന്നു.'
        6-8: 'പുസ്തകത്തിൽ {{.Child}} കുറേ തീവണ്ടി കണ്ടിട്ടുണ്ട്. ഇന്നു ശരിക്കുള്ളതിനു പച്ചക്കൊടി കാണിക്കണം! ഛുക്, ഛുക്!'
        person: '“ദാ വരുന്നു!” {{.Item}} പറഞ്ഞു.'
        word: 'വണ്ടിയുടെ പേര്: “{{.Item}}”.'
        place: 'ഇന്നത്തെ യാത്ര {{.Item}} വരെ!'

      - altText: 'തീവണ്ടി പുകവിട്ടു കൂകുന്നു. {{.Child}} പേടിച്ചു പിന്മാറുന്നു.'
        2-3: 'തീവണ്ടി കൂകി: കൂ കൂ കൂയ്! അയ്യോ, എന്തൊരൊച്ച!'
        4-5: 'തീവണ്ടി ഹലോ പറഞ്ഞു: കൂ കൂ കൂയ്! {{.Child}} അടിമുടി കുലുങ്ങി. അയ്യോ, എന്തൊരൊച്ച!'
        6-8: 'കൂ കൂ കൂയ്! സ്റ്റേഷനിലെ ക്ലോക്ക് കുലുങ്ങി. {{.Child}} അടിമുടി കുലുങ്ങി. പുസ്തകത്തിൽ ഇത്ര ഒച്ചയില്ലായിരുന്നല്ലോ!'
        person: '{{.Item}} പോലും ഞെട്ടിപ്പോയി.'
        place: 'ദൂരെ {{.Item}} പോലും കുലുങ്ങി.'

      - altText: '{{.Child}} പെട്ടിക്കു പിന്നിൽ ഒളിക്കുന്നു. തീവണ്ടി വാടിനിൽക്കുന്നു.'
        2-3: '{{.Child}} ഒളിച്ചു. വണ്ടി മെല്ലെ കൂകി: ശ്ശ്. നീങ്ങിയില്ല!'
        4-5: '{{.Child}} പെട്ടിക്കു പിന്നിൽ ഒളിച്ചു. വണ്ടി മെല്ലെ കൂകിനോക്കി: ശ്ശ്. കൂകാതെ വണ്ടി പായില്ല!'
        6-8: '{{.Child}} പെട്ടിക്കു പിന്നിൽ ഒളിച്ചു. വണ്ടി മെല്ലെ കൂകിനോക്കി: ശ്ശ്. ചക്രം അനങ്ങിയില്ല. കൂകാതെ വണ്ടി പായില്ല!'
        word: '“{{.Item}}” എന്നു പറഞ്ഞിട്ടും രക്ഷയില്ല.'

      - altText: '{{.Child}} ആലോചിക്കുന്നു. {{.Helper}} അടുത്തിരിക്കുന്നു.'
        2-3: '{{.Child}} പറഞ്ഞു: “ഞാൻ ഞെട്ടിപ്പോയി.” {{.Helper}} ചോദിച്ചു: “ആദ്യം മൂന്നുവരെ എണ്ണിയാലോ?”'
        4-5: '{{.Child}} പറഞ്ഞു: “പെട്ടെന്നാ കൂകുന്നത്!” {{.Helper}} ചോദിച്ചു: “നേരത്തേ അറിഞ്ഞാലോ?” ശരിയാ, എണ്ണിയാൽ മതിയല്ലോ!'
        6-8: '{{.Helper}} ചോദിച്ചു: “ഒച്ചയാണോ പ്രശ്നം, അതോ പെട്ടെന്നു കൂകുന്നതോ?” {{.Child}} പറഞ്ഞു: “പെട്ടെന്നു കൂകുന്നതാ. ഞാൻ എണ്ണിയിട്ട് കൂടെ കൂകിയാലോ?”'

      - altText: '{{.Child}} കൊടിയുയർത്തി കൂകുന്നു. തീവണ്ടി അമ്പരക്കുന്നു.'
        2-3: '“ഒന്ന്, രണ്ട്, മൂന്ന്… കൂയ്!” {{.Child}} കൂകി. വണ്ടിയും!'
        4-5: '{{.Child}} കൊടിയുയർത്തി: “ഒന്ന്, രണ്ട്, മൂന്ന്… കൂ കൂ കൂയ്!” കൂടെ കൂകിയ വണ്ടി പറഞ്ഞു: “അയ്യോ, എന്തൊരൊച്ച!”'
        6-8: 'വിറച്ചിട്ടും {{.Child}} കൊടിയുയർത്തി. “ഒന്ന്, രണ്ട്, മൂന്ന്… കൂയ്!” രണ്ടാളും കൂകി. വണ്ടി പറഞ്ഞു: “ഹോ, ഞാൻ ഞെട്ടിപ്പോയി!”'
        word: 'ചക്രങ്ങൾ പാടി: “{{.Item}}!”'
        place: 'വണ്ടി {{.Item}} വരെ കൂകിപ്പാഞ്ഞു!'

      - altText: 'രാത്രി തൊപ്പിവെച്ചുറങ്ങുന്ന തീവണ്ടിക്കരികിൽ {{.Child}} ഇരിക്കുന്നു. {{.Helper}} കൂടെയുണ്ട്.'
        2-3: 'ചാച്ചിക്കോ, തീവണ്ടീ. ഒന്ന്, രണ്ട്, മൂന്ന്… കുഞ്ഞു കൂ.'
        4-5: 'രാത്രി വണ്ടി തളർന്നെത്തി. {{.Child}} മെല്ലെ എണ്ണി: “ഒന്ന്, രണ്ട്, മൂന്ന്.” വണ്ടി കൂർക്കംവലിച്ചു: “കൂ.”'
        6-8: 'രാത്രി വണ്ടി തളർന്നെത്തി. {{.Child}} മെല്ലെ എണ്ണി: “ഒന്ന്, രണ്ട്, മൂന്ന്.” റെയിൽവേയിലെ ഏറ്റവും ചെറിയ കൂർക്കം: കൂ.'

  fr:
    title: '{{.Child}} et le grand TUUUT'
    closingQuestion: 'Quels bruits sont trop forts pour toi ? Fais ton plus grand « tuuut » ! Et le plus petit ?'
    settingPhrases:
      station: 'À la gare'
    pages:
      - altText: '{{.Setting}}, {{.Child}} tend un drapeau. Un petit train arrive.'
        2-3: 'Tchouf, tchouf ! {{.Child}} a un drapeau. « Bonjour, le train ! »'
        4-5: 'Tchouf, tchouf. Aujourd’hui, c’est {{.Child}} qui lève le drapeau pour faire partir Petit Train.'
        6-8: '{{.Child}} sait tout des trains, grâce aux livres. Mais aujourd’hui, il faut en faire partir un vrai ! Tchouf, tchouf !'
        person: '« Le voilà ! » crie {{.Item}}.'
        word: 'Sur sa plaque, on lit « {{.Item}} ».'
        place: 'Le train part pour {{.Item}}.'

      - altText: 'Le train siffle dans un nuage de vapeur. {{.Child}} recule.'
        2-3: 'Le train siffle : TUUUUUT ! Trop fort ! Trop fort !'
        4-5: 'Petit Train dit bonjour : TUUUUUT ! {{.Child}} en tremble jusqu’aux chaussettes. Trop fort !'
        6-8: 'TUUUUUT ! L’horloge tremble. Les chaussettes {{elideWord "de" .Child}} aussi. Dans les livres, le sifflet faisait moins de bruit.'
        person: 'Même {{.Item}} fait un bond.'
        place: 'Ça secoue même {{.Item}} !'

      - altText: '{{.Child}} se cache derrière une valise. Le train est tout penaud.'
        2-3: '{{.Child}} se cache. Le train chuchote : pfff. Il ne part pas !'
        4-5: '{{.Child}} se cache derrière une valise. Petit Train siffle tout bas : pfff. Mais sans tuuut, pas de route.'
        6-8: '{{.Child}} plonge derrière une valise. « Pardon », dit Petit Train. Il essaie tout bas : pfff. Hélas, sans tuuut, pas de route.'
        word: 'Et avec « {{.Item}} » ? Non plus.'

      - altText: '{{.Child}} réfléchit, avec {{.Helper}} tout près.'
        2-3: '« Ça me fait sursauter ! » « On compte d’abord ? » propose {{.Helper}}.'
        4-5: '« Ça me surprend ! » « Et si tu savais quand ? » demande {{.Helper}}. Mais oui ! {{.Child}} sait compter !'
        6-8: '« C’est le bruit ou la surprise ? » demande {{.Helper}}. « La surprise, dit {{.Child}}. Mais si je comptais… et si je sifflais aussi ? »'

      - altText: '{{.Child}} lève le drapeau et siffle. Le train n’en revient pas.'
        2-3: '« Un, deux, trois… TUUUT ! » fait {{.Child}}. Le train aussi !'
        4-5: '{{.Child}} lève le drapeau. « Un, deux, trois… » Et en chœur : TUUUUUT ! « Ouh ! dit Petit Train. Quelle voix ! »'
        6-8: 'Le drapeau tremble, mais il se lève. « Un, deux, trois… TUUUUUT ! » « Ouh là ! dit Petit Train. Tu m’as fait sursauter ! »'
        word: 'Les roues font : « {{.Item}} ! »'
        place: 'Et le train file vers {{.Item}}.'

      - altText: 'La nuit, {{.Child}} veille près du train qui dort en bonnet de nuit. À côté, {{.Helper}} sourit.'
        2-3: 'Bonne nuit, le train. Un, deux, trois… tout petit tut.'
        4-5: 'Le soir, Petit Train rentre fatigué. « Un, deux, trois », chuchote {{.Child}}. « Tut », ronfle Petit Train.'
        6-8: 'Le soir, Petit Train rentre épuisé. « Un, deux, trois », chuchote {{.Child}}. Et voici le plus petit ronflement de toute la gare : tut.'
