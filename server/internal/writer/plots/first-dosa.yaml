id: first-dosa
moral: patience
themes: [family]
topics: [cooking]
companions: [kitten, puppy]
helperCreatures: [bear, elephant]
adultHelper: true
settings: [kitchen]
fixedWeather: true

scenes:
  - sky: afternoon
    shot: medium
    person: {pose: stand, expression: happy, mood: happy}
    figures:
      - {role: child, pose: kneel, expression: laugh}
      - {prop: batter-bowl}
      - {role: companion, mood: happy, facing: left}
  - sky: afternoon
    shot: close
    helper: {pose: stand, expression: smile, mood: calm}
    figures:
      - {prop: batter-bowl}
      - {role: child, pose: stand, expression: worried, facing: left}
  - sky: night
    shot: wide
    person: {pose: stand, expression: wonder, mood: surprised}
    figures:
      - {role: child, pose: cheer, expression: determined}
      - {prop: batter-bowl}
      - {role: companion, mood: surprised, facing: left}
  - sky: night
    shot: close
    helper: {pose: sit, expression: smile, mood: calm}
    figures:
      - {role: child, pose: kneel, expression: wonder}
      - {prop: batter-bowl}
  - sky: morning
    shot: medium
    figures:
      - {role: child, pose: run, expression: laugh}
      - {prop: batter-risen}
      - {role: companion, mood: surprised, facing: left}
  - sky: morning
    shot: close
    helper: {pose: sit, expression: happy, mood: happy}
    figures:
      - {role: child, pose: hold, expression: laugh, heldProp: dosa}

languages:
  en:
    title: '{{.Child}} and the Hundred-Hole Dosa'
    closingQuestion: 'What shall we cook together one day? Which part do you think takes longest?'
    settingPhrases:
      kitchen: 'In the kitchen'
    pages:
      - altText: '{{.Setting}}, {{.Child}} kneels by a bowl of batter. A little {{.Companion}} watches.'
        2-3: 'Stir, stir! {{.Child}} made batter. “Dosa, dosa, now, now, now!”'
        4-5: 'Stir, stir, slop! {{.Child}} was making a dosa, thin and crispy. “Dosa, dosa, now, now, now!”'
        6-8: '{{.Child}} was making a dosa: the crispy kind, with a hundred tiny holes. Stir, stir, slop! “Dosa, dosa, now, now, now!”'
        person: '“One for me!” said {{.Item}}.'
        word: 'In went a pinch of “{{.Item}}”.'
        place: '“We’ll take it to {{.Item}}!”'

      - altText: '{{.Child}} looks dismayed at the flat batter, while {{.Helper}} explains.'
        2-3: '“Tomorrow,” said {{.Helper}}. “First the batter must grow bubbles.”'
        4-5: '“Lovely,” said {{.Helper}}. “Now it has to grow bubbles. We’ll eat it tomorrow.” TOMORROW?'
        6-8: '“Perfect,” said {{.Helper}}. “Now it has to grow its bubbles. It’ll be ready in the morning.” The MORNING? {{.Child}} had already fetched a plate.'

      - altText: 'At night, {{.Child}} crows like a rooster at the bowl. The little {{.Companion}} is startled.'
        2-3: '“Cock-a-doodle-doo! It’s morning, batter!” The batter stayed flat.'
        4-5: '{{.Child}} had a plan. “Cock-a-doodle-doo! Good morning, batter!” The batter was not fooled.'
        6-8: 'So {{.Child}} made it morning. “Cock-a-doodle-doo!” The {{.Companion}} came running for breakfast. The batter was not fooled.'
        person: '“Already?” yawned {{.Item}}.'
        word: 'Even “{{.Item}}” didn’t wake it.'
        place: '“Up! We’re off to {{.Item}}!” Nothing.'

      - altText: '{{.Child}} kneels and peers into the bowl, beside {{.Helper}}.'
        2-3: 'Blup. One bubble! “Lots more to come,” said {{.Helper}}.'
        4-5: 'Blup. One bubble! “That makes one hole,” said {{.Helper}}. {{.Child}} wanted a hundred.'
        6-8: '{{.Child}} glared at the bowl. Blup. “One bubble, one hole,” said {{.Helper}}. “We could cook it now.” A one-hole dosa? Or a hundred, tomorrow?'

      - altText: 'In the morning, {{.Child}} runs to a bowl brimming with risen batter.'
        2-3: 'Lid on. Night-night. Morning! Blup, blup, BLUP! So many bubbles!'
        4-5: '“Dosa, dosa, slow, slow, slow.” {{.Child}} put the lid on and didn’t peek. By morning… blup, blup, BLUP!'
        6-8: '“Dosa, dosa, slow, slow, slow.” {{.Child}} put the lid on and never peeked. By morning, blup, BLUP, the batter was climbing out!'
        word: 'The biggest bubble said “{{.Item}}”.'
        place: 'Was it off to {{.Item}}?'

      - altText: '{{.Child}} laughs and holds a golden dosa, beside {{.Helper}}.'
        2-3: 'Crunch! A dosa! “Best bit?” asked {{.Helper}}. “The holes!”'
        4-5: 'Sizzle, flip, crunch. “Which bit is best?” asked {{.Helper}}. “The holes,” said {{.Child}}. “They took all night.”'
        6-8: 'Sizzle, flip, crunch. {{.Child}} ate it slow, slow, slow. “Which bit is best?” asked {{.Helper}}. “The holes. They took me all night.”'

  hi:
    title: '{{.Child}} का सौ छेद वाला दोसा'
    closingQuestion: 'किसी दिन मिलकर क्या पकाएँ? उसमें सबसे ज़्यादा देर किस काम में लगेगी?'
    settingPhrases:
      kitchen: 'रसोई में'
    pages:
      - altText: '{{.Setting}} {{.Child}} ने कटोरे में घोल बनाया है। नन्हा {{.Companion}} देख रहा है।'
        2-3: '{{.Child}} ने घोल बनाया। “दोसा, दोसा, झटपट आ!”'
        4-5: 'गोल-गोल, घोल-घोल! {{.Child}} {{selectForm .Child "पहली बार दोसा बना रही थी" "पहली बार दोसा बना रहा था" "को पहली बार दोसा बनाना था"}}। “दोसा, दोसा, झटपट आ!”'
        6-8: '{{.Child}} को अपना पहला दोसा बनाना था। करारा, जालीदार, पूरे सौ छेद वाला! गोल-गोल घूमा घोल। “दोसा, दोसा, झटपट आ!”'
        person: '{{.Item}} ने कहा, “एक मेरा भी!”'
        word: 'घोल में एक मंतर भी: “{{.Item}}!”'
        place: 'दोसा लेकर {{.Item}} देखने जाना था।'

      - altText: 'घोल देखकर {{.Child}} का चेहरा उतर गया है। {{.Helper}} ने कुछ समझाया है।'
        2-3: '{{.Helper}} ने कहा, “दोसा कल! पहले घोल फूलेगा।”'
        4-5: '{{.Helper}} ने कहा, “बढ़िया! अब इसमें बुलबुले उठेंगे। दोसा कल बनेगा।” क्या? कल?'
        6-8: '{{.Helper}} ने कहा, “बढ़िया! अब इसमें बुलबुले उठने दो। सुबह तक तैयार होगा।” सुबह तक? {{.Child}} ने तो थाली भी निकाल ली थी!'

      - altText: 'रात में {{.Child}} ने कटोरे के सामने बाँग दी है। नन्हा {{.Companion}} चौंक गया है।'
        2-3: '“कुकड़ूँ-कूँ! सुबह हो गई!” घोल नहीं फूला।'
        4-5: '{{.Child}} को तरकीब सूझी। “कुकड़ूँ-कूँ! उठो घोल, सुबह हो गई!” घोल झाँसे में नहीं आया।'
        6-8: 'तो {{.Child}} ने सुबह ही कर दी। “कुकड़ूँ-कूँ! वाह, क्या धूप है!” {{.Companion}} नाश्ते के लिए दौड़ा आया। पर घोल झाँसे में नहीं आया।'
        person: '{{.Item}} ने पूछा, “इतनी जल्दी?”'
        word: '“{{.Item}}” सुनकर भी नहीं जागा।'
        place: '“उठो न, {{.Item}} देखने चलना है!”'

      - altText: '{{.Child}} ने कटोरे में झाँका है। {{.Helper}} की नज़र भी वहीं है।'
        2-3: 'बुप! एक बुलबुला! {{.Helper}} ने कहा, “और आएँगे।”'
        4-5: 'बुप! एक बुलबुला! {{.Helper}} ने कहा, “इससे बनेगा एक छेद।” पर {{.Child}} को तो सौ चाहिए थे।'
        6-8: '{{.Child}} ने कटोरे को घूरा। बुप! {{.Helper}} ने कहा, “एक बुलबुला, यानी एक छेद। अभी बना दें?” आज एक छेद वाला, या कल सौ वाला?'

      - altText: 'सुबह घोल फूलकर कटोरे से झाँक रहा है। {{.Child}} ने उसकी ओर दौड़ लगाई है।'
        2-3: 'ढक्कन लगाया। रात बीती। बुप, बुप! घोल फूल गया!'
        4-5: '“दोसा, दोसा, आराम से आ।” {{.Child}} ने ढक्कन लगाया और झाँका तक नहीं। सुबह… बुप, बुप, बुप!'
        6-8: '“दोसा, दोसा, आराम से आ।” {{.Child}} ने ढक्कन लगाया और रात भर नहीं झाँका। सुबह, बुप, बुप, बुप! घोल खुद बाहर झाँक रहा था!'
        word: 'सबसे बड़ा बुलबुला बोला, “{{.Item}}!”'
        place: 'वह तो {{.Item}} देखने निकल पड़ा था!'

      - altText: '{{.Child}} के हाथ में सुनहरा दोसा है। {{.Helper}} का चेहरा भी खिला है।'
        2-3: 'कुरकुरा दोसा! {{.Helper}} ने पूछा, “क्या अच्छा लगा?” “छेद!”'
        4-5: 'छन्न! कुरकुर! {{.Helper}} ने पूछा, “सबसे अच्छा क्या लगा?” {{.Child}} ने कहा, “छेद! पूरी रात में बने हैं।”'
        6-8: 'छन्न! कुरकुर! {{.Child}} ने बड़े आराम से खाया। {{.Helper}} ने पूछा, “सबसे मज़ेदार क्या लगा?” “छेद! इन्हीं में तो मेरी पूरी रात लगी है।”'

  ml:
    title: '{{.Child}} ചുട്ട നൂറു തുളയുള്ള ദോശ'
    closingQuestion: 'ഒരു ദിവസം നമുക്ക് ഒന്നിച്ച് എന്തുണ്ടാക്കാം? അതിൽ ഏതു പണിക്കാവും ഏറ്റവും നേരം വേണ്ടത്?'
    settingPhrases:
      kitchen: 'അടുക്കളയിൽ'
    pages:
      - altText: '{{.Setting}} {{.Child}} മാവിളക്കുന്നു. {{.Companion}} നോക്കുന്നു.'
        2-3: '{{.Child}} മാവിളക്കി. “ദോശേ, ദോശേ, ഓടി വാ!”'
        4-5: '{{.Child}} ആദ്യമായി ദോശയുണ്ടാക്കുകയാണ്. വട്ടത്തിൽ മാവിളക്കി! “ദോശേ, ദോശേ, ഓടി വാ!”'
        6-8: '{{.Child}} ആദ്യമായി ദോശയുണ്ടാക്കുകയാണ്. മൊരിഞ്ഞ, നൂറു തുളയുള്ള ദോശ! വട്ടത്തിൽ മാവിളക്കി. “ദോശേ, ദോശേ, ഓടി വാ!”'
        person: '“ഒന്ന് എനിക്കും!” {{.Item}} പറഞ്ഞു.'
        word: 'ഒരു നുള്ള് “{{.Item}}” കൂടി ചേർത്തു.'
        place: '{{.Item}} വരെ നീളുന്ന ദോശ വേണം!'

      - altText: 'മാവു നോക്കി {{.Child}} വിഷമിക്കുന്നു. {{.Helper}} കാര്യം പറഞ്ഞുകൊടുക്കുന്നു.'
        2-3: '{{.Helper}} പറഞ്ഞു: “നാളെ! ആദ്യം മാവു പൊങ്ങട്ടെ.”'
        4-5: '{{.Helper}} പറഞ്ഞു: “അസ്സലായി! ഇനി കുമിള വന്നു പൊങ്ങണം. ദോശ നാളെ.” എന്ത്? നാളെയോ?'
        6-8: '{{.Helper}} പറഞ്ഞു: “അസ്സലായി! ഇനി കുമിള വന്നു പൊങ്ങണം. രാവിലെ ചുടാം.” രാവിലെയോ? {{.Child}} പാത്രംവരെ എടുത്തുകഴിഞ്ഞിരുന്നു!'

      - altText: 'രാത്രി മാവിനു മുന്നിൽ {{.Child}} കോഴിയെപ്പോലെ കൂവുന്നു. {{.Companion}} ഞെട്ടുന്നു.'
        2-3: '“കൊക്കരക്കോ! നേരം വെളുത്തു!” മാവു പൊങ്ങിയില്ല.'
        4-5: '{{.Child}} ഒരു സൂത്രം പ്രയോഗിച്ചു. “കൊക്കരക്കോ! മാവേ, നേരം വെളുത്തു!” മാവുണ്ടോ വിശ്വസിക്കുന്നു!'
        6-8: '{{.Child}} നേരം വെളുപ്പിക്കാൻ നോക്കി. “കൊക്കരക്കോ! എന്തൊരു വെയിൽ!” {{.Companion}} പ്രാതലിന് ഓടിയെത്തി. മാവുണ്ടോ വിശ്വസിക്കുന്നു!'
        person: '“ഇത്ര വേഗമോ?” {{.Item}} ചോദിച്ചു.'
        word: '“{{.Item}}” എന്നും കൂവിനോക്കി.'
        place: '“എണീക്ക്, {{.Item}} കാണാൻ പോകണം!”'

      - altText: '{{.Child}} മുട്ടുകുത്തി മാവിലേക്കു നോക്കുന്നു. {{.Helper}} അടുത്തിരിക്കുന്നു.'
        2-3: 'പ്ലുക്! ഒരു കുമിള! {{.Helper}} പറഞ്ഞു: “ഇനിയും വരും.”'
        4-5: 'പ്ലുക്! ഒരു കുമിള! {{.Helper}} പറഞ്ഞു: “ഒരു തുളയ്ക്കുള്ളതായി.” {{.Child}} ഓർത്തു: നൂറെണ്ണം വേണ്ടേ?'
        6-8: 'പ്ലുക്! {{.Helper}} പറഞ്ഞു: “ഒരു കുമിള, ഒരു തുള. ഇപ്പോൾ ചുടണോ?” {{.Child}} ആലോചിച്ചു. ഇന്ന് ഒറ്റത്തുളദോശയോ, നാളെ നൂറുതുളദോശയോ?'

      - altText: 'രാവിലെ പൊങ്ങിനിറഞ്ഞ മാവിനരികിലേക്ക് {{.Child}} ഓടിവരുന്നു.'
        2-3: 'അടച്ചുവെച്ചു. ഉറങ്ങി. രാവിലെയോ? പ്ലുക്! മാവു പൊങ്ങി!'
        4-5: '“ദോശേ, ദോശേ, മെല്ലെ വാ.” {{.Child}} പാത്രം അടച്ചു. തുറന്നുനോക്കിയതേയില്ല. രാവിലെ… പ്ലുക്, പ്ലുക്!'
        6-8: '“ദോശേ, ദോശേ, മെല്ലെ വാ.” {{.Child}} പാത്രം അടച്ചു. രാത്രി എത്തിനോക്കിയില്ല. രാവിലെ, പ്ലുക്! മാവതാ പുറത്തേക്ക് എത്തിനോക്കുന്നു!'
        word: 'വലിയ കുമിള പറഞ്ഞു: “{{.Item}}!”'
        place: 'അത് {{.Item}} കാണാൻ ഇറങ്ങിയതാണോ?'

      - altText: 'മൊരിഞ്ഞ ദോശയുമായി {{.Child}} ചിരിക്കുന്നു. {{.Helper}} കൂടെയുണ്ട്.'
        2-3: 'കറുമുറു ദോശ! {{.Helper}} ചോദിച്ചു: “ഏതിനാ രുചി?” “തുളയ്ക്ക്!”'
        4-5: 'ശ്ശീ! കറുമുറു! {{.Helper}} ചോദിച്ചു: “ഏതു ഭാഗത്തിനാ രുചി?” {{.Child}} പറഞ്ഞു: “തുളയ്ക്ക്! ഒരു രാത്രിയിലെ പണിയാ.”'
        6-8: 'ശ്ശീ! കറുമുറു! {{.Child}} മെല്ലെ മെല്ലെ കഴിച്ചു. {{.Helper}} ചോദിച്ചു: “ഏതു ഭാഗത്തിനാ രുചി?” “തുളയ്ക്ക്! ഒരു രാത്രി മുഴുവൻ എടുത്തതല്ലേ!”'

  fr:
    title: '{{.Child}} et le dosa aux cent trous'
    closingQuestion: 'Que pourrait-on cuisiner ensemble ? Qu’est-ce qui prendra le plus de temps, à ton avis ?'
    settingPhrases:
      kitchen: 'Dans la cuisine'
    pages:
      - altText: '{{.Setting}}, {{.Child}} prépare un bol de pâte. Un petit {{.Companion}} regarde.'
        2-3: '{{.Child}} touille la pâte à crêpe. « Dosa, dosa, dépêche-toi ! »'
        4-5: 'Touille, touille ! {{.Child}} prépare un dosa, une grande crêpe de riz. « Dosa, dosa, dépêche-toi ! »'
        6-8: '{{.Child}} prépare son premier dosa : une crêpe de riz croustillante, avec cent petits trous. « Dosa, dosa, dépêche-toi ! »'
        person: '« Garde-m’en un ! » dit {{.Item}}.'
        word: 'On ajoute une pincée de « {{.Item}} ».'
        place: 'Ensuite, cap sur {{.Item}} !'

      - altText: '{{.Child}} regarde la pâte toute plate. À côté, {{.Helper}} explique.'
        2-3: '« Demain, dit {{.Helper}}. Il faut d’abord des bulles. »'
        4-5: '« Bravo, dit {{.Helper}}. Maintenant, la pâte doit faire ses bulles. On mangera demain. » DEMAIN ?'
        6-8: '« Parfait, dit {{.Helper}}. Maintenant, la pâte doit faire ses bulles. Ce sera prêt demain matin. » DEMAIN ? {{.Child}} a déjà sorti son assiette.'

      - altText: 'La nuit, {{.Child}} fait le coq devant le bol. Le petit {{.Companion}} sursaute.'
        2-3: '« Cocorico ! C’est le matin ! » La pâte reste plate.'
        4-5: '{{.Child}} a un plan. « Cocorico ! Debout, la pâte, c’est le matin ! » La pâte n’y croit pas.'
        6-8: 'Alors {{.Child}} fabrique un matin. « Cocorico ! Quel soleil ! » Le petit {{.Companion}} accourt déjeuner. La pâte n’y croit pas.'
        person: '« Déjà ? » s’étonne {{.Item}}.'
        word: 'Même « {{.Item}} » ne la réveille pas.'
        place: '« Debout, on part pour {{.Item}} ! »'

      - altText: 'À genoux, {{.Child}} observe le bol. Tout près, {{.Helper}} sourit.'
        2-3: 'Blop. Une bulle ! « Ça commence », dit {{.Helper}}.'
        4-5: 'Blop. Une bulle ! « Ça fera un trou », dit {{.Helper}}. Un seul ? {{.Child}} en veut cent.'
        6-8: '{{.Child}} fait les gros yeux au bol. Blop. « Une bulle, un trou, dit {{.Helper}}. On le cuit maintenant ? » Un trou ce soir… ou cent demain ?'

      - altText: 'Le matin, {{.Child}} court vers le bol qui déborde de pâte levée.'
        2-3: 'Un couvercle, un dodo. Le matin, blop, blop : plein de bulles !'
        4-5: '« Dosa, dosa, ne te presse pas. » {{.Child}} pose le couvercle et n’y touche plus. Le matin… blop, blop, BLOP !'
        6-8: '« Dosa, dosa, ne te presse pas. » {{.Child}} couvre le bol et n’y touche plus. Le matin, blop : la pâte s’est levée la première !'
        word: 'Une bulle fait « {{.Item}} ».'
        place: 'Elle part pour {{.Item}} ?'

      - altText: '{{.Child}} tient un dosa doré en riant. À côté, {{.Helper}} sourit.'
        2-3: 'Cric, croc, le dosa ! « Le meilleur ? » demande {{.Helper}}. « Les trous ! »'
        4-5: 'Pschh, cric, croc. « C’est quoi, le meilleur ? » demande {{.Helper}}. « Les trous, dit {{.Child}}. Ils ont pris toute la nuit. »'
        6-8: 'Pschh, cric, croc. {{.Child}} déguste sans se presser. « C’est quoi, le meilleur ? » demande {{.Helper}}. « Les trous. Ils m’ont pris toute la nuit. »'
