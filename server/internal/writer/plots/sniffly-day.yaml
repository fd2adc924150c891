id: sniffly-day
moral: kindness
themes: [family]
companions: [puppy, kitten]
helperCreatures: [bear, elephant]
settings: [living-room]

scenes:
  - setting: garden
    sky: morning
    shot: wide
    person: {pose: stand, expression: wonder, mood: surprised}
    figures:
      - {role: child, pose: hold, expression: wonder, heldProp: ball}
      - {role: companion, mood: surprised, facing: left}
  - sky: morning
    shot: medium
    helper: {pose: sit, expression: sad, mood: sad}
    figures:
      - {role: child, pose: stand, expression: worried, facing: left}
      - {prop: ball}
  - sky: afternoon
    shot: wide
    helper: {pose: sit, expression: worried, mood: surprised}
    figures:
      - {role: child, pose: reach-up, expression: laugh, heldProp: spoon}
      - {prop: bucket}
  - setting: bedroom
    sky: afternoon
    shot: close
    figures:
      - {role: child, pose: hug, expression: thoughtful, heldProp: blanket}
      - {role: companion, mood: calm, facing: left}
  - sky: sunset
    shot: close
    helper: {pose: sit, expression: content, mood: calm}
    figures:
      - {role: child, pose: offer, expression: smile, heldProp: blanket, facing: left}
  - setting: garden
    sky: dusk
    weather: fireflies
    shot: medium
    person: {pose: walk, expression: smile, mood: walking}
    figures:
      - {role: child, pose: sit, expression: content}
      - {prop: ball}
      - {role: companion, mood: asleep, facing: left}

languages:
  en:
    title: '{{.Child}} and the Great Big Sneeze'
    closingQuestion: 'What helps you when you feel poorly? Who could you do that for?'
    settingPhrases:
      living-room: 'In the living room'
    pages:
      - altText: 'In the garden, {{.Child}} holds a ball and listens. The little {{.Companion}} is startled.'
        2-3: '{{.Child}} wanted to play. ACHOO! What was that?'
        4-5: '{{.Child}} was all ready to play ball when a noise shook the house. Ah… ah… ACHOO!'
        6-8: '{{.Child}} had planned a whole day of ball games. Then a noise rattled the windows and made the {{.Companion}} jump. Ah… ah… ACHOO!'
        person: '“Was that thunder?” asked {{.Item}}.'
        word: 'Someone squeaked, “{{.Item}}!”'
        place: 'It was heard as far as {{.Item}}!'

      - altText: '{{.Setting}}, {{.Child}} looks worried. Nearby sits {{.Helper}}, with a cold.'
        2-3: 'Poor {{.Helper}} had a cold. Sniff, sniff, ACHOO!'
        4-5: 'It was {{.Helper}}, all snuffles. “I can’t play today. I hab a cold in by dose.” ACHOO!'
        6-8: 'It was {{.Helper}}, all shivers and snuffles. “Doh ball today. I hab a cold in by dose.” “Your what?” “By DOSE.” ACHOO!'

      - altText: '{{.Child}} waves a spoon beside a bucket, and {{.Helper}} winces at the noise.'
        2-3: 'Bang, bang! “Shoo, cold, shoo!” “Ow,” said {{.Helper}}.'
        4-5: '{{.Child}} banged a bucket with a spoon. “Shoo, cold, shoo!” “Ow, by head,” said {{.Helper}}. ACHOO!'
        6-8: '“I’ll scare it off!” {{.Child}} banged a bucket with a spoon. “Shoo, cold, shoo!” Now {{.Helper}} had a cold AND a headache. ACHOO!'

      - altText: 'In the bedroom, {{.Child}} hugs a patchwork blanket and thinks. The little {{.Companion}} watches.'
        2-3: '{{.Child}}’s blanket made everything better. Even a cold?'
        4-5: '{{.Child}} crept off to hug the special blanket. It always made things better. Always? Oh!'
        6-8: 'Feeling useless, {{.Child}} hugged the blanket that nobody could ever borrow. It always made things better. Hmm. Nobody?'
        word: 'The blanket’s secret name was “{{.Item}}”.'
        place: 'It had even been to {{.Item}}.'

      - altText: '{{.Child}} brings the blanket to {{.Helper}}, who looks much happier.'
        2-3: 'Tuck, tuck went the blanket. “Much better,” sighed {{.Helper}}.'
        4-5: '{{.Child}} tiptoed back with the blanket. “Tuck, tuck, pat. How is that?” “Buch bedder,” sighed {{.Helper}}.'
        6-8: '{{.Child}} tiptoed back. “You can have the softest corner. Tuck, tuck, pat. How is that?” “Ah… ah…” went {{.Helper}}. “Ahhh. Buch bedder.”'

      - altText: 'At dusk, {{.Child}} sits quietly outside the house with the ball and the sleeping {{.Companion}}.'
        2-3: 'Snore, snore. Someone’s asleep! Shh, ball. We’ll play tomorrow.'
        4-5: 'Soon a new noise shook the house. Snorrre. “Shh,” {{.Child}} told the ball. “We’ll play tomorrow.”'
        6-8: 'That evening, a new noise rattled the windows. Snorrre. {{.Child}} kept the ball very still. It was the best noise all day.'
        person: 'Even {{.Item}} went by on tiptoe.'
        word: 'Even “{{.Item}}” had to be whispered.'
        place: 'And {{.Item}} could wait, too.'

  hi:
    title: '{{.Child}} और बड़ी वाली छींक'
    closingQuestion: 'तबीयत ठीक न हो तो तुम्हें किस चीज़ से आराम मिलता है? वही किसके लिए करना अच्छा लगेगा?'
    settingPhrases:
      living-room: 'बैठक में'
    pages:
      - altText: 'बगीचे में {{.Child}} के हाथ में गेंद है। आवाज़ सुनकर नन्हा {{.Companion}} चौंक गया है।'
        2-3: '{{.Child}} को खेलना था। आक्छीं! यह क्या था?'
        4-5: '{{.Child}} ने खेलने के लिए गेंद उठाई ही थी कि पूरा घर हिल गया। आ… आ… आक्छीं!'
        6-8: 'आज {{.Child}} को दिन भर गेंद खेलनी थी। तभी ऐसी आवाज़ आई कि खिड़कियाँ खड़क गईं और {{.Companion}} उछल पड़ा। आ… आ… आक्छीं!'
        person: '{{.Item}} ने पूछा, “बादल गरजा क्या?”'
        word: 'मुँह से निकला, “{{.Item}}!”'
        place: 'गूँज तो {{.Item}} घूमकर लौटी!'

      - altText: '{{.Setting}} {{.Helper}} को ज़ुकाम है। {{.Child}} के चेहरे पर चिंता है।'
        2-3: '{{.Helper}} को ज़ुकाम हो गया! सुड़-सुड़, आक्छीं!'
        4-5: 'अंदर {{.Helper}} ने नाक सुड़ककर कहा, “आज खेल दहीं। बुझे ज़ुकाब है।” आक्छीं!'
        6-8: 'अंदर {{.Helper}} ने काँपते हुए कहा, “आज खेल दहीं। बेरी दाक बंद है।” “क्या बंद है?” “दाक, दाक!” ओहो, नाक! आक्छीं!'

      - altText: 'बाल्टी के पास {{.Child}} ने चम्मच उठा रखा है। शोर से {{.Helper}} का सिर दुख रहा है।'
        2-3: 'ठन-ठन! “भाग, ज़ुकाम!” {{.Helper}} ने कहा, “उई!”'
        4-5: '{{.Child}} ने चम्मच से बाल्टी बजाई। “भाग, ज़ुकाम, भाग!” {{.Helper}} ने कहा, “उई, बेरा सिर!”'
        6-8: '“इसे डराकर भगाते हैं!” {{.Child}} ने चम्मच से बाल्टी बजाई। ठन-ठन! ज़ुकाम तो गया नहीं, {{.Helper}} को सिरदर्द और हो गया। आक्छीं!'

      - altText: 'कमरे में {{.Child}} ने अपनी रज़ाई गले लगा रखी है। नन्हा {{.Companion}} देख रहा है।'
        2-3: '{{.Child}} की रज़ाई नरम-नरम, गरम-गरम। इससे ज़ुकाम भागेगा?'
        4-5: '{{.Child}} {{selectForm .Child "अपनी प्यारी रज़ाई से लिपट गई" "अपनी प्यारी रज़ाई से लिपट गया" "ने अपनी प्यारी रज़ाई गले लगाई"}}। इससे तो सब ठीक हो जाता है। सब? अरे हाँ!'
        6-8: 'उदास होकर {{.Child}} ने वह रज़ाई गले लगाई, जिसे छूना सबके लिए मना था। इससे सब ठीक हो जाता है। तो क्या ज़ुकाम भी?'
        word: 'रज़ाई का प्यार का नाम था “{{.Item}}”।'
        place: 'वह तो {{.Item}} देखने भी साथ गई थी।'

      - altText: '{{.Child}} ने रज़ाई आगे बढ़ाई है। {{.Helper}} के चेहरे पर आराम है।'
        2-3: 'रज़ाई ओढ़ाई, थपकी दी। {{.Helper}} को आराम आ गया।'
        4-5: '{{.Child}} ने दबे पाँव आकर रज़ाई ओढ़ाई। थपकी, थपकी, थप! {{.Helper}} ने कहा, “अब आराब है।”'
        6-8: '{{.Child}} ने दबे पाँव आकर कहा, “यह रहा सबसे नरम कोना।” थपकी, थपकी, थप! {{.Helper}} ने मुँह खोला, “आ… आ… आहा! अब आराब है।”'

      - altText: 'साँझ में घर के बाहर {{.Child}} का पहरा है। गेंद के पास नन्हा {{.Companion}} सो रहा है।'
        2-3: 'खर्र, खर्र। नींद आ गई! श्श्श, गेंद! कल खेलेंगे।'
        4-5: 'घर फिर हिला। खर्र… खर्र… {{.Child}} ने गेंद से कहा, “श्श्श! हम कल खेलेंगे।”'
        6-8: 'शाम को खिड़कियाँ फिर खड़कीं। खर्र… खर्र… {{.Child}} ने बाहर पहरा दिया और गेंद को भी चुप रखा। दिन की सबसे मीठी आवाज़ यही थी।'
        person: '{{.Item}} ने भी चूँ तक न की।'
        word: '“{{.Item}}” भी बस कान में कहना था।'
        place: '{{.Item}} देखने फिर कभी चलेंगे।'

  ml:
    title: '{{.Child}} കേട്ട വമ്പൻ തുമ്മൽ'
    closingQuestion: 'വയ്യാത്തപ്പോൾ എന്തു കിട്ടിയാലാണ് നിനക്ക് ആശ്വാസം? അത് ആർക്കു ചെയ്തുകൊടുക്കാം?'
    settingPhrases:
      living-room: 'സ്വീകരണമുറിയിൽ'
    pages:
      - altText: 'മുറ്റത്ത് പന്തുമായി {{.Child}} കാതോർക്കുന്നു. {{.Companion}} ഞെട്ടിനിൽക്കുന്നു.'
        2-3: '{{.Child}} പന്തെടുത്തു. ഹാച്ഛീ! അതെന്താ ഒരൊച്ച?'
        4-5: '{{.Child}} കളിക്കാൻ പന്തെടുത്തതേയുള്ളൂ. വീടാകെ ഒന്നു കുലുങ്ങി. ഹാ… ഹാ… ഹാച്ഛീ!'
        6-8: 'ഇന്നു മുഴുവൻ പന്തുകളിക്കണം! {{.Child}} മുറ്റത്തിറങ്ങി. പെട്ടെന്ന് ജനലുകൾ കിടുങ്ങി, {{.Companion}} ഞെട്ടിച്ചാടി. ഹാ… ഹാ… ഹാച്ഛീ!'
        person: '“ഇടി വെട്ടിയോ?” {{.Item}} ചോദിച്ചു.'
        word: 'അറിയാതെ പറഞ്ഞുപോയി: “{{.Item}}!”'
        place: 'ആ ഒച്ച അങ്ങ് {{.Item}} വരെ കേട്ടു!'

      - altText: '{{.Setting}} ജലദോഷം പിടിച്ച് {{.Helper}} ഇരിക്കുന്നു. {{.Child}} വിഷമത്തോടെ നോക്കുന്നു.'
        2-3: 'പാവം {{.Helper}}! ജലദോഷമാണ്. ഹാച്ഛീ!'
        4-5: 'അകത്ത് {{.Helper}} തുമ്മലോടു തുമ്മൽ. “ഇന്നു കളിയില്ല. ബൂക്ക് അടഞ്ഞുപോയി.” ഹാച്ഛീ!'
        6-8: 'അകത്ത് {{.Helper}} വിറച്ചിരിക്കുന്നു. “ഇന്നു കളിയില്ല. ബൂക്ക് അടഞ്ഞു.” “ബുക്കോ?” “അല്ല, ബൂക്ക്!” ഓ, മൂക്ക്! ഹാച്ഛീ!'

      - altText: 'ബക്കറ്റിനരികിൽ {{.Child}} സ്പൂൺ വീശുന്നു. ഒച്ച കേട്ട് {{.Helper}} വിഷമിക്കുന്നു.'
        2-3: 'ടം, ടം! “പോ, ജലദോഷമേ!” {{.Helper}} ഞരങ്ങി: “അയ്യോ!”'
        4-5: '{{.Child}} സ്പൂൺകൊണ്ട് ബക്കറ്റിൽ കൊട്ടി. “പോ, ജലദോഷമേ, പോ!” {{.Helper}} ഞരങ്ങി: “അയ്യോ, തല!”'
        6-8: '“പേടിപ്പിച്ച് ഓടിക്കാം!” {{.Child}} സ്പൂൺകൊണ്ട് ബക്കറ്റിൽ കൊട്ടി. ടം, ടം! {{.Helper}} ഞരങ്ങി: “ഇപ്പോൾ തലവേദനയും കൂടിയായി.” ഹാച്ഛീ!'

      - altText: 'മുറിയിൽ {{.Child}} പുതപ്പു കെട്ടിപ്പിടിച്ച് ആലോചിക്കുന്നു. {{.Companion}} നോക്കുന്നു.'
        2-3: '{{.Child}} കുഞ്ഞിപ്പുതപ്പെടുത്തു. ഇതു പുതച്ചാൽ ജലദോഷം മാറുമോ?'
        4-5: '{{.Child}} സ്വന്തം കുഞ്ഞിപ്പുതപ്പു കെട്ടിപ്പിടിച്ചു. ഇതുണ്ടെങ്കിൽ എല്ലാം ശരിയാകും. എല്ലാം? ആഹാ!'
        6-8: 'സങ്കടത്തോടെ {{.Child}} കുഞ്ഞിപ്പുതപ്പു കെട്ടിപ്പിടിച്ചു. ആർക്കും കൊടുക്കാത്ത പുതപ്പാണ്. ഇതുണ്ടെങ്കിൽ സങ്കടം മാറും. അപ്പോൾ ജലദോഷമോ?'
        word: 'പുതപ്പിന്റെ പേര് “{{.Item}}”.'
        place: '{{.Item}} വരെ കണ്ട പുതപ്പാണ്!'

      - altText: '{{.Child}} പുതപ്പു നീട്ടുന്നു. {{.Helper}} ആശ്വാസത്തോടെ ഇരിക്കുന്നു.'
        2-3: 'പുതപ്പിച്ചു, തലോടി. “സുഖമായോ?” {{.Helper}} മൂളി: “ഉം!”'
        4-5: '{{.Child}} പുതപ്പുമായി മെല്ലെ വന്നു. “ഇതു പുതച്ചോ. സുഖമായോ?” {{.Helper}} പറഞ്ഞു: “സുഖബായി!”'
        6-8: '{{.Child}} മെല്ലെ പുതപ്പിച്ചു: “ഈ അറ്റത്താ ഏറ്റവും പതുപതുപ്പ്. സുഖമായോ?” {{.Helper}} വാ തുറന്നു: “ഹാ… ഹാ… ഹാവൂ! സുഖബായി.”'

      - altText: 'സന്ധ്യക്ക് {{.Child}} പന്തുമായി മുറ്റത്തു കാവലിരിക്കുന്നു. {{.Companion}} ഉറങ്ങുന്നു.'
        2-3: 'ഖുർ, ഖുർ. നല്ല ഉറക്കം! ശ്ശ്, പന്തേ! നാളെ കളിക്കാം.'
        4-5: 'വീട് പിന്നെയും കുലുങ്ങി. ഖുർ… ഖുർ… {{.Child}} പന്തിനോടു പറഞ്ഞു: “ശ്ശ്! നാളെ കളിക്കാം.”'
        6-8: 'സന്ധ്യക്ക് ജനലുകൾ പിന്നെയും കിടുങ്ങി. ഖുർ… ഖുർ… പന്ത് അനക്കാതെ {{.Child}} കാവലിരുന്നു. ഇന്നു കേട്ട ഏറ്റവും നല്ല ഒച്ച!'
        person: '{{.Item}} പോലും പമ്മിപ്പമ്മി നടന്നു.'
        word: '“{{.Item}}” പോലും ചെവിയിലേ പറയാവൂ.'
        place: 'ഭേദമായിട്ട് {{.Item}} കാണാൻ പോകാം.'

  fr:
    title: '{{.Child}} et le gros atchoum'
    closingQuestion: 'Qu’est-ce qui te fait du bien quand tu es malade ? Pour qui pourrais-tu faire pareil ?'
    settingPhrases:
      living-room: 'Dans le salon'
    pages:
      - altText: 'Dans le jardin, {{.Child}} tient un ballon et tend l’oreille. Le petit {{.Companion}} sursaute.'
        2-3: '{{.Child}} veut jouer. ATCHOUM ! Qu’est-ce que c’est ?'
        4-5: '{{.Child}} va jouer au ballon quand un bruit secoue la maison. A… a… ATCHOUM !'
        6-8: '{{.Child}} a tout prévu : ballon, ballon et ballon. Soudain, les vitres tremblent et le petit {{.Companion}} bondit. A… ATCHOUM !'
        person: '« Un orage ? » demande {{.Item}}.'
        word: 'De surprise, on crie : « {{.Item}} ! »'
        place: 'On l’entend depuis {{.Item}} !'

      - altText: '{{.Setting}}, {{.Helper}} a un gros rhume. {{.Child}} s’inquiète.'
        2-3: 'Snif, snif, {{.Helper}} a un gros rhume. ATCHOUM !'
        4-5: '{{.Setting}}, {{.Helper}} renifle. « Pas de ballon ce batin. J’ai un gros rhube. » ATCHOUM !'
        6-8: '{{.Setting}}, {{.Helper}} grelotte. « Pas de ballon ce batin, je suis balade. » « Tu pars en balade ? » « Don ! J’ai un RHUBE ! » ATCHOUM !'

      - altText: '{{.Child}} brandit une cuillère près d’un seau. Avec ce bruit, {{.Helper}} fait la grimace.'
        2-3: 'Bing, bang ! « Ouste, le rhume ! » « Aïe », dit {{.Helper}}.'
        4-5: '{{.Child}} tape sur un seau. Bing, bang ! « Ouste, le rhume ! » « Aïe, ba tête », gémit {{.Helper}}.'
        6-8: '« Je vais lui faire peur ! » {{.Child}} tape sur un seau. Bing, bang ! « Ouste, le rhume ! » Maintenant, {{.Helper}} a un rhume ET mal à la tête.'

      - altText: 'Dans sa chambre, {{.Child}} serre sa couverture et réfléchit. Le petit {{.Companion}} regarde.'
        2-3: '{{.Child}} a une couverture toute douce. Et si elle soignait le rhume ?'
        4-5: '{{.Child}} serre sa couverture chérie, celle qui console de tout. De tout ? Oh !'
        6-8: 'Le cœur gros, {{.Child}} serre sa couverture, celle qu’on ne prête à personne. Elle console de tout. Hum… À personne ?'
        word: 'Son petit nom, c’est « {{.Item}} ».'
        place: 'Elle connaît même {{.Item}}.'

      - altText: '{{.Child}} apporte sa couverture. Déjà, {{.Helper}} se sent mieux.'
        2-3: 'Voilà la couverture, bien chaude. « Ça va mieux », dit {{.Helper}}.'
        4-5: '{{.Child}} revient à pas de loup. « Tiens. Tout doux, tout chaud. » « Berci, soupire {{.Helper}}. Ça va bieux. »'
        6-8: '{{.Child}} revient à pas de loup. « Je te laisse le meilleur coin. Tout doux, tout chaud. » « A… a… fait {{.Helper}}. Aaah ! Ça va bieux. »'

      - altText: 'Le soir, {{.Child}} monte la garde devant la maison, près du ballon et du petit {{.Companion}} endormi.'
        2-3: 'Ron-pschit… Quelqu’un dort ! Chut, ballon. À demain.'
        4-5: 'Bientôt, un autre bruit secoue la maison. Ron-pschit… « Chut, dit {{.Child}} au ballon. On jouera demain. »'
        6-8: 'Le soir, les vitres tremblent encore. Ron-pschit… {{.Child}} fait taire son ballon. C’est le plus joli bruit de la journée.'
        person: 'Même {{.Item}} passe sans bruit.'
        word: 'Même « {{.Item}} » se dit tout bas.'
        place: 'Et {{.Item}}, ça attendra.'
