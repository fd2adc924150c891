id: drip-drop-tap
moral: nature
themes: [school, trains, familiar_words]
fixedWeather: true
companions: [engine, elephant, puppy, rabbit]
helperCreatures: [bear, monkey]
settings: [schoolyard, station]

scenes:
  - sky: morning
    shot: wide
    person: {pose: walk, expression: smile, mood: walking}
    figures:
      - {prop: tap-dripping}
      - {role: child, pose: walk, expression: happy}
      - {role: companion, mood: walking}
  - sky: morning
    shot: close
    figures:
      - {role: child, pose: kneel, expression: worried}
      - {prop: flowerpot-wilted}
      - {prop: butterfly}
  - sky: afternoon
    shot: medium
    helper: {pose: stand, expression: thoughtful, mood: calm}
    figures:
      - {role: child, pose: cheer, expression: determined}
      - {prop: flowerpot-wilted}
      - {role: companion, mood: surprised, facing: left}
  - sky: afternoon
    shot: close
    figures:
      - {role: child, pose: kneel, expression: wonder}
      - {prop: tap-bucket}
  - sky: afternoon
    shot: medium
    person: {pose: wave, expression: happy, mood: happy}
    figures:
      - {role: child, pose: offer, expression: laugh, heldProp: bucket}
      - {prop: flowerpot-bloom}
      - {prop: butterfly}
      - {role: companion, mood: happy, facing: left}
  - sky: sunset
    shot: medium
    figures:
      - {role: companion, mood: calm}
      - {role: child, pose: point, expression: happy, heldProp: butterfly}
      - {prop: flowerpot-bloom}

languages:
  en:
    title: '{{.Child}} and the Dripping Tap'
    wordTitle: 'Plip, Plop, “{{.Item}}”'
    closingQuestion: 'Where does water drip or run away in our home? Who might be glad of those drops?'
    settingPhrases:
      schoolyard: 'In the schoolyard'
      station: 'On the station platform'
    pages:
      - altText: '{{.Setting}}, {{.Child}} and a little {{.Companion}} walk past a dripping tap.'
        2-3: 'Plip, plop, went the tap. “Only a drop,” said {{.Child}}.'
        4-5: '{{.Setting}}, a tap dripped. Plip, plop. “It’s only a drop,” {{.Child}} told the little {{.Companion}}.'
        6-8: '{{.Setting}}, a tap dripped all summer. Plip, plop. “It’s only a drop,” {{.Child}} told the little {{.Companion}}.'
        person: 'Even {{.Item}} walked right past.'
        place: 'The drips trickled off towards {{.Item}}.'
        wordThread: 'Each drip said “{{.Item}}”.'

      - altText: '{{.Child}} kneels by a drooping flower and a butterfly.'
        2-3: 'Hot, hot sun. A droopy flower. A thirsty butterfly.'
        4-5: 'The sun blazed. The only flower flopped. “That’s my café,” sighed a butterfly. “And it’s closed.”'
        6-8: 'The sun blazed, and the only flower flopped over. “That’s my café,” sighed a butterfly. “And it’s closed!”'
        word: 'The café was called “{{.Item}}”.'
        place: 'It had flown all the way from {{.Item}}.'
        wordThread: 'The flower’s name was “{{.Item}}”.'

      - altText: '{{.Child}} dances for rain beside the flower, watched by the little {{.Companion}} and {{.Helper}}.'
        2-3: '“Rain, please!” No rain. “Listen,” said {{.Helper}}. Plip, plop.'
        4-5: '{{.Child}} did a rain dance. Stamp, wiggle! Not one cloud. “Shh, what’s that?” said {{.Helper}}. Plip, plop.'
        6-8: '{{.Child}} did a rain dance. The little {{.Companion}} did the thunder. Not one cloud. “Shh,” said {{.Helper}}. “Listen.” Plip, plop.'
        wordThread: 'The rain spell was “{{.Item}}”.'

      - altText: '{{.Child}} kneels by a bucket under the dripping tap.'
        2-3: 'The tap! {{.Child}} fetched a bucket. Plink, plink, plunk!'
        4-5: 'The tap! {{.Child}} slid a bucket under. Plink. Only a drop. Plink. And a drop. And a DROP…'
        6-8: 'All summer, running away for nothing! {{.Child}} slid a bucket under. Plink. Only a drop. Plunk. By three o’clock it was FULL.'
        word: 'Every drop sang “{{.Item}}”.'
        wordThread: 'A whole bucket of “{{.Item}}”!'

      - altText: '{{.Child}} brings the bucket to the flower, which blooms. The butterfly and the little {{.Companion}} are happy.'
        2-3: 'Glug, glug! Up, flower! Then {{.Child}} shut the tap. Squeak!'
        4-5: 'A whole bucketful! Glug, glug, up stood the flower. Then {{.Child}} turned the tap tight. Squeeeak!'
        6-8: '{{.Child}} turned the tap tight. Squeeeak! Then heaved the bucket over. Glug, glug! Up stood the flower. The café was open!'
        person: '“All that from drips?” gasped {{.Item}}.'
        word: 'The butterfly cheered, “{{.Item}}!”'
        place: 'Did the taps drip at {{.Item}}, too?'
        wordThread: 'Welcome back, “{{.Item}}”!'

      - altText: 'At sunset, the butterfly flies to {{.Child}}’s fingertip beside the flower and the little {{.Companion}}.'
        2-3: 'One last drop, for the butterfly. “What a BIG drink!”'
        4-5: 'One last drop sat on {{.Child}}’s finger. “It’s only a drop.” “ONLY?” said the butterfly. “It’s a bath!”'
        6-8: 'One last drop shone on {{.Child}}’s finger. “For you. It’s only a drop.” “ONLY?” said the butterfly, and had a drink AND a bath.'
        wordThread: 'So “{{.Item}}” had made rain after all!'

  hi:
    title: '{{.Child}} और बस एक बूँद'
    wordTitle: 'टिप, टप, “{{.Item}}”'
    closingQuestion: 'हमारे घर में पानी कहाँ टपकता या बह जाता है? वे बूँदें किसके काम आ सकती हैं?'
    settingPhrases:
      schoolyard: 'स्कूल के आँगन में'
      station: 'स्टेशन पर'
    pages:
      - altText: '{{.Setting}} नल टपक रहा है। {{.Child}} और नन्हा {{.Companion}} आगे बढ़ गए हैं।'
        2-3: 'टिप, टप! नल टपका। {{.Child}} ने कहा, “बस एक बूँद!”'
        4-5: '{{.Setting}} नल टपक रहा था। टिप, टप! {{.Child}} ने नन्हे {{.Companion.Oblique}} से कहा, “बस एक बूँद ही तो है।”'
        6-8: '{{.Setting}} एक नल सारी गर्मी टपकता रहा। टिप, टप! {{.Child}} ने नन्हे {{.Companion.Oblique}} से कहा, “छोड़ो, बस एक बूँद ही तो है।”'
        person: '{{.Item}} ने भी ध्यान न दिया।'
        place: 'बूँदें {{.Item}} देखने बह चलीं।'
        wordThread: 'हर बूँद कहती, “{{.Item}}!”'

      - altText: 'मुरझाए फूल और तितली के पास {{.Child}} घुटनों के बल {{selectForm .Child "बैठी है" "बैठा है" "है"}}।'
        2-3: 'तेज़ धूप। मुरझाया फूल। प्यासी तितली।'
        4-5: 'धूप चढ़ी और अकेला फूल मुरझा गया। तितली ने आह भरी, “मेरी शरबत की दुकान बंद हो गई!”'
        6-8: 'धूप चढ़ी और वहाँ का अकेला फूल मुरझा गया। तितली ने आह भरी, “इतनी दूर से आई, और शरबत की दुकान बंद!”'
        word: 'दुकान का नाम था “{{.Item}}”।'
        place: 'बेचारी {{.Item}} देखकर लौटी थी।'
        wordThread: 'उस फूल का नाम था “{{.Item}}”।'

      - altText: 'फूल के पास {{.Child}} ने बारिश का नाच किया है। नन्हे {{.Companion.Oblique}} और {{.Helper}} ने देखा है।'
        2-3: '“बारिश, आओ!” नहीं आई। {{.Helper}} ने कहा, “सुनो!” टिप, टप!'
        4-5: '{{.Child}} ने नाचकर बारिश बुलाई। ता-थैया! एक भी बादल न आया। {{.Helper}} ने कहा, “श्श्श, सुनो!” टिप, टप!'
        6-8: '{{.Child}} ने नाचकर बारिश बुलाई। नन्हा {{.Companion}} बादल बनकर गरजा। कुछ न हुआ। {{.Helper}} ने कहा, “श्श्श, सुनो!” टिप, टप!'
        wordThread: 'बारिश का मंतर था “{{.Item}}”।'

      - altText: '{{.Child}} ने टपकते नल के नीचे बाल्टी लगाई है।'
        2-3: 'नल! {{.Child}} ने बाल्टी लगाई। टिप, टिप, टप!'
        4-5: 'अरे, नल! {{.Child}} ने नीचे बाल्टी लगाई। टिप। बस एक बूँद। टप। एक और। फिर एक और…'
        6-8: 'इतने दिन यह पानी यूँ ही बहा! {{.Child}} ने बाल्टी लगाई। टिप। बस एक बूँद। टप। एक और। तीन बजे तक बाल्टी लबालब!'
        word: 'हर बूँद गाती, “{{.Item}}!”'
        wordThread: 'बाल्टी भर “{{.Item}}”!'

      - altText: '{{.Child}} ने फूल को बाल्टी से पानी दिया है। फूल खिला है। तितली और नन्हा {{.Companion}} खुश हैं।'
        2-3: 'गट-गट! फूल खिला। {{.Child}} ने नल कस दिया। चूँ!'
        4-5: 'पूरी बाल्टी भर गई! गट-गट पीकर फूल तन गया। फिर {{.Child}} ने नल कसकर बंद किया। चूँऽऽ!'
        6-8: '{{.Child}} ने नल कसकर बंद किया। चूँऽऽ! फिर बाल्टी फूल तक पहुँचाई। गट-गट! फूल तन गया। शरबत की दुकान खुल गई!'
        person: '{{.Item}} ने कहा, “बूँदों से इतना!”'
        word: 'तितली चहकी, “{{.Item}}!”'
        place: 'अब {{.Item}} भी जाँचेंगे!'
        wordThread: '“{{.Item}}” नाम का फूल हँस पड़ा!'

      - altText: 'शाम को तितली {{.Child}} की उँगली की ओर आई है। पास में फूल और नन्हा {{.Companion}} है।'
        2-3: 'आखिरी बूँद तितली की। सुड़! “वाह, इतना सारा!”'
        4-5: '{{.Child}} की उँगली पर एक बूँद बची। “लो, बस एक बूँद है।” तितली बोली, “बस? इसमें तो मैं नहा लूँ!”'
        6-8: '{{.Child}} की उँगली पर एक बूँद चमकी। “लो, बस एक बूँद है।” “बस?” तितली ने जी भरकर पिया, और नहा भी ली!'
        wordThread: '“{{.Item}}” का मंतर चल ही गया!'

  ml:
    title: '{{.Child}} കാത്തുവെച്ച തുള്ളികൾ'
    wordTitle: 'ടിപ്, ടപ്, “{{.Item}}”'
    closingQuestion: 'നമ്മുടെ വീട്ടിൽ എവിടെയൊക്കെ വെള്ളം പാഴാകുന്നുണ്ട്? ആ തുള്ളികൾ ആർക്കു കൊടുക്കാം?'
    settingPhrases:
      schoolyard: 'സ്കൂൾമുറ്റത്ത്'
      station: 'സ്റ്റേഷനിൽ'
    pages:
      - altText: '{{.Setting}} വെള്ളം ഇറ്റുവീഴുന്ന പൈപ്പിനരികിലൂടെ {{.Child}} നടക്കുന്നു. {{.Companion}} കൂടെയുണ്ട്.'
        2-3: 'ടിപ്, ടപ്! പൈപ്പ് ചോരുന്നു. {{.Child}} പറഞ്ഞു: “ഒരു തുള്ളിയല്ലേ!”'
        4-5: '{{.Setting}} പൈപ്പ് ചോരുന്നു. ടിപ്, ടപ്! {{.Companion}} നോക്കി. {{.Child}} പറഞ്ഞു: “ഒരു തുള്ളിയല്ലേയുള്ളൂ!”'
        6-8: '{{.Setting}} വേനൽ മുഴുവൻ ഒരു പൈപ്പ് ചോർന്നു. ടിപ്, ടപ്! {{.Companion}} നോക്കി. {{.Child}} പറഞ്ഞു: “വാ, ഒരു തുള്ളിയല്ലേയുള്ളൂ!”'
        person: '{{.Item}} അതു ശ്രദ്ധിച്ചതേയില്ല.'
        place: 'വെള്ളം {{.Item}} വരെ ഒഴുകി.'
        wordThread: 'ഓരോ തുള്ളിയും പറഞ്ഞു: “{{.Item}}!”'

      - altText: 'വാടിയ പൂവിനും പൂമ്പാറ്റയ്ക്കുമരികിൽ {{.Child}} മുട്ടുകുത്തിയിരിക്കുന്നു.'
        2-3: 'പൊരിവെയിൽ! പൂവു വാടി. പൂമ്പാറ്റയ്ക്കു ദാഹിച്ചു.'
        4-5: 'പൊരിവെയിലിൽ ആകെയുള്ള പൂവു വാടി. പൂമ്പാറ്റ സങ്കടപ്പെട്ടു: “എന്റെ ചായക്കട അടച്ചുപോയല്ലോ!”'
        6-8: 'പൊരിവെയിലിൽ ആകെയുള്ള പൂവും വാടി. പൂമ്പാറ്റ നെടുവീർപ്പിട്ടു: “ഇത്ര ദൂരം പറന്നുവന്നപ്പോൾ എന്റെ ചായക്കട അടച്ചോ!”'
        word: '“{{.Item}}” എന്നാണ് ആ പൂവിന്റെ പേര്.'
        place: 'പാവം, {{.Item}} കണ്ടു വരുന്ന വഴിയാണ്.'
        wordThread: '“{{.Item}}” എന്നാണ് ആ പൂവിന്റെ പേര്.'

      - altText: 'പൂവിനരികിൽ {{.Child}} മഴനൃത്തം ചെയ്യുന്നു. {{.Companion}} നോക്കുന്നു. {{.Helper}} അടുത്തുണ്ട്.'
        2-3: '“മഴേ, വാ!” വന്നില്ല. {{.Helper}} പറഞ്ഞു: “കേട്ടോ?” ടിപ്, ടപ്!'
        4-5: '{{.Child}} മഴനൃത്തം ചവിട്ടി. തിത്തിത്തൈ! മേഘം വന്നില്ല. {{.Helper}} പറഞ്ഞു: “ശ്ശ്, കേട്ടോ?” ടിപ്, ടപ്!'
        6-8: '{{.Child}} മഴനൃത്തം ചവിട്ടി. {{.Companion}} ഇടിയൊച്ചയുണ്ടാക്കി. മേഘം വന്നില്ല. {{.Helper}} പറഞ്ഞു: “ശ്ശ്, കേട്ടോ?” ടിപ്, ടപ്!'
        wordThread: '“{{.Item}}” എന്നായിരുന്നു മഴമന്ത്രം.'

      - altText: 'ചോരുന്ന പൈപ്പിനടിയിൽ {{.Child}} ബക്കറ്റ് വെക്കുന്നു.'
        2-3: 'പൈപ്പ്! {{.Child}} ബക്കറ്റ് വെച്ചു. ടിപ്, ടിപ്, ടപ്!'
        4-5: 'ആ പൈപ്പ്! {{.Child}} അടിയിൽ ബക്കറ്റ് വെച്ചു. ടിപ്. ഒരു തുള്ളി. ടപ്. ഒന്നുകൂടി. പിന്നെയും ഒന്ന്…'
        6-8: 'ഇത്രനാളും വെറുതെ പോയല്ലോ! {{.Child}} ബക്കറ്റ് വെച്ചു. ടിപ്. ഒരു തുള്ളി. ടപ്. ഒന്നുകൂടി. മൂന്നുമണിക്ക് അതു നിറഞ്ഞു!'
        word: 'ഓരോ തുള്ളിയും പാടി: “{{.Item}}!”'
        wordThread: 'ബക്കറ്റ് നിറയെ “{{.Item}}”!'

      - altText: '{{.Child}} ബക്കറ്റിലെ വെള്ളം ഒഴിച്ചപ്പോൾ പൂവു വിരിഞ്ഞു. പൂമ്പാറ്റ പാറുന്നു. {{.Companion}} ചിരിക്കുന്നു.'
        2-3: 'പൂവു മടമടാ കുടിച്ചു! {{.Child}} പൈപ്പ് മുറുക്കിയടച്ചു.'
        4-5: 'ബക്കറ്റ് നിറഞ്ഞു! മടമടാ കുടിച്ച് പൂവു നിവർന്നു. പിന്നെ {{.Child}} പൈപ്പ് മുറുക്കിയടച്ചു. കിർർ!'
        6-8: '{{.Child}} പൈപ്പ് മുറുക്കിയടച്ചു. കിർർ! പിന്നെ ബക്കറ്റ് താങ്ങിയെത്തിച്ചു. മടമടാ! പൂവു നിവർന്നു. ചായക്കട തുറന്നേ!'
        person: '“ഇത്രയും വെള്ളമോ!” {{.Item}} ഞെട്ടി.'
        word: 'പൂമ്പാറ്റ പാടി: “{{.Item}}!”'
        place: 'ഇനി {{.Item}} കൂടി പരിശോധിക്കണം!'
        wordThread: '“{{.Item}}” വീണ്ടും ചിരിച്ചു!'

      - altText: 'സന്ധ്യക്ക് {{.Child}} നീട്ടിയ വിരലിലേക്ക് പൂമ്പാറ്റ വരുന്നു. പൂവിനരികിൽ {{.Companion}} നിൽക്കുന്നു.'
        2-3: 'അവസാനത്തെ തുള്ളി പൂമ്പാറ്റയ്ക്ക്. “ഹായ്, എത്ര വെള്ളം!”'
        4-5: 'വിരൽത്തുമ്പിലെ തുള്ളി {{.Child}} നീട്ടി: “ഒരു തുള്ളിയേയുള്ളൂ.” പൂമ്പാറ്റ ചിരിച്ചു: “എനിക്കിതൊരു കുളമാ!”'
        6-8: 'വിരൽത്തുമ്പിലെ തുള്ളി {{.Child}} നീട്ടി: “ഒരു തുള്ളിയേയുള്ളൂ.” “ധാരാളം!” പൂമ്പാറ്റ വയറുനിറയെ കുടിച്ചു, കുളിക്കുകയും ചെയ്തു!'
        wordThread: '“{{.Item}}” മന്ത്രം ഫലിച്ചല്ലോ!'

  fr:
    title: '{{.Child}} et la toute petite goutte'
    wordTitle: 'Plic, ploc, « {{.Item}} »'
    closingQuestion: 'Où l’eau coule-t-elle pour rien, chez nous ? À qui ces gouttes feraient-elles plaisir ?'
    settingPhrases:
      schoolyard: 'Dans la cour'
      station: 'Sur le quai'
    pages:
      - altText: '{{.Setting}}, {{.Child}} et un petit {{.Companion}} passent devant un robinet qui goutte.'
        2-3: 'Plic, ploc, fait le robinet. « Juste une goutte », dit {{.Child}}.'
        4-5: '{{.Setting}}, un robinet fuit. Plic, ploc. « C’est juste une goutte », dit {{.Child}} au petit {{.Companion}}.'
        6-8: '{{.Setting}}, un robinet goutte tout l’été. Plic, ploc. « Bah, c’est juste une goutte », dit {{.Child}} au petit {{.Companion}}.'
        person: 'Même {{.Item}} passe sans voir.'
        place: 'L’eau s’en va vers {{.Item}}.'
        wordThread: 'Chaque goutte dit « {{.Item}} ».'

      - altText: '{{.Child}} est à genoux près d’une fleur fanée et d’un papillon.'
        2-3: 'Il fait chaud. La fleur penche. Le papillon a soif.'
        4-5: 'Le soleil tape. L’unique fleur pique du nez. « C’est mon restaurant, soupire un papillon. Et il est fermé ! »'
        6-8: 'Le soleil tape, l’unique fleur pique du nez. « Mon restaurant est fermé ! soupire un papillon. Et je viens de si loin… »'
        word: 'La fleur s’appelle « {{.Item}} ».'
        place: 'Le pauvre est passé par {{.Item}}.'
        wordThread: 'La fleur s’appelle « {{.Item}} ».'

      - altText: '{{.Child}} danse pour appeler la pluie. Le petit {{.Companion}} et {{.Helper}} regardent.'
        2-3: '« Viens, la pluie ! » Rien. « Écoute », dit {{.Helper}}. Plic, ploc.'
        4-5: '{{.Child}} fait la danse de la pluie. Tape, tortille ! Pas un nuage. « Chut, écoute », dit {{.Helper}}. Plic, ploc.'
        6-8: '{{.Child}} danse pour la pluie. Le petit {{.Companion}} fait le tonnerre. Pas un nuage. « Chut, écoute », dit {{.Helper}}. Plic, ploc.'
        wordThread: 'La formule magique : « {{.Item}} » !'

      - altText: '{{.Child}} a posé un seau sous le robinet qui goutte.'
        2-3: 'Le robinet ! {{.Child}} met un seau. Plic, plic, ploc !'
        4-5: 'Le robinet ! {{.Child}} glisse un seau dessous. Plic. Juste une goutte. Ploc. Et une autre. Et une AUTRE…'
        6-8: 'Tout un été perdu ! {{.Child}} glisse un seau dessous. Plic. Juste une goutte. Ploc. À l’heure du goûter, il est PLEIN.'
        word: 'Chaque goutte chante « {{.Item}} ».'
        wordThread: 'Tout un seau qui dit « {{.Item}} » !'

      - altText: '{{.Child}} apporte le seau à la fleur, qui s’ouvre. Le papillon et le petit {{.Companion}} sont ravis.'
        2-3: 'Glouglou ! Debout, la fleur ! {{.Child}} ferme le robinet. Couic !'
        4-5: 'Un plein seau ! Glouglou, la fleur se redresse. Puis {{.Child}} serre bien le robinet. Couiiic !'
        6-8: '{{.Child}} serre bien le robinet. Couiiic ! Puis porte le seau. Glouglou ! La fleur se redresse. Le restaurant est ouvert !'
        person: '« Tout ça ? » s’étonne {{.Item}}.'
        word: 'Le papillon crie « {{.Item}} » !'
        place: 'On vérifiera aussi {{.Item}} !'
        wordThread: 'Te revoilà, « {{.Item}} » !'

      - altText: 'Le soir, le papillon vole vers le doigt {{elideWord "de" .Child}}, près de la fleur et du petit {{.Companion}}.'
        2-3: 'La dernière goutte est pour le papillon. « Tout ça ? » Slurp !'
        4-5: 'Un peu d’eau brille sur le doigt {{elideWord "de" .Child}}. « C’est juste une goutte. » « JUSTE ? dit le papillon. C’est une piscine ! »'
        6-8: 'Un peu d’eau brille au doigt {{elideWord "de" .Child}}. « Tiens. C’est juste une goutte. » « JUSTE ? » Le papillon y boit, puis y prend son bain.'
        wordThread: 'La formule « {{.Item}} » a marché !'
