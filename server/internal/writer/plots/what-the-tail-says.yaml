id: what-the-tail-says
moral: feelings
themes: [animals]
companions: [kitten]
helperCreatures: [rabbit, calf]
settings: [farm, garden, meadow]

scenes:
  - sky: morning
    shot: wide
    person: {pose: stand, expression: laugh, mood: happy}
    figures:
      - {role: child, pose: cheer, expression: laugh}
      - {creature: puppy, mood: happy, facing: left}
  - sky: morning
    shot: medium
    figures:
      - {role: child, pose: offer, expression: happy}
      - {role: companion, mood: sad, facing: left}
  - sky: afternoon
    shot: medium
    person: {pose: stand, expression: worried, mood: surprised}
    figures:
      - {role: child, pose: run, expression: laugh}
      - {role: companion, mood: surprised, facing: left}
      - {prop: bush}
  - sky: afternoon
    shot: medium
    helper: {pose: sit, expression: thoughtful, mood: calm}
    figures:
      - {role: child, pose: sit-slumped, expression: thoughtful}
      - {prop: bush}
  - sky: sunset
    shot: medium
    figures:
      - {role: child, pose: sit, expression: content}
      - {role: companion, mood: walking, facing: left}
      - {prop: bush}
  - sky: dusk
    weather: fireflies
    shot: close
    figures:
      - {role: child, pose: kneel, expression: smile}
      - {role: companion, mood: asleep, facing: left}

languages:
  en:
    title: '{{.Child}} and the Talking Tail'
    closingQuestion: 'How does your body say “yes, please”? How does it say “not now”?'
    settingPhrases:
      farm: 'On the farm'
      garden: 'In the garden'
      meadow: 'In the meadow'
    pages:
      - altText: '{{.Setting}}, {{.Child}} greets a bouncing puppy with open arms.'
        2-3: '“A hug?” asked {{.Child}}. Wag, wag! Puppy’s tail said YES!'
        4-5: '{{.Child}} had hugs for everyone. What does Puppy’s tail say? Wag, wag! “Yes, please!”'
        6-8: '{{.Child}} woke up full of hugs. Puppy’s tail said “Yes, please!” so hard that Puppy fell right over.'
        person: 'The next hug went to {{.Item}}.'
        word: 'The biggest hug was called “{{.Item}}”.'
        place: 'There were hugs enough to fill {{.Item}}!'

      - altText: '{{.Child}} holds out both arms to a kitten, who shrinks away.'
        2-3: '“A hug, Kitten?” Swish, swish. What does THAT tail say?'
        4-5: '“Your turn, Kitten!” But Kitten’s ears went flat. Swish, swish. What does THAT tail say?'
        6-8: 'Next came the new kitten. Ears flat. Tail going swish, swish. “That’s a yes too!” said {{.Child}}. But was it?'

      - altText: '{{.Child}} rushes at the kitten, who backs towards a bush with a puffed-up tail.'
        2-3: 'Here comes the hug! POOF! “NO!” said Kitten’s tail.'
        4-5: '“Here comes the hug!” POOF went the tail, fat as a brush. Kitten shot under a bush.'
        6-8: '“Here comes the hug!” POOF! The tail became a bottle brush. Kitten dived for a bush, and {{.Child}} hugged a lot of air.'
        person: '“Oops,” whispered {{.Item}}.'
        word: 'Calling “{{.Item}}!” didn’t help.'
        place: 'The hiss carried as far as {{.Item}}.'

      - altText: '{{.Child}} sits thinking near the bush, with {{.Helper}}.'
        2-3: '“Kitten is scared,” said {{.Helper}}. Oh. Poor Kitten.'
        4-5: '“Doesn’t Kitten like me?” “You do look very big,” said {{.Helper}}. Oh. Swish meant “I’m scared.”'
        6-8: '“Doesn’t Kitten like me?” “Do you ALWAYS want a hug?” asked {{.Helper}}. No, not from giant strangers. Oh! Swish meant “I’m scared.”'

      - altText: '{{.Child}} sits very still. The kitten walks out with a happy tail.'
        2-3: '{{.Child}} sat still. Pad, pad, came Kitten. Tail up! Hello!'
        4-5: '{{.Child}} sat small and still. “No hug. Just me.” Pad, pad. Up went the tail. That says, “Hello?”'
        6-8: '“Only if you want,” whispered {{.Child}}, and sat very still. Pad, pad. Out came a tail like a question mark. “Friend?” it asked.'

      - altText: 'At dusk, the kitten sleeps curled up beside {{.Child}}.'
        2-3: 'Purr, purr. Kitten’s tail hugged {{.Child}}!'
        4-5: 'Purr, purr. The tail curled softly round {{.Child}}’s ankle. What does THAT tail say? It says, “Hug.”'
        6-8: 'Purr, purr. Something soft curled round {{.Child}}’s ankle, and stayed. It was the smallest hug of the day, and the best.'
        word: 'The purr sounded just like “{{.Item}}”.'
        place: 'Kitten dreamed of exploring {{.Item}}.'

  hi:
    title: '{{.Child}} और बोलती पूँछ'
    closingQuestion: 'बिना बोले “हाँ” कैसे कहते हैं? और “अभी नहीं” कैसे? करके दिखाओ!'
    settingPhrases:
      farm: 'खेत के पास'
      garden: 'बगीचे में'
      meadow: 'हरे मैदान में'
    pages:
      - altText: '{{.Setting}} उछलते पिल्ले के सामने {{.Child}} ने बाँहें फैलाई हैं।'
        2-3: '{{.Child}} ने पूछा, “झप्पी?” पिल्ले की पूँछ बोली, “हाँ, हाँ!”'
        4-5: '{{.Child}} के पास सबके लिए झप्पी थी। पिल्ले की पूँछ क्या बोली? हिल-हिल, डुल-डुल! “हाँ जी, हाँ!”'
        6-8: 'आज {{.Child}} को सबको झप्पी देनी थी। पिल्ले की पूँछ ने इतनी ज़ोर से “हाँ जी, हाँ!” कहा कि पिल्ला ही लुढ़क गया।'
        person: 'अगली झप्पी {{.Item}} को मिली।'
        word: 'सबसे बड़ी झप्पी का नाम था “{{.Item}}”।'
        place: 'इतनी झप्पियाँ कि {{.Item}} भर जाए!'

      - altText: '{{.Child}} ने बाँहें बढ़ाई हैं। नन्ही बिल्ली सिमट रही है।'
        2-3: '“झप्पी, बिल्ली रानी?” सट, सट! यह पूँछ क्या बोली?'
        4-5: '“अब तुम्हारी बारी, बिल्ली रानी!” नन्ही बिल्ली के कान दब गए। सट, सट! यह पूँछ क्या बोली?'
        6-8: 'फिर मिली नन्ही बिल्ली। उसके कान दबे और पूँछ चली, सट, सट! {{.Child}} ने कहा, “यह भी हाँ कह रही है!” क्या सचमुच?'

      - altText: '{{.Child}} ने दौड़ लगाई है। झाड़ी के पास बिल्ली की पूँछ फूल गई है।'
        2-3: 'ये आई झप्पी! फूँऽऽ! बिल्ली की पूँछ बोली, “नहीं!”'
        4-5: '“ये आई झप्पी!” फूँऽऽ! पूँछ फूलकर झाड़ू बन गई। बिल्ली झाड़ी में जा घुसी।'
        6-8: '“ये आई झप्पी!” फूँऽऽ! पूँछ फूलकर झाड़ू बनी और बिल्ली झाड़ी की ओर भागी। {{.Child}} की बाँहों में आई सिर्फ़ हवा।'
        person: '{{.Item}} ने धीरे से कहा, “ओहो!”'
        word: '“{{.Item}}!” सुनकर भी वह न लौटी।'
        place: 'वह तो {{.Item}} पार कर जाना चाहती थी।'

      - altText: 'झाड़ी के पास {{.Child}} का चेहरा सोच में डूबा है। {{.Helper}} का साथ है।'
        2-3: '{{.Helper}} ने कहा, “बिल्ली डर गई।” ओह, बेचारी!'
        4-5: '{{.Child}} ने पूछा, “उसे मैं पसंद नहीं?” {{.Helper}} ने कहा, “वह बहुत छोटी है न।” ओह! सट-सट यानी “मुझे डर लग रहा है।”'
        6-8: '{{.Child}} ने पूछा, “उसे मैं पसंद नहीं?” {{.Helper}} ने कहा, “कोई हाथी तुम्हें झप्पी देने दौड़े तो?” ओह! सट-सट यानी “मुझे डर लग रहा है।”'

      - altText: '{{.Child}} को बिल्ली का इंतज़ार है। बिल्ली पूँछ उठाए पास आ रही है।'
        2-3: '{{.Child}} {{selectForm .Child "चुपचाप बैठी रही" "चुपचाप बैठा रहा" "ने चुपचाप इंतज़ार किया"}}। बिल्ली आई। पूँछ बोली, “नमस्ते!”'
        4-5: '{{.Child}} ने बैठकर धीरे से कहा, “अब झप्पी नहीं, पक्का।” दबे पाँव बिल्ली आई। पूँछ उठी और बोली, “नमस्ते?”'
        6-8: '{{.Child}} ने चुपचाप बैठकर कहा, “मन हो, तभी आना।” दबे पाँव बिल्ली निकली। पूँछ सवाल के निशान-सी मुड़ी, “दोस्ती?”'

      - altText: 'साँझ है। बिल्ली {{.Child}} से सटकर सो रही है।'
        2-3: 'घुर्र, घुर्र। पूँछ ने {{.Child}} को झप्पी दी!'
        4-5: 'घुर्र, घुर्र। पूँछ धीरे से {{.Child}} के पैर से लिपट गई। अब पूँछ क्या बोली? “झप्पी!”'
        6-8: 'घुर्र, घुर्र। नरम-सी पूँछ {{.Child}} के पैर से लिपट गई। यह दिन की सबसे छोटी झप्पी थी, और सबसे प्यारी भी।'
        word: 'घुर्र-घुर्र में सुनाई दिया, “{{.Item}}।”'
        place: 'सपने में वह {{.Item}} देखने चली।'

  ml:
    title: '{{.Child}} പഠിച്ച വാൽഭാഷ'
    closingQuestion: 'മിണ്ടാതെ “വേണം” എന്ന് എങ്ങനെ പറയും? “ഇപ്പോൾ വേണ്ട” എന്നോ? ഒന്നു കാണിക്കാമോ?'
    settingPhrases:
      farm: 'കൃഷിയിടത്തിൽ'
      garden: 'വീട്ടുമുറ്റത്ത്'
      meadow: 'പുൽമേട്ടിൽ'
    pages:
      - altText: '{{.Setting}} തുള്ളിച്ചാടുന്ന നായ്ക്കുട്ടിയുടെ മുന്നിൽ {{.Child}} കൈകൾ വിടർത്തുന്നു.'
        2-3: '{{.Child}} ചോദിച്ചു: “കെട്ടിപ്പിടിക്കട്ടേ?” നായ്ക്കുട്ടി വാലാട്ടി!'
        4-5: '{{.Child}} ചോദിച്ചു: “കെട്ടിപ്പിടിക്കട്ടേ?” നായ്ക്കുട്ടിയുടെ വാലെന്തു പറഞ്ഞു? “വേണം, വേണം!”'
        6-8: 'എല്ലാവരെയും കെട്ടിപ്പിടിക്കാൻ {{.Child}} ഇറങ്ങി. “വേണം, വേണം!” എന്നു വാലാട്ടിയാട്ടി നായ്ക്കുട്ടി മറിഞ്ഞുവീണു!'
        person: '{{.Item}} ഊഴം കാത്തുനിന്നു.'
        word: 'കൂടെ ഒരു കുശലവും: “{{.Item}}!”'
        place: 'ആ സന്തോഷം {{.Item}} വരെ പരന്നു!'

      - altText: '{{.Child}} കൈകൾ നീട്ടുന്നു. പൂച്ചക്കുട്ടി പതുങ്ങുന്നു.'
        2-3: '“പൂച്ചക്കുട്ടീ, വാ!” പൂച്ച വാലിട്ടടിച്ചു. ടപ്, ടപ്! ഈ വാലെന്തു പറഞ്ഞു?'
        4-5: '“ഇനി നീ, പൂച്ചക്കുട്ടീ!” പൂച്ചക്കുട്ടിയുടെ ചെവി താണു. ടപ്, ടപ്! ഈ വാലെന്തു പറഞ്ഞു?'
        6-8: 'പിന്നെ പുതിയ പൂച്ചക്കുട്ടി. ചെവി താണു, വാൽ വീശി: ടപ്, ടപ്! {{.Child}} പറഞ്ഞു: “ഇതും വാലാട്ടുന്നു!” ശരിക്കും?'

      - altText: '{{.Child}} ഓടിയടുക്കുന്നു. കുറ്റിച്ചെടിക്കരികിൽ പൂച്ചക്കുട്ടിയുടെ വാൽ വീർക്കുന്നു.'
        2-3: '“കെട്ടിപ്പിടിക്കാൻ വരുന്നേ!” പൂച്ച ചീറി. വാൽ പറഞ്ഞു: “വേണ്ട!”'
        4-5: '“ഞാനിതാ വരുന്നേ!” ഒറ്റച്ചീറ്റൽ! വാൽ ചൂലുപോലെയായി. പൂച്ചക്കുട്ടി ചെടിക്കടിയിൽ ഒളിച്ചു.'
        6-8: '“ഞാനിതാ വരുന്നേ!” ഒറ്റച്ചീറ്റൽ! വാൽ ചൂലുപോലെയായി. പൂച്ച പാഞ്ഞു! {{.Child}} കെട്ടിപ്പിടിച്ചതു വെറും കാറ്റിനെ.'
        person: '“അയ്യോ!” {{.Item}} പറഞ്ഞു.'
        word: '“{{.Item}}!” എന്നു വിളിച്ചിട്ടും വന്നില്ല.'
        place: 'ആ ചീറ്റൽ {{.Item}} വരെ കേട്ടു.'

      - altText: 'ചെടിക്കരികിൽ {{.Child}} ആലോചിച്ചിരിക്കുന്നു. {{.Helper}} അടുത്തുണ്ട്.'
        2-3: '{{.Helper}} പറഞ്ഞു: “പൂച്ചക്കുട്ടി പേടിച്ചുപോയി.” അയ്യോ, പാവം!'
        4-5: '{{.Child}} വിഷമിച്ചു: “അതിനെന്നെ ഇഷ്ടമല്ലേ?” {{.Helper}} പറഞ്ഞു: “അതു തീരെ കുഞ്ഞല്ലേ?” ഓ! “പേടിയാ” എന്നാണ് വാൽ പറഞ്ഞത്.'
        6-8: '{{.Child}} വിഷമിച്ചു: “അതിനെന്നെ ഇഷ്ടമല്ലേ?” {{.Helper}} ചോദിച്ചു: “ഒരാന നിന്നെ കെട്ടിപ്പിടിക്കാൻ ഓടിവന്നാലോ?” ഓ! “പേടിയാ” എന്നാണ് വാൽ പറഞ്ഞത്.'

      - altText: '{{.Child}} അനങ്ങാതെ ഇരിക്കുന്നു. പൂച്ചക്കുട്ടി വാലുയർത്തി നടന്നുവരുന്നു.'
        2-3: '{{.Child}} അനങ്ങാതിരുന്നു. പൂച്ച വന്നു. വാൽ പൊങ്ങി: “കൂട്ടാണോ?”'
        4-5: '{{.Child}} അനങ്ങാതിരുന്നു. “ഞാൻ പിടിക്കില്ല, കേട്ടോ.” പൂച്ച പതുങ്ങിവന്നു. വാൽ പൊങ്ങി: “കൂട്ടാണോ?”'
        6-8: '“ഇഷ്ടമുണ്ടെങ്കിൽ വന്നാൽ മതി.” {{.Child}} അനങ്ങാതിരുന്നു. പൂച്ച പതുങ്ങിവന്നു. ചോദ്യചിഹ്നംപോലെ വാൽ വളഞ്ഞു: “കൂട്ടാണോ?”'

      - altText: 'സന്ധ്യയ്ക്ക് {{.Child}} പുഞ്ചിരിച്ചിരിക്കുന്നു. പൂച്ചക്കുട്ടി ചേർന്നുകിടന്നുറങ്ങുന്നു.'
        2-3: 'കുർ, കുർ. പൂച്ച വാലുകൊണ്ടു കെട്ടിപ്പിടിച്ചു! {{.Child}} ചിരിച്ചു.'
        4-5: 'കുർ, കുർ. വാൽ മെല്ലെ കാലിൽ ചുറ്റി. {{.Child}} ചിരിച്ചു. ഇപ്പോൾ വാലെന്തു പറഞ്ഞു? “കെട്ടിപ്പിടിച്ചേ!”'
        6-8: 'കുർ, കുർ. പതുപതുത്ത വാൽ കാലിൽ ചുറ്റി. {{.Child}} പുഞ്ചിരിച്ചു. അന്നത്തെ ഏറ്റവും ചെറിയ കെട്ടിപ്പിടിത്തം. ഏറ്റവും നല്ലതും!'
        word: 'പൂച്ചക്കുട്ടി കുറുകി: “{{.Item}}…”'
        place: 'സ്വപ്നത്തിൽ പൂച്ച {{.Item}} കണ്ടു.'

  fr:
    title: '{{.Child}} apprend à parler chat'
    closingQuestion: 'Comment ton corps dit-il « oui, je veux bien » ? Et « pas maintenant » ?'
    settingPhrases:
      farm: 'À la ferme'
      garden: 'Dans le jardin'
      meadow: 'Dans le pré'
    pages:
      - altText: '{{.Setting}}, {{.Child}} ouvre les bras à un chiot qui bondit.'
        2-3: '« Un câlin ? » dit {{.Child}}. Le chiot remue la queue : OUI !'
        4-5: '{{.Child}} a des câlins pour tous. Le chiot remue la queue, flip, flap. Ça veut dire quoi ? « Oui, oui ! »'
        6-8: 'Ce matin, {{.Child}} déborde de câlins. Le chiot dit oui en remuant la queue, si fort qu’il en tombe à la renverse.'
        person: 'Le câlin suivant est pour {{.Item}}.'
        word: 'Ce câlin-là s’appelle « {{.Item}} ».'
        place: 'Des câlins à remplir {{.Item}} !'

      - altText: '{{.Child}} tend les bras à un chaton qui se fait tout petit.'
        2-3: '« Un câlin, Chaton ? » Fouit, fouit. Ça veut dire quoi ?'
        4-5: '« À toi, Chaton ! » Chaton couche les oreilles et bat de la queue. Fouit, fouit. Ça veut dire quoi ?'
        6-8: 'Le nouveau chaton couche les oreilles et bat de la queue. Fouit, fouit. « Il dit oui aussi ! » croit {{.Child}}. Vraiment ?'

      - altText: '{{.Child}} se précipite. Le chaton, tout hérissé, recule vers un buisson.'
        2-3: 'Voilà le câlin ! PFFT ! Chaton se hérisse : c’est NON.'
        4-5: '« Voilà le câlin ! » PFFT ! Chaton se hérisse comme un plumeau et file sous un buisson.'
        6-8: '« Voilà le câlin ! » PFFT ! Chaton se change en plumeau et file vers un buisson. {{.Child}} embrasse un grand courant d’air.'
        person: '« Oups », chuchote {{.Item}}.'
        word: 'Même « {{.Item}} ! » ne le rassure pas.'
        place: 'Ce PFFT réveille même {{.Item}}.'

      - altText: '{{.Child}} réfléchit près du buisson, avec {{.Helper}}.'
        2-3: '« Chaton a peur », dit {{.Helper}}. Oh, pauvre Chaton !'
        4-5: '« Il ne m’aime pas ? » « Pour lui, tu es immense », dit {{.Helper}}. Oh ! Fouit, ça voulait dire « j’ai peur ».'
        6-8: '« Il ne m’aime pas ? » « Et si un géant te courait après pour un câlin ? » dit {{.Helper}}. Oh ! Fouit, ça voulait dire « j’ai peur ».'

      - altText: '{{.Child}} ne bouge plus. Le chaton approche à petits pas.'
        2-3: '{{.Child}} ne bouge plus. Tip, tap… Chaton vient dire bonjour !'
        4-5: '{{.Child}} s’assoit. « Pas de câlin, promis. » Tip, tap, voilà Chaton, la queue en l’air. Ça veut dire « bonjour » !'
        6-8: '« Seulement si tu veux », souffle {{.Child}}, immobile. Tip, tap, Chaton sort, la queue en point d’interrogation : « On est amis ? »'

      - altText: 'Le soir, le chaton dort en boule contre {{.Child}}.'
        2-3: 'Ron, ron. C’est Chaton qui fait un câlin à {{.Child}} !'
        4-5: 'Ron, ron. Chaton s’enroule autour du pied {{elideWord "de" .Child}}. Et ça, ça veut dire quoi ? Ça veut dire « câlin ».'
        6-8: 'Ron, ron. Chaton s’enroule autour du pied {{elideWord "de" .Child}}, et il y reste. C’est le plus petit câlin du jour, et le meilleur.'
        word: 'On dirait qu’il ronronne « {{.Item}} ».'
        place: 'En rêve, il explore {{.Item}}.'
