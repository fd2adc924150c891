id: dry-toothbrush
moral: honesty
themes: [family]
topics: [dentist]
companions: [puppy, kitten]
helperCreatures: [bear, elephant]
adultHelper: true
settings: [bathroom]

scenes:
  - sky: night
    shot: medium
    figures:
      - {role: child, pose: wave, expression: laugh}
      - {prop: toothbrush}
      - {role: companion, mood: surprised, facing: left}
  - setting: bedroom
    sky: night
    shot: medium
    helper: {pose: sit, expression: smile, mood: calm}
    figures:
      - {role: child, pose: shy, expression: smile}
      - {role: companion, mood: sad, facing: left}
  - sky: morning
    shot: close
    figures:
      - {role: child, pose: think, expression: worried}
      - {prop: toothbrush}
  - setting: clinic
    sky: morning
    shot: wide
    person: {pose: sit, expression: smile, mood: calm}
    figures:
      - {role: child, pose: sit, expression: worried}
      - {creature: rabbit, mood: calm, facing: left}
  - setting: clinic
    sky: morning
    shot: medium
    person: {pose: stand, expression: laugh, mood: happy}
    figures:
      - {role: child, pose: reach-up, expression: happy, heldProp: toothbrush}
      - {creature: rabbit, mood: happy, facing: left}
  - sky: night
    shot: close
    figures:
      - {role: child, pose: hold, expression: laugh, heldProp: toothbrush}
      - {prop: bubbles}
      - {role: companion, mood: happy, facing: left}

languages:
  en:
    title: '{{.Child}} and the Dry Toothbrush'
    closingQuestion: 'Is there something you don’t like that you haven’t told me? What is your best brushing noise?'
    settingPhrases:
      bathroom: 'In the bathroom'
    pages:
      - altText: '{{.Setting}}, {{.Child}} clowns about while the toothbrush lies unused. A little {{.Companion}} stares.'
        2-3: 'Shoo-ka, shoo-ka! {{.Child}} made a toothbrush noise. But no brushing!'
        4-5: 'The toothpaste was too tingly. So {{.Child}} didn’t brush, and just made the noise. Shoo-ka, shoo-ka, shoo!'
        6-8: 'Mint toothpaste stung {{.Child}}’s tongue. Luckily, you can do the noise without the brush. Shoo-ka, shoo-ka, shoo!'
        word: 'Then a pretend gargle: “{{.Item}}!”'
        place: 'It carried as far as {{.Item}}.'

      - altText: 'In the bedroom, {{.Child}} smiles shyly at {{.Helper}}. The little {{.Companion}} looks doubtful.'
        2-3: '“Teeth all brushed?” asked {{.Helper}}. “Yes,” said {{.Child}}. Hmm!'
        4-5: '“All brushed?” asked {{.Helper}}. “All brushed!” said {{.Child}}. The little {{.Companion}} sniffed, and moved further away.'
        6-8: '“All brushed?” asked {{.Helper}}. “All brushed!” said {{.Child}}, on Monday, Tuesday and Wednesday. By Thursday, the little {{.Companion}} was sitting further away.'

      - altText: '{{.Child}} looks uneasily at the dry toothbrush.'
        2-3: 'Shoo-ka, shoo-ka… Ugh! Furry teeth!'
        4-5: 'Soon {{.Child}}’s teeth felt furry. Would a louder noise help? SHOO-KA, SHOO-KA! No. Still furry.'
        6-8: 'Now {{.Child}}’s teeth seemed to be wearing woolly socks. And it was dentist day! SHOO-KA, SHOO-KA! Louder didn’t help.'
        word: 'Even “{{.Item}}” came out furry.'
        place: 'No smiles today, even for {{.Item}}.'

      - altText: 'At the clinic, {{.Child}} sits facing a kind rabbit dentist.'
        2-3: '“Open wide,” said Dentist Rabbit. “Do you brush?” Um…'
        4-5: 'Dentist Rabbit counted every tooth, very gently. “And how is the brushing going?” Um, thought {{.Child}}.'
        6-8: 'Dentist Rabbit counted teeth with a tiny mirror. “How’s the brushing?” “Fine” would be easy. But “fine” felt furry too.'
        person: 'Close by sat {{.Item}}.'

      - altText: '{{.Child}} holds up the toothbrush, and the rabbit dentist beams.'
        2-3: '“No. Toothpaste tingles.” “Thanks for telling! Try this gentle one.”'
        4-5: '“I only do the noise. Toothpaste tingles.” “Now I can help!” said Dentist Rabbit. “Try strawberry.”'
        6-8: '“I only do the noise,” said {{.Child}}. “Mint stings.” “I’m so glad you said!” cried the dentist. “Strawberry, or carrot?”'
        person: '“Well said!” cheered {{.Item}}.'

      - altText: '{{.Child}} brushes among bubbles while the little {{.Companion}} sings along.'
        2-3: 'Real brush. Real bubbles! Shoo-ka, shoo-ka, shoo!'
        4-5: 'That night: real brush, real bubbles! “All brushed!” And the little {{.Companion}} did the noise. Shoo-ka, shoo!'
        6-8: 'That night there were real strawberry bubbles. Shoo-ka, shoo! “All brushed!” And the little {{.Companion}} snuggled close again.'
        word: 'Then a real gargle: “{{.Item}}!”'
        place: 'That smile could light up {{.Item}}!'

  hi:
    title: '{{.Child}} का सूखा ब्रश'
    closingQuestion: 'कोई ऐसी चीज़ है जो तुम्हें अच्छी नहीं लगती, पर तुमने बताई नहीं? ब्रश की आवाज़ निकालकर दिखाओ!'
    settingPhrases:
      bathroom: 'बाथरूम में'
    pages:
      - altText: '{{.Setting}} ब्रश सूखा पड़ा है और {{.Child}} की मस्ती चल रही है। नन्हा {{.Companion}} हैरान है।'
        2-3: 'खिस-खिस, खुस-खुस! {{.Child}} ने ब्रश नहीं किया, बस आवाज़ निकाली!'
        4-5: 'पेस्ट बड़ा तीखा था। तो {{.Child}} ने ब्रश नहीं किया, बस आवाज़ निकाली। खिस-खिस, खुस-खुस!'
        6-8: 'पुदीने के पेस्ट से {{.Child}} की जीभ झनझनाती थी। पर आवाज़ तो बिना ब्रश के भी निकलती है! खिस-खिस, खुस-खुस!'
        word: 'फिर नकली कुल्ला: “{{.Item}}!”'
        place: 'आवाज़ तो {{.Item}} पार कर गई!'

      - altText: 'कमरे में {{.Helper}} के सामने {{.Child}} की मुस्कान झेंपी हुई है। नन्हा {{.Companion}} मुँह बना रहा है।'
        2-3: '{{.Helper}} ने पूछा, “ब्रश हो गया?” {{.Child}} ने कहा, “हो गया!” हम्म!'
        4-5: '{{.Helper}} ने पूछा, “ब्रश हो गया?” {{.Child}} ने कहा, “हो गया!” नन्हे {{.Companion.Oblique}} ने सूँघा और दूर खिसक गया।'
        6-8: '{{.Helper}} ने रोज़ पूछा, “ब्रश हो गया?” {{.Child}} ने रोज़ कहा, “हो गया!” चौथे दिन नन्हा {{.Companion}} ज़रा दूर जाकर बैठने लगा।'

      - altText: '{{.Child}} की परेशान नज़र सूखे ब्रश पर है।'
        2-3: 'खिस-खिस, खुस-खुस… छी! दाँत चिपचिपे!'
        4-5: '{{.Child}} के दाँत चिपचिपे हो गए। ज़ोर से आवाज़ निकालें? खिस-खिस, खुस-खुस! ऊँहूँ, वैसे के वैसे।'
        6-8: 'अब लगता था, {{.Child}} के दाँतों ने स्वेटर पहन लिए हैं। आज डॉक्टर के पास भी जाना था! खिस-खिस! कोई फ़ायदा नहीं।'
        word: '“{{.Item}}” भी चिपचिपा निकला।'
        place: 'ऐसे दाँत लेकर {{.Item}} देखने कौन जाए!'

      - altText: 'दवाखाने में {{.Child}} के सामने दाँतों के डॉक्टर खरगोश हैं।'
        2-3: 'डॉक्टर खरगोश बोले, “आऽऽ करो। ब्रश किया था?” उम्म…'
        4-5: 'डॉक्टर खरगोश ने प्यार से सारे दाँत गिने। “और ब्रश कैसा चल रहा है?” {{.Child}} ने सोचा, उम्म…'
        6-8: 'डॉक्टर खरगोश ने नन्हे शीशे से दाँत गिने। “ब्रश कैसा चल रहा है?” “बढ़िया” कहना आसान था, पर वह जीभ पर चिपक गया।'
        person: '{{.Item}} ने पास बैठकर हौसला दिया।'

      - altText: '{{.Child}} के हाथ में ब्रश है। डॉक्टर खरगोश खुश हैं।'
        2-3: '“नहीं, पेस्ट तीखा है।” “अच्छा किया, बता दिया! यह वाला तीखा नहीं।”'
        4-5: '“ब्रश नहीं, बस आवाज़ होती है। पेस्ट तीखा है।” डॉक्टर बोले, “अच्छा किया, बता दिया! स्ट्रॉबेरी वाला लो।”'
        6-8: '{{.Child}} ने कहा, “बस आवाज़ होती है। पेस्ट तीखा है।” डॉक्टर खिल उठे, “अच्छा किया, बता दिया! स्ट्रॉबेरी वाला दूँ या गाजर वाला?”'
        person: '{{.Item}} ने कहा, “शाबाश!”'

      - altText: '{{.Child}} के हाथ में ब्रश है और पास में झाग। नन्हा {{.Companion}} गा रहा है।'
        2-3: 'असली ब्रश, असली झाग! खिस-खिस, खुस-खुस!'
        4-5: 'उस रात असली ब्रश, असली झाग! “हो गया!” और आवाज़ निकाली नन्हे {{.Companion.Oblique}} ने। खिस-खिस, खुस-खुस!'
        6-8: 'उस रात असली झाग बना। खिस-खिस, खुस-खुस! {{.Child}} ने कहा, “हो गया!” और नन्हा {{.Companion}} फिर से सटकर बैठ गया।'
        word: 'फिर असली कुल्ला: “{{.Item}}!”'
        place: 'ऐसी मुस्कान कि {{.Item}} भी चमक उठे!'

  ml:
    title: '{{.Child}} നനയ്ക്കാത്ത ബ്രഷ്'
    closingQuestion: 'ഇഷ്ടമല്ലാഞ്ഞിട്ടും പറയാതിരുന്ന എന്തെങ്കിലുമുണ്ടോ? പല്ലുതേക്കുന്ന ശബ്ദം ഒന്നു കേൾപ്പിക്കാമോ?'
    settingPhrases:
      bathroom: 'കുളിമുറിയിൽ'
    pages:
      - altText: '{{.Setting}} ബ്രഷ് തൊടാതെ {{.Child}} കളിക്കുന്നു. {{.Companion}} മിഴിച്ചുനോക്കുന്നു.'
        2-3: 'ശിക്, ശിക്, ശൂ! {{.Child}} ഒച്ചയുണ്ടാക്കി. പല്ലു തേച്ചില്ല!'
        4-5: 'പേസ്റ്റിനു ഭയങ്കര എരിവ്! {{.Child}} പല്ലു തേച്ചില്ല. ഒച്ച മാത്രമുണ്ടാക്കി: ശിക്, ശിക്, ശൂ!'
        6-8: 'പേസ്റ്റിനു ഭയങ്കര എരിവ്! ബ്രഷില്ലാതെയും ഒച്ചയുണ്ടാക്കാമല്ലോ. {{.Child}} തുടങ്ങി: ശിക്, ശിക്, ശൂ!'
        word: 'ഇടയ്ക്കൊരു പാട്ടും: “{{.Item}}!”'
        place: 'ഒച്ച {{.Item}} വരെ കേൾക്കാം!'

      - altText: 'കിടപ്പുമുറിയിൽ {{.Helper}} ഇരിക്കുന്നു. {{.Child}} കള്ളച്ചിരി ചിരിക്കുന്നു. {{.Companion}} മുഖം ചുളിക്കുന്നു.'
        2-3: '{{.Helper}} ചോദിച്ചു: “പല്ലു തേച്ചോ?” {{.Child}} പറഞ്ഞു: “തേച്ചു!” ഉം, ഉം!'
        4-5: '{{.Helper}} ചോദിച്ചു: “പല്ലു തേച്ചോ?” {{.Child}} പറഞ്ഞു: “തേച്ചു!” {{.Companion}} ഒന്നു മണത്തിട്ട് മാറിയിരുന്നു.'
        6-8: '{{.Helper}} എന്നും ചോദിച്ചു: “പല്ലു തേച്ചോ?” {{.Child}} എന്നും പറഞ്ഞു: “തേച്ചു!” നാലാം ദിവസം {{.Companion}} കുറച്ചു ദൂരെ മാറിയിരുന്നു.'

      - altText: 'ഉണങ്ങിയ ബ്രഷ് നോക്കി {{.Child}} വിഷമിക്കുന്നു.'
        2-3: 'ശിക്, ശിക്… അയ്യേ! പല്ലാകെ ഒട്ടുന്നു!'
        4-5: 'പല്ലാകെ ഒട്ടുന്നു! {{.Child}} ഒച്ച കൂട്ടിനോക്കി: ശിക്, ശിക്, ശൂ! ഇല്ല, ഒരു മാറ്റവുമില്ല.'
        6-8: 'പല്ലെല്ലാം കമ്പിളി പുതച്ചതുപോലെ! ഇന്നു ഡോക്ടറെ കാണുകയും വേണം. {{.Child}} ഒച്ച കൂട്ടി: ശിക്, ശിക്! രക്ഷയില്ല.'
        word: '“{{.Item}}” എന്ന വാക്കും നാവിൽ ഒട്ടി.'
        place: 'ഈ പല്ലുമായി {{.Item}} വരെ പോകാനോ?'

      - altText: 'ക്ലിനിക്കിൽ മുയൽഡോക്ടറുടെ മുന്നിൽ {{.Child}} ഇരിക്കുന്നു.'
        2-3: 'മുയൽഡോക്ടർ ചോദിച്ചു: “പല്ലു തേക്കാറുണ്ടോ?” അത്…'
        4-5: 'മുയൽഡോക്ടർ മെല്ലെ പല്ലെല്ലാം എണ്ണി. “പല്ലുതേപ്പൊക്കെ എങ്ങനെ?” {{.Child}} ഒന്നു പരുങ്ങി.'
        6-8: 'മുയൽഡോക്ടർ പല്ലെണ്ണി. “പല്ലുതേപ്പൊക്കെ എങ്ങനെ?” “ഉഷാർ” എന്നു പറയാം. പക്ഷേ ആ വാക്കു നാവിൽ ഒട്ടിപ്പോയി.'
        person: '{{.Item}} തൊട്ടടുത്തിരുന്നു.'

      - altText: '{{.Child}} ബ്രഷുമായി നിൽക്കുന്നു. മുയൽഡോക്ടർ ചിരിക്കുന്നു.'
        2-3: '{{.Child}} പറഞ്ഞു: “ഇല്ല, പേസ്റ്റിന് എരിവാ.” “പറഞ്ഞതു നന്നായി! ഇതിന് എരിവില്ല.”'
        4-5: '“ഒച്ച മാത്രമേയുള്ളൂ. പേസ്റ്റിന് എരിവാ.” ഡോക്ടർ ചിരിച്ചു: “പറഞ്ഞതു നന്നായി! ഇതാ, സ്ട്രോബെറി പേസ്റ്റ്.”'
        6-8: '{{.Child}} പറഞ്ഞു: “ഒച്ച മാത്രമേയുള്ളൂ. പേസ്റ്റിന് എരിവാ.” “പറഞ്ഞതു നന്നായി! സ്ട്രോബെറി വേണോ, കാരറ്റ് വേണോ?”'
        person: '“നന്നായി!” {{.Item}} പറഞ്ഞു.'

      - altText: 'പതയ്ക്കിടയിൽ {{.Child}} ബ്രഷുമായി നിൽക്കുന്നു. {{.Companion}} കൂടെ പാടുന്നു.'
        2-3: 'ശരിക്കും തേച്ചു! നിറയെ പത! ശിക്, ശിക്, ശൂ!'
        4-5: 'അന്നു രാത്രി {{.Child}} ശരിക്കും തേച്ചു. നിറയെ പത! ഒച്ചയുണ്ടാക്കിയതോ, {{.Companion}}! ശിക്, ശിക്, ശൂ!'
        6-8: 'അന്നു രാത്രി നിറയെ പത! ശിക്, ശിക്, ശൂ! {{.Child}} ഉറക്കെ പറഞ്ഞു: “തേച്ചു!” {{.Companion}} വീണ്ടും അടുത്തുവന്നു.'
        word: 'പതയിലൂടെ ഒരു പാട്ടും: “{{.Item}}!”'
        place: 'ആ ചിരി {{.Item}} വരെ തിളങ്ങി!'

  fr:
    title: '{{.Child}} et la brosse toute sèche'
    closingQuestion: 'Y a-t-il une chose que tu n’aimes pas et que tu n’oses pas me dire ? Fais-moi ton plus beau bruit de brosse !'
    settingPhrases:
      bathroom: 'Dans la salle de bains'
    pages:
      - altText: '{{.Setting}}, {{.Child}} fait le pitre sans toucher à sa brosse. Un petit {{.Companion}} s’étonne.'
        2-3: 'Chika, chika, chou ! {{.Child}} fait semblant de se brosser les dents.'
        4-5: 'Le dentifrice pique. Alors {{.Child}} ne se brosse pas les dents, et fait juste le bruit. Chika, chika, chou !'
        6-8: 'Le dentifrice pique la langue {{elideWord "de" .Child}}. Par chance, on peut faire le bruit sans la brosse. Chika, chika, chou !'
        word: 'Faux gargarisme : « {{.Item}} ! »'
        place: 'On l’entend depuis {{.Item}}.'

      - altText: 'Dans la chambre, {{.Child}} sourit timidement devant {{.Helper}}. Le petit {{.Companion}} fait la moue.'
        2-3: '« Tu t’es brossé les dents ? » demande {{.Helper}}. « Oui ! » dit {{.Child}}. Hum, hum…'
        4-5: '« Tu t’es brossé les dents ? » demande {{.Helper}}. « C’est fait ! » dit {{.Child}}. Le petit {{.Companion}} renifle, et recule.'
        6-8: '« Et tes dents ? » demande {{.Helper}}. « C’est fait ! » dit {{.Child}} lundi, mardi, mercredi. Jeudi, le petit {{.Companion}} s’assoit plus loin.'

      - altText: '{{.Child}} regarde sa brosse sèche d’un air gêné.'
        2-3: 'Chika, chika… Beurk ! Les dents collent !'
        4-5: 'Bientôt, les dents {{elideWord "de" .Child}} collent. Et avec plus de bruit ? CHIKA, CHIKA ! Non, ça colle toujours.'
        6-8: 'Les dents {{elideWord "de" .Child}} semblent porter des moufles. Et c’est le jour du dentiste ! CHIKA, CHIKA ! Rien à faire.'
        word: 'Même « {{.Item}} » sort tout collant.'
        place: 'Pas un sourire, même pour {{.Item}}.'

      - altText: 'Au cabinet, {{.Child}} fait face à un gentil lapin dentiste.'
        2-3: '« Fais aaah, dit docteur Lapin. Tu te brosses les dents ? » Euh…'
        4-5: 'Docteur Lapin compte les dents, tout doucement. « Et le brossage, ça va ? » Euh… {{.Child}} hésite.'
        6-8: 'Docteur Lapin compte les dents. « Et le brossage, ça va ? » Dire oui serait facile. Mais ce oui-là colle aux dents.'
        person: 'Tout près, {{.Item}} attend.'

      - altText: '{{.Child}} tient sa brosse, et le lapin dentiste rayonne.'
        2-3: '« Non, le dentifrice pique. » « Merci de le dire ! Celui-ci est tout doux. »'
        4-5: '« Je fais juste le bruit. Le dentifrice pique. » « Alors je peux t’aider ! Essaie celui à la fraise. »'
        6-8: '« Je fais juste le bruit, dit {{.Child}}. La menthe pique. » « Tu fais bien de le dire ! Fraise ou carotte ? »'
        person: '« Bravo ! » dit {{.Item}}.'

      - altText: '{{.Child}} tient sa brosse parmi les bulles. Le petit {{.Companion}} chante.'
        2-3: 'Vraie brosse, vraie mousse ! Chika, chika, chou !'
        4-5: 'Ce soir, vraie brosse, vraie mousse ! Et c’est le petit {{.Companion}} qui fait le bruit. Chika, chika, chou !'
        6-8: 'Ce soir, ça mousse pour de vrai. Chika, chika, chou ! « C’est fait ! » Et le petit {{.Companion}} revient tout près.'
        word: 'Vrai gargarisme : « {{.Item}} ! »'
        place: 'Un sourire à éclairer {{.Item}} !'
