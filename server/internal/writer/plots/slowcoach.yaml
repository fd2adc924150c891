id: slowcoach
moral: apology
themes: [trains]
companions: [engine]
helperCreatures: [rabbit, puppy]
settings: [station]

scenes:
  - sky: morning
    shot: wide
    person: {pose: stand, expression: smile, mood: calm}
    figures:
      - {role: child, pose: hold, expression: happy, heldProp: ticket}
      - {role: companion, mood: walking, facing: left}
  - sky: morning
    shot: medium
    figures:
      - {role: child, pose: point, expression: cross}
      - {role: companion, mood: surprised, facing: left}
  - sky: overcast
    shot: wide
    helper: {pose: stand, expression: thoughtful, mood: calm}
    figures:
      - {role: child, pose: reach-up, expression: worried, heldProp: flag}
      - {role: companion, mood: sad, facing: left}
  - sky: overcast
    shot: close
    figures:
      - {role: child, pose: kneel, expression: sad}
      - {prop: nest-chicks}
      - {role: companion, mood: sad, facing: left}
  - sky: afternoon
    shot: medium
    person: {pose: wave, expression: happy, mood: happy}
    figures:
      - {role: child, pose: offer, expression: smile, heldProp: flower}
      - {role: companion, mood: happy, facing: left}
  - setting: railway
    sky: sunset
    shot: wide
    seat: steam-train
    figures:
      - {role: child, pose: wave, expression: laugh}

languages:
  en:
    title: '{{.Child}} and the Heavy Word'
    closingQuestion: 'Has a word ever felt heavy to you? Which words make you feel light again?'
    settingPhrases:
      station: 'At the station'
    pages:
      - altText: '{{.Setting}}, {{.Child}} holds a ticket as a little {{.Companion}} rolls slowly in.'
        2-3: 'Chuff… chuff… chuff. {{.Child}}’s little {{.Companion}} was late.'
        4-5: '{{.Child}} had a ticket, and could not wait. Chuff… chuff… chuff. The little {{.Companion}} was very, very late.'
        6-8: '{{.Setting}}, {{.Child}} hopped from foot to foot. Chuff… chuff… chuff. In crept the little {{.Companion}}, just behind a snail.'
        person: 'Even {{.Item}} was yawning.'
        word: 'The softest whistle went “{{.Item}}”.'
        place: 'It would take all day to reach {{.Item}}!'

      - altText: '{{.Child}} points crossly at the startled little {{.Companion}}.'
        2-3: '“Slowcoach!” shouted {{.Child}}. CLONK. What a heavy word!'
        4-5: '“You old SLOWCOACH!” shouted {{.Child}}. CLONK! The word landed on the little {{.Companion}}. It was very heavy.'
        6-8: '“You old SLOWCOACH!” shouted {{.Child}}. CLONK! The word landed on the little {{.Companion}}, heavier than ten trucks of coal. Chuff… stop.'
        place: 'Now who would get to {{.Item}}?'

      - altText: '{{.Child}} waves a flag at the sad little {{.Companion}}, while {{.Helper}} watches.'
        2-3: '“Go, go!” No chuff. “That word hurt,” said {{.Helper}}.'
        4-5: '“Only joking!” {{.Child}} waved the flag. Not one chuff. “That word is still on board,” said {{.Helper}}.'
        6-8: '“Only joking!” {{.Child}} waved the flag. No chuff. “That word is still on board,” said {{.Helper}}. “Only you can lift it off.”'

      - altText: '{{.Child}} kneels by a nest of chicks that the little {{.Companion}} was carrying.'
        2-3: 'Cheep! Baby birds! The little {{.Companion}} went slowly for them.'
        4-5: 'Cheep! {{.Child}} found a nest on board. “I didn’t want to joggle them,” whispered the little {{.Companion}}.'
        6-8: 'Cheep! There was a nest on board. “I didn’t want to joggle them,” whispered the little {{.Companion}}. Now {{.Child}} felt heavy too.'
        word: 'The smallest chick peeped, “{{.Item}}!”'

      - altText: '{{.Child}} offers a flower to the little {{.Companion}}, who is smiling again.'
        2-3: '“I’m sorry. You’re kind!” POOF! The heavy word flew away.'
        4-5: '“That was a mean word. I’m sorry,” said {{.Child}}. “You’re a GENTLE-coach.” POOF! Off it went, like steam.'
        6-8: '“It wasn’t a joke. It was mean, and I’m sorry,” said {{.Child}}. “May I call you Gentlecoach?” POOF! Up went the word, like steam.'
        person: '“There it goes!” said {{.Item}}.'
        word: 'The whistle sang, “{{.Item}}!”'
        place: '“All aboard for {{.Item}}!”'

      - altText: 'At sunset, {{.Child}} rides the train through the countryside, waving.'
        2-3: 'Chuff… chuff… cheep! “Nice and slow,” said {{.Child}}.'
        4-5: 'Chuff… chuff… cheep. {{.Child}} saw every cow and every cloud. “Could we go a little slower, please?”'
        6-8: 'Chuff… chuff… cheep. {{.Child}} had time to wave to every single cow. The snail won. “Gentlecoach? Could we go a little slower?”'

  hi:
    title: '{{.Child}} और भारी-भरकम बात'
    closingQuestion: 'क्या कभी किसी की बात तुम्हें भारी लगी है? कौन-सी बात सुनकर मन हल्का हो जाता है?'
    settingPhrases:
      station: 'स्टेशन पर'
    pages:
      - altText: '{{.Setting}} {{.Child}} के हाथ में टिकट है। नन्हा {{.Companion}} धीरे-धीरे आ रहा है।'
        2-3: 'छुक… छुक… छुक। {{.Child}} का नन्हा {{.Companion}} देर से आया।'
        4-5: '{{.Child}} के हाथ में टिकट था और मन में जल्दी। छुक… छुक… छुक। नन्हा {{.Companion}} बहुत देर से आया।'
        6-8: '{{.Setting}} {{.Child}} से और इंतज़ार नहीं हो रहा था। छुक… छुक… छुक। नन्हा {{.Companion}} आया भी, तो एक घोंघे के पीछे-पीछे!'
        person: '{{.Item}} को भी जम्हाई आ गई।'
        word: 'उसने धीमी सीटी दी, “{{.Item}}…”'
        place: 'ऐसे तो {{.Item}} देख चुके!'

      - altText: '{{.Child}} ने गुस्से से नन्हे {{.Companion.Oblique}} की ओर उँगली उठाई है। वह सहम गया है।'
        2-3: '{{.Child}} ने कहा, “सुस्तराम!” धम्म! कितनी भारी बात!'
        4-5: '{{.Child}} ने चिढ़कर कहा, “ओ सुस्तराम!” धम्म! बात सीधे नन्हे {{.Companion.Oblique}} पर गिरी। बड़ी भारी थी।'
        6-8: '{{.Child}} ने चिढ़कर कहा, “ओ सुस्तराम!” धम्म! बात नन्हे {{.Companion.Oblique}} पर जा गिरी। कोयले के दस डिब्बों से भी भारी! वह वहीं रुक गया।'
        place: 'अब {{.Item}} देखने कैसे जाएँ?'

      - altText: '{{.Child}} ने उदास नन्हे {{.Companion.Oblique}} को झंडी दिखाई है। {{.Helper}} की नज़र दोनों पर है।'
        2-3: '“चलो, चलो!” {{.Companion}} हिला ही नहीं। {{.Helper}} ने कहा, “उसे बुरा लगा है।”'
        4-5: '“मज़ाक था!” {{.Child}} ने झंडी हिलाई। न छुक, न पुक। {{.Helper}} ने कहा, “वह बात अब भी उस पर लदी है।”'
        6-8: '“मज़ाक था!” {{.Child}} ने झंडी हिलाई। न छुक, न पुक। {{.Helper}} ने कहा, “बात अब भी उस पर लदी है। जिसने लादी, वही उतार सकता है।”'

      - altText: 'नन्हे {{.Companion.Oblique}} के पास घोंसले में चिड़िया के बच्चे हैं। {{.Child}} ने झुककर उन्हें देखा है।'
        2-3: 'चीं-चीं! चिड़िया के बच्चे! इन्हीं के लिए वह धीरे चला।'
        4-5: 'चीं-चीं! {{.Child}} को रेल में एक घोंसला दिखा। नन्हा {{.Companion}} बोला, “तेज़ चलता तो इन्हें झटके लगते।”'
        6-8: 'चीं-चीं! रेल में तो घोंसला था! नन्हा {{.Companion}} बोला, “तेज़ चलता तो इन्हें झटके लगते।” अब {{.Child}} का मन भी भारी हो गया।'
        word: 'सबसे छोटा चूज़ा बोला, “{{.Item}}!”'

      - altText: '{{.Child}} ने नन्हे {{.Companion.Oblique}} को फूल दिया है। वह फिर मुस्कुरा रहा है।'
        2-3: '“माफ़ कर दो। तुम प्यारे हो!” फुस्स! भारी बात उड़ गई।'
        4-5: '{{.Child}} ने कहा, “मैंने बुरी बात कही। माफ़ कर दो। तुम तो प्यारेलाल हो!” फुस्स! बोझ भाप बनकर उड़ गया।'
        6-8: '{{.Child}} ने कहा, “वह मज़ाक नहीं, बुरी बात थी। माफ़ कर दो। तुम्हें प्यारेलाल कहूँ?” फुस्स! सारा बोझ भाप बनकर उड़ गया।'
        person: '{{.Item}} ने उसे टाटा किया।'
        word: 'उसने खुलकर सीटी दी, “{{.Item}}!”'
        place: '“बैठो, {{.Item}} देखने चलें!”'

      - altText: 'शाम को रेल की सवारी में {{.Child}} ने हाथ हिलाया है।'
        2-3: 'छुक… छुक… चीं! {{.Child}} ने कहा, “धीरे-धीरे चलो!”'
        4-5: 'छुक… छुक… चीं! {{.Child}} ने हर गाय देखी, हर बादल गिना। “सुनो, थोड़ा और धीरे चलें?”'
        6-8: 'छुक… छुक… चीं! {{.Child}} ने रास्ते की एक-एक गाय को टाटा किया। घोंघा जीत गया। “प्यारेलाल, थोड़ा और धीरे चलें?”'

  ml:
    title: '{{.Child}} പറഞ്ഞ കനമുള്ള വാക്ക്'
    closingQuestion: 'ആരുടെയെങ്കിലും വാക്കു കേട്ട് മനസ്സിനു കനം തോന്നിയിട്ടുണ്ടോ? ഏതു വാക്കു കേട്ടാലാണ് അതു മാറുക?'
    settingPhrases:
      station: 'സ്റ്റേഷനിൽ'
    pages:
      - altText: '{{.Setting}} {{.Child}} ടിക്കറ്റുമായി നിൽക്കുന്നു. {{.Companion}} മെല്ലെ വരുന്നു.'
        2-3: 'ഛുക്… ഛുക്… {{.Companion}} വൈകി. {{.Child}} കാത്തുനിന്നു.'
        4-5: 'ടിക്കറ്റുമായി {{.Child}} കാത്തുനിന്നു മടുത്തു. ഛുക്… ഛുക്… ഛുക്. {{.Companion}} ഒത്തിരി വൈകിയാണു വന്നത്.'
        6-8: '{{.Setting}} {{.Child}} കാത്തുനിന്നു മടുത്തു. ഛുക്… ഛുക്… ഛുക്. ഒടുവിൽ {{.Companion}} എത്തി, ഒരു ഒച്ചിന്റെ തൊട്ടുപിന്നാലെ!'
        person: '{{.Item}} കോട്ടുവായിട്ടു.'
        word: 'പതിഞ്ഞൊരു ചൂളം: “{{.Item}}…”'
        place: 'ഇങ്ങനെ എപ്പോൾ {{.Item}} കാണും?'

      - altText: '{{.Child}} ദേഷ്യത്തോടെ വിരൽചൂണ്ടുന്നു. {{.Companion}} ഞെട്ടുന്നു.'
        2-3: '“ഒച്ചുവണ്ടീ!” {{.Child}} വിളിച്ചു. ധിം! എന്തു കനമുള്ള വാക്ക്!'
        4-5: '“ഒച്ചുവണ്ടീ!” {{.Child}} കളിയാക്കി. ധിം! ആ വാക്ക് വണ്ടിയുടെ പുറത്തു വീണു. എന്തൊരു കനം!'
        6-8: '“ഒച്ചുവണ്ടീ!” {{.Child}} കളിയാക്കി. ധിം! ആ വാക്ക് വണ്ടിയുടെ പുറത്തു വീണു. പത്താനയുടെ കനം! {{.Companion}} നിന്നുപോയി.'
        place: 'ഇനിയെങ്ങനെ {{.Item}} കാണും?'

      - altText: '{{.Child}} കൊടി വീശുന്നു. {{.Companion}} സങ്കടത്തിലാണ്. {{.Helper}} അടുത്തുണ്ട്.'
        2-3: '“പോകാം, പോകാം!” വണ്ടി അനങ്ങിയില്ല. {{.Helper}} പറഞ്ഞു: “അതിനു സങ്കടമായി.”'
        4-5: '“തമാശയല്ലേ!” {{.Child}} കൊടി വീശി. വണ്ടി അനങ്ങിയില്ല. {{.Helper}} പറഞ്ഞു: “ആ വാക്ക് ഇപ്പോഴും അതിന്റെ പുറത്തുണ്ട്.”'
        6-8: '“തമാശയല്ലേ!” {{.Child}} കൊടി വീശി. അനക്കമില്ല. {{.Helper}} പറഞ്ഞു: “ആ വാക്ക് ഇപ്പോഴും വണ്ടിയിലുണ്ട്. കയറ്റിയ ആൾക്കേ ഇറക്കാൻ പറ്റൂ.”'

      - altText: 'കിളിക്കുഞ്ഞുങ്ങളുടെ കൂടിനരികിൽ {{.Child}} മുട്ടുകുത്തിയിരിക്കുന്നു. {{.Companion}} അടുത്തുണ്ട്.'
        2-3: 'കീ, കീ! കിളിക്കുഞ്ഞുങ്ങൾ! ഇവർക്കുവേണ്ടിയാ വണ്ടി മെല്ലെ വന്നത്.'
        4-5: 'കീ, കീ! വണ്ടിയിൽ {{.Child}} ഒരു കിളിക്കൂടു കണ്ടു. {{.Companion}} പറഞ്ഞു: “വേഗം ഓടിയാൽ ഇവർ പേടിക്കില്ലേ?”'
        6-8: 'കീ, കീ! വണ്ടിയിലൊരു കിളിക്കൂട്! {{.Companion}} പറഞ്ഞു: “വേഗം ഓടിയാൽ ഇവർ പേടിക്കില്ലേ?” {{.Child}} തലതാഴ്ത്തി. നെഞ്ചിലൊരു കനം.'
        word: 'കുഞ്ഞിക്കിളി ചിലച്ചു: “{{.Item}}!”'

      - altText: '{{.Child}} ഒരു പൂവു നീട്ടുന്നു. {{.Companion}} വീണ്ടും ചിരിക്കുന്നു.'
        2-3: '“ക്ഷമിക്കണേ, പൊന്നുവണ്ടീ!” ശ്ശൂ! കനമെല്ലാം പറന്നുപോയി.'
        4-5: '{{.Child}} പറഞ്ഞു: “ഞാൻ പറഞ്ഞതു മോശമായി. ക്ഷമിക്കണേ. നീ പൊന്നുവണ്ടിയാ!” ശ്ശൂ! കനം ആവിയായിപ്പോയി.'
        6-8: '{{.Child}} പറഞ്ഞു: “അതു തമാശയായിരുന്നില്ല. ക്ഷമിക്കണേ. പൊന്നുവണ്ടീ എന്നു വിളിച്ചോട്ടേ?” ശ്ശൂ! കനം ആവിയായിപ്പോയി.'
        person: '“ദാ, പോയി!” {{.Item}} ചിരിച്ചു.'
        word: 'വണ്ടി നീട്ടിക്കൂവി: “{{.Item}}!”'
        place: '“കയറിക്കോ! {{.Item}} കാണാം!”'

      - altText: 'സന്ധ്യക്ക് തീവണ്ടിയിലിരുന്ന് {{.Child}} കൈവീശുന്നു.'
        2-3: 'ഛുക്… ഛുക്… കീ! {{.Child}} പറഞ്ഞു: “മെല്ലെ മതി!”'
        4-5: 'ഛുക്… ഛുക്… കീ! {{.Child}} ഓരോ പശുവിനെയും ഓരോ മേഘത്തെയും കണ്ടു. “ഇത്തിരികൂടി മെല്ലെ പോകാമോ?”'
        6-8: 'ഛുക്… ഛുക്… കീ! വഴിയിലെ ഓരോ പശുവിനും {{.Child}} റ്റാറ്റാ കൊടുത്തു. ഒച്ച് ജയിച്ചു. “പൊന്നുവണ്ടീ, ഇത്തിരികൂടി മെല്ലെ പോകാമോ?”'

  fr:
    title: '{{.Child}} et le mot trop lourd'
    closingQuestion: 'Un mot t’a-t-il déjà paru très lourd ? Quels mots te rendent le cœur léger ?'
    settingPhrases:
      station: 'À la gare'
    pages:
      - altText: '{{.Setting}}, {{.Child}} tient son billet. Un petit {{.Companion}} arrive lentement.'
        2-3: 'Tchou… tchou… tchou. Le petit {{.Companion}} {{elideWord "de" .Child}} est en retard.'
        4-5: '{{.Child}} a son billet et ne tient plus en place. Tchou… tchou… tchou. Le petit {{.Companion}} est très en retard.'
        6-8: '{{.Setting}}, {{.Child}} ne tient plus en place. Tchou… tchou… tchou. Le petit {{.Companion}} arrive enfin, juste derrière un escargot.'
        person: 'Même {{.Item}} bâille.'
        word: 'Tout bas, il siffle « {{.Item}} ».'
        place: 'Et c’est loin, {{.Item}} !'

      - altText: 'En colère, {{.Child}} montre du doigt le petit {{.Companion}}, qui sursaute.'
        2-3: '« Traînard ! » crie {{.Child}}. BLONG. Quel mot lourd !'
        4-5: '« Vieux TRAÎNARD ! » crie {{.Child}}. BLONG ! Le mot tombe sur le petit {{.Companion}}. Il pèse très lourd.'
        6-8: '« Vieux TRAÎNARD ! » crie {{.Child}}. BLONG ! Le mot tombe sur le petit {{.Companion}}, plus lourd que dix wagons. Tout s’arrête.'
        place: 'Plus de départ pour {{.Item}} !'

      - altText: '{{.Child}} agite un drapeau devant le petit {{.Companion}} triste. À côté, {{.Helper}} observe.'
        2-3: '« Allez, avance ! » Rien. « Ton mot lui a fait mal », dit {{.Helper}}.'
        4-5: '« C’était pour rire ! » {{.Child}} agite le drapeau. Pas un tchou. « Il porte encore ton mot », dit {{.Helper}}.'
        6-8: '« C’était pour rire ! » {{.Child}} agite le drapeau. Pas un tchou. « Il porte encore ton mot, dit {{.Helper}}. Il n’y a que toi pour le décharger. »'

      - altText: '{{.Child}} est à genoux devant un nid d’oisillons, près du petit {{.Companion}}.'
        2-3: 'Piou, piou ! Des oisillons ! Il roulait doucement pour eux.'
        4-5: 'Piou ! {{.Child}} découvre un nid à bord. « Je ne voulais pas les secouer », murmure le petit {{.Companion}}.'
        6-8: 'Piou ! Il y a un nid à bord. « Je ne voulais pas les secouer », dit le petit {{.Companion}}. À son tour, {{.Child}} a le cœur lourd.'
        word: 'Le plus petit pépie « {{.Item}} ».'

      - altText: '{{.Child}} offre une fleur au petit {{.Companion}}, qui sourit de nouveau.'
        2-3: '« Pardon. Tu es gentil ! » PFUIT ! Le mot lourd s’envole.'
        4-5: '« C’était méchant. Pardon, dit {{.Child}}. Tu es un Train-Câlin. » PFUIT ! Le mot lourd part en fumée.'
        6-8: '« Ce n’était pas drôle, c’était méchant. Pardon, dit {{.Child}}. Je peux t’appeler Train-Câlin ? » PFUIT ! Le mot part en fumée.'
        person: '« Bon vent ! » dit {{.Item}}.'
        word: 'Léger, il siffle : « {{.Item}} ! »'
        place: 'En voiture pour {{.Item}} !'

      - altText: 'Au coucher du soleil, {{.Child}} fait signe depuis le train.'
        2-3: 'Tchou… tchou… piou ! « Tout doux », dit {{.Child}}.'
        4-5: 'Tchou… tchou… piou. {{.Child}} voit chaque vache et chaque nuage. « On peut aller un peu moins vite ? »'
        6-8: 'Tchou… tchou… piou. {{.Child}} a le temps de saluer chaque vache. L’escargot gagne. « Dis, Train-Câlin… On peut aller un peu moins vite ? »'
