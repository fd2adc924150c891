id: first-day-backpack
moral: courage
themes: [school]
topics: [first-day]
companions: [lion, rabbit, monkey, dinosaur]
helperCreatures: [bear, elephant]
adultHelper: true
settings: [classroom]

scenes:
  - setting: bedroom
    sky: morning
    shot: medium
    person: {pose: wave, expression: smile, mood: happy}
    figures:
      - {role: child, pose: hold, expression: happy, heldProp: teddy}
      - {prop: backpack}
  - setting: schoolyard
    sky: morning
    shot: wide
    helper: {pose: embrace, expression: content, mood: calm}
    figures:
      - {role: child, pose: embrace, expression: worried}
      - {prop: backpack}
  - sky: morning
    shot: close
    figures:
      - {role: child, pose: hug, expression: worried, heldProp: backpack}
  - sky: morning
    shot: medium
    figures:
      - {prop: backpack}
      - {role: child, pose: kneel, expression: thoughtful}
      - {prop: toy-box}
      - {role: companion, mood: sad, facing: left}
  - sky: afternoon
    shot: medium
    person: {pose: stand, expression: smile, mood: happy}
    figures:
      - {prop: backpack}
      - {role: child, pose: offer, expression: smile, heldProp: teddy}
      - {role: companion, mood: happy, facing: left}
  - setting: schoolyard
    sky: sunset
    shot: wide
    helper: {pose: wave, expression: laugh, mood: happy}
    figures:
      - {role: child, pose: cheer, expression: laugh}
      - {prop: backpack}
      - {role: companion, mood: happy, facing: left}

languages:
  en:
    title: '{{.Child}} and the Talking Backpack'
    closingQuestion: 'What would you take from home in your backpack? What could you say to someone who is hiding?'
    settingPhrases:
      classroom: 'In the classroom'
    pages:
      - altText: 'In the bedroom, {{.Child}} is about to put a teddy into a big backpack.'
        2-3: 'School today! {{.Child}} packed Teddy. Zip, zap, zoop!'
        4-5: 'First day of school! {{.Child}} packed an apple, a teddy and one spare kiss. Zip, zap, zoop!'
        6-8: 'For the first day of school, {{.Child}} packed an apple, a teddy and a spare kiss for emergencies. Zip, zap, zoop!'
        person: '“Have fun!” called {{.Item}}.'
        word: 'In went a lucky word: “{{.Item}}”.'
        place: 'A drawing of {{.Item}} went in too.'

      - altText: 'Outside the school, {{.Child}} snuggles close to {{.Helper}}. The backpack waits beside them.'
        2-3: 'Big school. Big cuddle. “I’ll come back,” said {{.Helper}}.'
        4-5: 'School was big. School was loud. “I’ll be back after story time,” promised {{.Helper}}. One more cuddle.'
        6-8: 'But school was enormous, and full of people who knew where to go. “Back after story time,” promised {{.Helper}}. “I always come back.”'

      - altText: '{{.Setting}}, {{.Child}} hides behind the backpack.'
        2-3: '{{.Child}} hid. “Nobody here. Just a backpack!”'
        4-5: 'Inside, {{.Child}} curled up small behind the bag. “Nobody here,” said the bag. “Just a backpack.”'
        6-8: '{{.Child}} ducked behind the bag. “Nobody here. Just a backpack.” It worked. But nobody asks a backpack to play.'
        word: 'The backpack mumbled, “{{.Item}}.”'
        place: 'Thinking of {{.Item}} didn’t help.'

      - altText: '{{.Child}} peeks past the backpack. A sad little {{.Companion}} hides behind the toy box.'
        2-3: 'Sniff! Who’s that? “Nobody here. Just a toy box.”'
        4-5: 'Sniff, sniff. Who was that? “Nobody here,” said a wobbly voice. “Just a toy box.”'
        6-8: 'Sniff. “Nobody here,” said a wobbly voice. “Just a toy box.” Somebody else was scared! {{.Child}}’s heart thumped. Who would go first?'

      - altText: '{{.Child}} offers the teddy to the little {{.Companion}}, who beams.'
        2-3: '“Hello, toy box. I’m {{.Child}}.” Out came a little {{.Companion}}!'
        4-5: 'Zip, zap, zoop! “Hello, toy box. I’m {{.Child}}. Want to hold Teddy?” Out crept a little {{.Companion}}.'
        6-8: 'Zip, zap, zoop! “Hello. I’m not really a backpack. I’m {{.Child}}. Want Teddy?” Out crept a little {{.Companion}}. “I’m new too.”'
        person: 'At the door, {{.Item}} smiled.'
        word: 'They shared a lucky word: “{{.Item}}”.'
        place: 'They chatted about {{.Item}}.'

      - altText: 'Outside the school, {{.Child}} and the little {{.Companion}} greet {{.Helper}}.'
        2-3: 'Back came {{.Helper}}! “Anybody here?” “ME! And my friend!”'
        4-5: 'After story time, back came {{.Helper}}. “Anybody here? Or just a backpack?” “I’M here! And here’s my friend!”'
        6-8: 'Back came {{.Helper}}, just as promised. “Anybody here?” “TWO somebodies!” shouted {{.Child}}. And the spare kiss? Still in the backpack, ready for tomorrow.'

  hi:
    title: '{{.Child}} और बोलता बस्ता'
    closingQuestion: 'घर की कौन-सी चीज़ बस्ते में ले जाने का मन है? कोई छुपा बैठा हो, तो उससे क्या कहें?'
    settingPhrases:
      classroom: 'कक्षा में'
    pages:
      - altText: 'कमरे में बड़ा-सा बस्ता है। {{.Child}} के हाथ में टेडी है।'
        2-3: 'आज स्कूल! {{.Child}} ने बस्ते में टेडी रखा। ज़िप, ज़ैप!'
        4-5: 'स्कूल का पहला दिन! {{.Child}} ने बस्ते में टिफ़िन, टेडी और एक झप्पी रखी। ज़िप, ज़ैप, ज़ूप!'
        6-8: 'स्कूल का पहला दिन! {{.Child}} ने बस्ते में टिफ़िन रखा, टेडी रखा, और ज़रूरत के लिए एक झप्पी भी। ज़िप, ज़ैप, ज़ूप!'
        person: '{{.Item}} ने कहा, “मज़े करना!”'
        word: 'एक प्यारा शब्द भी रखा: “{{.Item}}”।'
        place: '“टेडी, तुम्हें {{.Item}} भी दिखाएँगे!”'

      - altText: 'स्कूल के बाहर {{.Helper}} ने {{.Child}} को दुलारा है। बस्ता पास रखा है।'
        2-3: 'इत्ता बड़ा स्कूल! {{.Helper}} ने कहा, “छुट्टी में मिलेंगे।”'
        4-5: 'इतना बड़ा स्कूल! इतना शोर! {{.Helper}} ने दुलारकर कहा, “छुट्टी होते ही यहीं मिलेंगे। पक्का।”'
        6-8: 'पर स्कूल बहुत बड़ा था, और सबको पता था कि कहाँ जाना है। {{.Helper}} ने कहा, “छुट्टी होते ही यहीं मिलेंगे। पक्का वादा।”'

      - altText: '{{.Setting}} {{.Child}} ने बस्ते की आड़ ले रखी है।'
        2-3: '{{.Child}} ने छुपकर कहा, “कोई नहीं है। बस बस्ता है!”'
        4-5: 'अंदर {{.Child}} ने बस्ते की आड़ ले ली। बस्ते से आवाज़ आई, “यहाँ कोई नहीं है। बस एक बस्ता है।”'
        6-8: '{{.Child}} ने बस्ते की आड़ ली, “यहाँ कोई नहीं। बस एक बस्ता है।” तरकीब चल गई। पर बस्ते को खेलने कौन बुलाता है?'
        word: 'बस्ता बुदबुदाया, “{{.Item}}।”'
        place: '{{.Item}} याद करके भी डर न गया।'

      - altText: 'बस्ते के पास से {{.Child}} ने झाँका है। खिलौनों के डिब्बे के पीछे नन्हा {{.Companion}} है।'
        2-3: 'सुड़-सुड़! कौन रोया? “कोई नहीं है। बस डिब्बा है।”'
        4-5: 'सुड़-सुड़! यह कौन रोया? काँपती आवाज़ आई, “यहाँ कोई नहीं है। बस खिलौनों का डिब्बा है।”'
        6-8: 'सुड़-सुड़! “यहाँ भी कोई नहीं। बस खिलौनों का डिब्बा है।” अरे, किसी और को भी डर लग रहा है! {{.Child}} का दिल धड़का। पहले कौन बोले?'

      - altText: '{{.Child}} ने टेडी आगे बढ़ाया है। नन्हा {{.Companion}} खिल उठा है।'
        2-3: '“नमस्ते, डिब्बे! मैं {{.Child}}।” निकला नन्हा {{.Companion}}!'
        4-5: 'ज़िप, ज़ैप! “नमस्ते, डिब्बे! मैं {{.Child}} हूँ। मेरा टेडी लोगे?” पीछे से निकला नन्हा {{.Companion}}।'
        6-8: '“नमस्ते! मैं बस्ता नहीं, {{.Child}} हूँ। टेडी लोगे?” नन्हा {{.Companion}} बाहर आया, “मैं भी डिब्बा नहीं हूँ। मैं नया हूँ।”'
        person: '{{.Item}} ने मुस्कुराकर झाँका।'
        word: 'दोनों साथ बोले, “{{.Item}}!”'
        place: 'दोनों को {{.Item}} पसंद है!'

      - altText: 'स्कूल के बाहर {{.Helper}} को देखकर {{.Child}} ने खुशी से हाथ उठाए हैं। नन्हा {{.Companion}} साथ है।'
        2-3: 'छुट्टी! {{.Helper}} ने पूछा, “कोई है?” “मैं! और मेरा दोस्त!”'
        4-5: 'छुट्टी हुई। {{.Helper}} ने पूछा, “कोई है, या बस बस्ता है?” “मैं हूँ! और यह मेरा दोस्त है!”'
        6-8: '{{.Helper}} ने वादा निभाया। “कोई है?” {{.Child}} ने कहा, “एक नहीं, दो-दो हैं!” और वह झप्पी? बस्ते में ही रखी है, कल के लिए।'

  ml:
    title: '{{.Child}} കൊണ്ടുപോയ മിണ്ടുന്ന ബാഗ്'
    closingQuestion: 'വീട്ടിൽനിന്ന് എന്താണ് ബാഗിൽ കൊണ്ടുപോകാൻ ഇഷ്ടം? ഒളിച്ചിരിക്കുന്ന ഒരാളോട് എന്തു പറയും?'
    settingPhrases:
      classroom: 'ക്ലാസ്മുറിയിൽ'
    pages:
      - altText: 'മുറിയിൽ വലിയ ബാഗിനരികിൽ {{.Child}} കരടിപ്പാവയുമായി നിൽക്കുന്നു.'
        2-3: 'ഇന്നു സ്കൂളിലേക്ക്! {{.Child}} പാവയെ ബാഗിലാക്കി. സിപ്, സപ്!'
        4-5: 'സ്കൂളിലെ ആദ്യദിവസം! {{.Child}} പഴവും പാവയും ഒരു മുത്തവും ബാഗിൽ വെച്ചു. സിപ്, സപ്, സിപ്!'
        6-8: 'സ്കൂളിലെ ആദ്യദിവസം! {{.Child}} പഴവും പാവയും ബാഗിൽ വെച്ചു. അത്യാവശ്യത്തിന് ഒരു മുത്തവും! സിപ്, സപ്, സിപ്!'
        person: '{{.Item}} റ്റാറ്റാ പറഞ്ഞു.'
        word: '“{{.Item}}” എന്ന വാക്കും എടുത്തു.'
        place: '“പാവേ, {{.Item}} കാണിച്ചുതരാം!”'

      - altText: 'സ്കൂളിനു മുന്നിൽ {{.Helper}} നിൽക്കുന്നു. {{.Child}} ചേർന്നുനിൽക്കുന്നു. അരികിൽ ബാഗ്.'
        2-3: 'വലിയ സ്കൂൾ! {{.Helper}} പറഞ്ഞു: “ഞാൻ വിളിക്കാൻ വരും.”'
        4-5: 'എന്തു വലിയ സ്കൂൾ! എന്തൊരു ബഹളം! {{.Helper}} പറഞ്ഞു: “ബെല്ലടിക്കുമ്പോൾ ഞാൻ വരും. ഉറപ്പ്.”'
        6-8: 'എന്തു വലിയ സ്കൂൾ! എങ്ങോട്ടു പോകണമെന്നു ബാക്കിയെല്ലാവർക്കുമറിയാം. {{.Helper}} പറഞ്ഞു: “ബെല്ലടിക്കുമ്പോൾ ഞാൻ വരും. ഉറപ്പ്.”'

      - altText: '{{.Setting}} {{.Child}} ബാഗിനു പിന്നിൽ ഒളിക്കുന്നു.'
        2-3: '{{.Child}} ഒളിച്ചു. “ആരുമില്ല. ബാഗ് മാത്രം!”'
        4-5: '{{.Child}} ബാഗിനു പിന്നിൽ ചുരുണ്ടുകൂടി. ബാഗ് പറഞ്ഞു: “ഇവിടെ ആരുമില്ല. ഒരു ബാഗ് മാത്രം.”'
        6-8: '{{.Child}} ഒളിച്ചു: “ഇവിടെ ആരുമില്ല. ഒരു ബാഗ് മാത്രം.” സൂത്രം ഫലിച്ചു. പക്ഷേ ബാഗിനെ ആരു കളിക്കാൻ വിളിക്കും?'
        word: 'ബാഗ് പിറുപിറുത്തു: “{{.Item}}.”'
        place: '{{.Item}} ഓർത്തിട്ടും പേടി മാറിയില്ല.'

      - altText: '{{.Child}} എത്തിനോക്കുന്നു. കളിപ്പാട്ടപ്പെട്ടിക്കു പിന്നിൽ {{.Companion}} വിതുമ്പുന്നു.'
        2-3: 'ആരാ കരയുന്നത്? “ആരുമില്ല. പെട്ടി മാത്രം.”'
        4-5: 'ഒരു തേങ്ങൽ. ആരാ അത്? വിറയ്ക്കുന്ന ശബ്ദം: “ഇവിടെ ആരുമില്ല. ഒരു പെട്ടി മാത്രം.”'
        6-8: 'ഒരു തേങ്ങൽ: “ഇവിടെയും ആരുമില്ല. ഒരു പെട്ടി മാത്രം.” വേറൊരാൾക്കും പേടിയുണ്ട്! {{.Child}} ആലോചിച്ചു. ആരാദ്യം മിണ്ടും?'

      - altText: '{{.Child}} കരടിപ്പാവയെ നീട്ടുന്നു. {{.Companion}} ചിരിക്കുന്നു.'
        2-3: '“ഹലോ പെട്ടീ, ഞാൻ {{.Child}}.” അതാ, ഒരു {{.Companion}}!'
        4-5: 'സിപ്, സപ്! “ഹലോ പെട്ടീ, ഞാൻ {{.Child}}. എന്റെ പാവയെ വേണോ?” ഒരു {{.Companion}} മെല്ലെ പുറത്തുവന്നു.'
        6-8: '“ഹലോ, ഞാൻ ബാഗല്ല. ഞാൻ {{.Child}}. പാവയെ വേണോ?” {{.Companion}} പുറത്തുവന്നു: “ഞാൻ പെട്ടിയുമല്ല. ഞാനും ആദ്യമായിട്ടാ.”'
        person: 'അതു കണ്ട് {{.Item}} പുഞ്ചിരിച്ചു.'
        word: 'രണ്ടാളും പാടി: “{{.Item}}!”'
        place: 'രണ്ടാൾക്കും {{.Item}} ഇഷ്ടമാണ്!'

      - altText: 'സ്കൂളിനു മുന്നിൽ {{.Helper}} എത്തി. {{.Child}} തുള്ളിച്ചാടുന്നു. {{.Companion}} കൂടെയുണ്ട്.'
        2-3: '{{.Helper}} വന്നു! “ആരെങ്കിലുമുണ്ടോ?” “ഞാനും ചങ്ങാതിയും!”'
        4-5: 'ബെല്ലടിച്ചു. {{.Helper}} വന്നു: “ആളുണ്ടോ, അതോ ബാഗ് മാത്രമോ?” “ഞാനുണ്ട്! എന്റെ ചങ്ങാതിയുമുണ്ട്!”'
        6-8: 'പറഞ്ഞതുപോലെ {{.Helper}} വന്നു: “ആളുണ്ടോ?” {{.Child}} വിളിച്ചുപറഞ്ഞു: “രണ്ടാളുണ്ട്!” ആ മുത്തമോ? നാളത്തേക്കു ബാഗിൽത്തന്നെയുണ്ട്.'

  fr:
    title: '{{.Child}} et le cartable qui parle'
    closingQuestion: 'Qu’emporterais-tu de la maison dans ton cartable ? Que dirais-tu à quelqu’un qui se cache ?'
    settingPhrases:
      classroom: 'Dans la classe'
    pages:
      - altText: 'Dans sa chambre, {{.Child}} va ranger son nounours dans un gros cartable.'
        2-3: 'À l’école ! {{.Child}} emporte Nounours. Zip, zap, zoup !'
        4-5: 'C’est la rentrée ! {{.Child}} emporte une pomme, un nounours et un bisou de rechange. Zip, zap, zoup !'
        6-8: 'Pour la rentrée, {{.Child}} emporte une pomme, un nounours et un bisou de secours, au cas où. Zip, zap, zoup !'
        person: '« Amuse-toi ! » lance {{.Item}}.'
        word: 'Un mot doux aussi : « {{.Item}} ».'
        place: '« Nounours, tu vas voir {{.Item}} ! »'

      - altText: 'Devant l’école, {{.Child}} se serre contre {{.Helper}}. Le cartable attend.'
        2-3: 'Grande école, gros câlin. « Je reviens », dit {{.Helper}}.'
        4-5: 'L’école est grande, l’école fait du bruit. « Je reviens après l’histoire », promet {{.Helper}}. Encore un câlin.'
        6-8: 'Mais l’école est immense, et pleine de gens qui savent où aller. « Je reviens après l’histoire, promet {{.Helper}}. Je reviens toujours. »'

      - altText: '{{.Setting}}, {{.Child}} se cache derrière son cartable.'
        2-3: '{{.Child}} se cache. « Y a personne. Juste un cartable ! »'
        4-5: '{{.Child}} se roule en boule derrière son sac. « Il n’y a personne, dit le sac. Juste un cartable. »'
        6-8: '{{.Child}} se cache. « Il n’y a personne. Juste un cartable. » Ça marche ! Mais qui invite un cartable à jouer ?'
        word: 'Le cartable marmonne : « {{.Item}}. »'
        place: 'Même imaginer {{.Item}} ne rassure pas.'

      - altText: '{{.Child}} jette un œil. Un petit {{.Companion}} tout triste se cache derrière le coffre à jouets.'
        2-3: 'Snif ! Qui pleure ? « Y a personne. Juste un coffre à jouets. »'
        4-5: 'Snif, snif. Qui est là ? « Il n’y a personne, dit une voix qui tremble. Juste un coffre à jouets. »'
        6-8: 'Snif. « Ici non plus. Juste un coffre à jouets. » Quelqu’un d’autre a peur ! Le cœur {{elideWord "de" .Child}} cogne. Qui parlera en premier ?'

      - altText: '{{.Child}} tend son nounours au petit {{.Companion}} ravi.'
        2-3: '« Bonjour, coffre. Moi, c’est {{.Child}}. » Oh, un petit {{.Companion}} !'
        4-5: 'Zip, zap ! « Bonjour, coffre. Moi, c’est {{.Child}}. Tu veux Nounours ? » Un petit {{.Companion}} sort la tête.'
        6-8: '« Bonjour. Je ne suis pas un cartable, je suis {{.Child}}. Tu veux Nounours ? » Un petit {{.Companion}} sort : « Moi aussi, j’ai peur. »'
        person: 'À la porte, {{.Item}} sourit.'
        word: 'Leur mot à eux : « {{.Item}} ».'
        place: 'Tous deux adorent {{.Item}} !'

      - altText: 'Devant l’école, {{.Child}} et le petit {{.Companion}} retrouvent {{.Helper}}.'
        2-3: 'Revoilà {{.Helper}} ! « Y a quelqu’un ? » « MOI ! Et mon copain ! »'
        4-5: 'Après l’histoire, revoilà {{.Helper}}. « Il y a quelqu’un, ou juste un cartable ? » « Il y a MOI ! Et mon copain ! »'
        6-8: 'Revoilà {{.Helper}}, comme promis. « Il y a quelqu’un ? » « DEUX quelqu’un ! » crie {{.Child}}. Et le bisou de secours ? Il servira peut-être demain.'
