id: snowed-in-train
moral: teamwork
themes: [trains]
topics: [snow]
companions: [engine]
helperCreatures: [bear, rabbit]
settings: [snowfield]
fixedWeather: true

scenes:
  - setting: station
    sky: overcast
    weather: snow
    shot: wide
    person: {pose: wave, expression: smile, mood: happy}
    figures:
      - {role: child, pose: wave, expression: happy}
      - {role: companion, mood: calm, facing: left}
  - sky: overcast
    weather: snow
    shot: wide
    figures:
      - {role: companion, mood: surprised}
      - {role: child, pose: point, expression: worried}
      - {prop: snow-pile}
  - sky: overcast
    weather: snow
    shot: medium
    figures:
      - {role: child, pose: hold, expression: cross, heldProp: spade}
      - {prop: snow-pile}
      - {role: companion, mood: sad, facing: left}
  - sky: afternoon
    shot: close
    helper: {pose: stand, expression: wonder, mood: surprised}
    figures:
      - {role: child, pose: kneel, expression: wonder}
      - {prop: snow-pile}
      - {role: companion, mood: calm, facing: left}
  - sky: afternoon
    shot: wide
    person: {pose: walk, expression: laugh, mood: walking}
    figures:
      - {role: companion, mood: happy}
      - {role: child, pose: point, expression: laugh, heldProp: spade}
      - {prop: snowman}
  - setting: station
    sky: dusk
    weather: snow
    shot: medium
    figures:
      - {prop: snowman}
      - {role: child, pose: offer, expression: content, heldProp: ticket, facing: left}
      - {role: companion, mood: happy, facing: left}

languages:
  en:
    title: '{{.Child}} and the Snow Train'
    closingQuestion: 'Which job at home goes better with two? Which half would you like?'
    settingPhrases:
      snowfield: 'Out in the snow'
    pages:
      - altText: 'At a snowy station, {{.Child}} calls for passengers beside a little engine.'
        2-3: '“All aboard!” called {{.Child}}. Nobody came. Too snowy!'
        4-5: '“All aboard!” called {{.Child}}. But it was too cold for passengers. The little engine set off empty.'
        6-8: '“All aboard!” called {{.Child}}. Nobody came; it was far too cold. “I wish we had just ONE passenger,” sighed the little engine.'
        person: '“Brrr, not today,” said {{.Item}}.'
        word: 'The whistle tooted, “{{.Item}}!”'
        place: '“Anyone for {{.Item}}?”'

      - altText: '{{.Setting}}, a huge heap of snow blocks the engine. {{.Child}} points at it.'
        2-3: 'Chuff, chuff… FLUMP! A big heap of snow.'
        4-5: 'Chuff, chuff, chuff… FLUMP! A great heap of snow was sitting right in the way.'
        6-8: 'Chuff, chuff… FLUMP! Where the line used to be sat a great heap of snow, frozen hard. It was not planning to move.'
        word: 'They shouted “{{.Item}}”. It stayed put.'
        place: 'How would they reach {{.Item}} now?'

      - altText: '{{.Child}} holds a spade on one side of the heap. The sad engine is on the other.'
        2-3: 'Engine puffed here. {{.Child}} scooped there. Still stuck!'
        4-5: 'The engine puffed here: just slush. {{.Child}} scooped there: CLINK, too hard. Still stuck.'
        6-8: 'The engine puffed at one end, but the slush froze again. {{.Child}} dug at the other. CLINK. Hard as a dinner plate.'

      - altText: '{{.Child}} kneels to feel the soft snow near the engine, while {{.Helper}} looks on.'
        2-3: 'Puff! “Look,” said {{.Helper}}. “Puffs make the snow go soft!”'
        4-5: 'The tired engine sighed. Puff! “Look,” said {{.Helper}}. “The snow went soft.” Soft enough to scoop?'
        6-8: 'Cold and cross, {{.Child}} flopped down. The engine sighed. Puff! “The snow softens for a moment,” said {{.Helper}}. Just long enough to scoop!'

      - altText: '{{.Child}} holds out the spade beside the happy engine. The scooped snow has become a snowman.'
        2-3: 'Puff, scoop! Puff, scoop! Through! And look… a snowman!'
        4-5: '“You puff, I scoop!” Puff, scoop! Puff, scoop! They were through! And the scoops had made… a snowman!'
        6-8: '“You puff, I scoop!” Puff, scoop! Puff, scoop! Soon the way was clear, and {{.Child}}’s pile had a tummy and a head. A snowman!'
        person: '“Nice nose!” said {{.Item}}.'
        word: 'They named it “{{.Item}}”.'

      - altText: 'Back at the station at dusk, {{.Child}} offers the snowman a ticket.'
        2-3: '“All aboard, snowman!” A passenger at last.'
        4-5: '“All aboard!” said {{.Child}}. A passenger at last! And this one never said it was too cold.'
        6-8: 'So they had one passenger after all. {{.Child}} found the snowman a ticket, and a seat well away from the heater.'
        place: '“One for {{.Item}}, please.”'

  hi:
    title: '{{.Child}} और बर्फ़ वाली रेल'
    closingQuestion: 'घर का कौन-सा काम दो लोग मिलकर जल्दी कर लेते हैं? उसमें तुम्हें कौन-सा हिस्सा चाहिए?'
    settingPhrases:
      snowfield: 'बर्फ़ के मैदान में'
    pages:
      - altText: 'बर्फ़ीले स्टेशन पर नन्हे इंजन के पास {{.Child}} ने सवारियों को पुकारा है।'
        2-3: '{{.Child}} ने पुकारा, “कोई सवारी?” कोई नहीं। बड़ी ठंड है!'
        4-5: '{{.Child}} ने पुकारा, “है कोई सवारी?” पर इतनी ठंड में कौन आता! नन्हा इंजन खाली ही चल पड़ा।'
        6-8: '{{.Child}} ने पुकारा, “है कोई सवारी?” इतनी ठंड में कौन आता! नन्हे इंजन ने आह भरी, “काश, एक ही मिल जाती।” और दोनों चल पड़े।'
        person: '{{.Item}} ने कहा, “आज नहीं, बाबा!”'
        word: 'सीटी बोली, “{{.Item}}!”'
        place: '“चलो, {{.Item}} देखने चलो!”'

      - altText: '{{.Setting}} इंजन के आगे बर्फ़ का ढेर है। {{.Child}} ने उसकी ओर इशारा किया है।'
        2-3: 'छुक-छुक… धप्प! बर्फ़ का बड़ा ढेर!'
        4-5: 'छुक-छुक, छुक-छुक… धप्प! बीच रास्ते में बर्फ़ का पहाड़ बैठा था।'
        6-8: 'छुक-छुक, छुक-छुक… धप्प! जहाँ रास्ता होता था, वहाँ बर्फ़ का ढेर पालथी लगाए बैठा था। उठने का उसका कोई इरादा न था।'
        word: '“{{.Item}}!” सुनकर भी न हटा।'
        place: 'अब {{.Item}} देखने कैसे जाएँ?'

      - altText: 'ढेर के एक ओर {{.Child}} के हाथ में बेलचा है। दूसरी ओर इंजन उदास है।'
        2-3: 'इंजन ने इधर फूँका। {{.Child}} ने उधर खोदा। ढेर वहीं!'
        4-5: 'इंजन ने इधर भाप छोड़ी, बर्फ़ फिर जम गई। {{.Child}} ने उधर बेलचा चलाया, टन्न! ढेर वहीं का वहीं।'
        6-8: 'इंजन ने एक सिरे पर भाप छोड़ी। बर्फ़ नरम हुई और फिर जम गई। {{.Child}} ने दूसरे सिरे पर बेलचा चलाया। टन्न! बर्फ़ थी या स्टील की थाली?'

      - altText: 'इंजन के पास {{.Child}} ने नरम बर्फ़ छूकर देखी है। {{.Helper}} की नज़र भी वहीं है।'
        2-3: 'भक! {{.Helper}} ने कहा, “देखो, भाप से बर्फ़ नरम हो गई!”'
        4-5: 'थके इंजन ने आह भरी। भक! {{.Helper}} ने कहा, “देखो, बर्फ़ नरम हो गई!” {{.Child}} को तरकीब सूझी।'
        6-8: '{{.Child}} ने खीझकर बेलचा रख दिया। इंजन ने आह भरी। भक! {{.Helper}} ने कहा, “देखो, बर्फ़ पल भर को नरम हुई!” और उसी पल बेलचा चले तो?'

      - altText: 'खुश इंजन के पास {{.Child}} के हाथ में बेलचा है। हटाई हुई बर्फ़ से पुतला बन गया है।'
        2-3: 'भक, खच! भक, खच! रास्ता खुला। और बना बर्फ़ का पुतला!'
        4-5: '“भाप तुम्हारी, बेलचा मेरा!” भक, खच! भक, खच! रास्ता खुल गया। और हटाई बर्फ़ से बना… पुतला!'
        6-8: '{{.Child}} ने कहा, “भाप तुम्हारी, बेलचा मेरा!” भक, खच! भक, खच! रास्ता खुल गया। हटाई हुई बर्फ़ से बना पेट, फिर सिर। अरे, पुतला!'
        person: '{{.Item}} ने कहा, “क्या नाक है!”'
        word: 'नाम रखा श्रीमान “{{.Item}}”।'

      - altText: 'साँझ को स्टेशन पर {{.Child}} ने बर्फ़ के पुतले को टिकट दिया है।'
        2-3: '“आओ, पुतले जी!” मिल गई सवारी!'
        4-5: '{{.Child}} ने पुतले को टिकट दिया। मिल गई सवारी! और उसने एक बार भी नहीं कहा कि ठंड है।'
        6-8: 'आख़िर एक सवारी मिल ही गई। {{.Child}} ने पुतले को टिकट दिया, और इंजन से सबसे दूर वाली सीट भी। वह पूरे रास्ते मुस्कुराता रहा।'
        place: 'टिकट पर लिखा था: {{.Item}}।'

  ml:
    title: '{{.Child}} ഓടിച്ച മഞ്ഞുവണ്ടി'
    closingQuestion: 'വീട്ടിലെ ഏതു പണിയാണ് രണ്ടാൾ ചേർന്നാൽ എളുപ്പം? അതിൽ ഏതു പകുതി നീ ചെയ്യും?'
    settingPhrases:
      snowfield: 'മഞ്ഞുമലയിൽ'
    pages:
      - altText: 'മഞ്ഞു പെയ്യുന്ന സ്റ്റേഷനിൽ കുഞ്ഞുതീവണ്ടിക്കരികിൽ {{.Child}} യാത്രക്കാരെ വിളിക്കുന്നു.'
        2-3: '{{.Child}} വിളിച്ചു: “ആളുണ്ടോ?” ആരുമില്ല. എന്തൊരു തണുപ്പ്!'
        4-5: '{{.Child}} വിളിച്ചു: “കയറാൻ ആളുണ്ടോ?” ഈ തണുപ്പത്ത് ആരു വരാൻ! കുഞ്ഞുതീവണ്ടി കാലിയായി പുറപ്പെട്ടു.'
        6-8: '{{.Child}} വിളിച്ചു: “കയറാൻ ആളുണ്ടോ?” ഈ തണുപ്പത്ത് ആരു വരാൻ! “ഒരാളെങ്കിലും ഉണ്ടായിരുന്നെങ്കിൽ!” കുഞ്ഞുതീവണ്ടി കാലിയായി പുറപ്പെട്ടു.'
        person: '“ഞാനില്ലേ!” {{.Item}} വിറച്ചു.'
        word: 'ചൂളം മുഴങ്ങി: “{{.Item}}!”'
        place: '“{{.Item}} വരെ ആളുണ്ടോ?”'

      - altText: '{{.Setting}} തീവണ്ടിക്കു മുന്നിലെ മഞ്ഞുകൂന {{.Child}} ചൂണ്ടിക്കാണിക്കുന്നു.'
        2-3: 'ഛുക് ഛുക്… പ്ധും! വലിയൊരു മഞ്ഞുകൂന!'
        4-5: 'ഛുക് ഛുക്, ഛുക് ഛുക്… പ്ധും! വഴിയുടെ നടുവിൽ വലിയൊരു മഞ്ഞുകൂന!'
        6-8: 'ഛുക് ഛുക്, ഛുക് ഛുക്… പ്ധും! വഴിയുടെ നടുവിൽ ഉറച്ച ഒരു മഞ്ഞുകൂന ചമ്രംപടിഞ്ഞിരിക്കുന്നു. എഴുന്നേൽക്കുന്ന മട്ടില്ല.'
        word: '“{{.Item}}!” എന്നു കൂവിയിട്ടും മാറിയില്ല.'
        place: 'അതിനപ്പുറത്താണ് {{.Item}}!'

      - altText: 'കൂനയുടെ ഒരു വശത്ത് മൺകോരിയുമായി {{.Child}} നിൽക്കുന്നു. മറുവശത്ത് തീവണ്ടി സങ്കടത്തിലാണ്.'
        2-3: 'വണ്ടി ഇവിടെ ഊതി. {{.Child}} അവിടെ കോരി. രക്ഷയില്ല!'
        4-5: 'വണ്ടി ഇവിടെ ആവി ഊതി. മഞ്ഞ് പിന്നെയും ഉറച്ചു. {{.Child}} അവിടെ കോരി. ടിങ്! എന്തൊരു കടുപ്പം!'
        6-8: 'വണ്ടി ഒരറ്റത്ത് ആവി ഊതി. മഞ്ഞ് അലിഞ്ഞു, പിന്നെയും ഉറച്ചു. {{.Child}} മറ്റേ അറ്റത്തു കോരി. ടിങ്! ഇതു മഞ്ഞോ അമ്മിക്കല്ലോ?'

      - altText: 'തീവണ്ടിക്കരികിൽ {{.Child}} മഞ്ഞിൽ തൊട്ടുനോക്കുന്നു. {{.Helper}} നോക്കിനിൽക്കുന്നു.'
        2-3: 'ഫൂ! {{.Helper}} പറഞ്ഞു: “ആവി തട്ടി മഞ്ഞ് അലിഞ്ഞല്ലോ!”'
        4-5: 'വണ്ടി തളർന്ന് ആവി വിട്ടു. ഫൂ! {{.Helper}} പറഞ്ഞു: “ദേ, മഞ്ഞ് അലിയുന്നു!” {{.Child}} ഓർത്തു: ഇപ്പോൾ കോരിയാലോ?'
        6-8: '{{.Child}} മടുത്ത് നിലത്തിരുന്നു. വണ്ടി ആവി വിട്ടു. ഫൂ! {{.Helper}} പറഞ്ഞു: “ദേ, ആവി തട്ടിയ മഞ്ഞ് പുട്ടുപോലെയായി.” എങ്കിൽ ഉടനെ കോരാമല്ലോ!'

      - altText: 'തീവണ്ടിക്കരികിൽ മൺകോരിയുമായി {{.Child}} ചിരിക്കുന്നു. കോരിയിട്ട മഞ്ഞ് മഞ്ഞുമനുഷ്യനായി.'
        2-3: 'ഊതി, കോരി! ഊതി, കോരി! വഴിയായി. ദേ, മഞ്ഞുമനുഷ്യൻ!'
        4-5: '“നീ ഊത്, ഞാൻ കോരാം!” ഊതി, കോരി! ഊതി, കോരി! വഴി തെളിഞ്ഞു. കോരിയിട്ട മഞ്ഞോ? ഒരു മഞ്ഞുമനുഷ്യൻ!'
        6-8: '{{.Child}} പറഞ്ഞു: “നീ ഊത്, ഉടനെ ഞാൻ കോരാം!” ഊതി, കോരി! ഊതി, കോരി! വഴി തെളിഞ്ഞു. കോരിയിട്ട മഞ്ഞിന് കുടവയറും തലയും! മഞ്ഞുമനുഷ്യൻ!'
        person: '“നല്ല മൂക്ക്!” {{.Item}} പറഞ്ഞു.'
        word: 'പേരുമിട്ടു: ശ്രീമാൻ “{{.Item}}”.'

      - altText: 'സന്ധ്യക്ക് സ്റ്റേഷനിൽ {{.Child}} മഞ്ഞുമനുഷ്യനു ടിക്കറ്റു കൊടുക്കുന്നു.'
        2-3: '“ആളുണ്ടോ?” ഉണ്ടല്ലോ! കയറിക്കോ, മഞ്ഞുമനുഷ്യാ!'
        4-5: '“കയറാൻ ആളുണ്ടോ?” ഉണ്ടല്ലോ! {{.Child}} ടിക്കറ്റു കൊടുത്തു. തണുക്കുന്നെന്ന് ഈ യാത്രക്കാരൻ പറഞ്ഞതേയില്ല.'
        6-8: 'അങ്ങനെ ഒരു യാത്രക്കാരനെ കിട്ടി! {{.Child}} ടിക്കറ്റു കൊടുത്തു. ചൂടു തട്ടാത്ത സീറ്റും കൊടുത്തു. വഴിനീളെ മൂപ്പർ ചിരിച്ചുകൊണ്ടിരുന്നു.'
        place: '{{.Item}} വരെയാണ് ടിക്കറ്റ്.'

  fr:
    title: '{{.Child}} et le train des neiges'
    closingQuestion: 'À la maison, qu’est-ce qui va mieux à deux ? Quelle moitié du travail choisis-tu ?'
    settingPhrases:
      snowfield: 'Dans la neige'
    pages:
      - altText: 'Dans une gare enneigée, {{.Child}} appelle les voyageurs, près d’un petit train.'
        2-3: '« En voiture ! » crie {{.Child}}. Personne. Il fait trop froid !'
        4-5: '« En voiture ! » crie {{.Child}}. Mais par ce froid, personne ne voyage. Le petit train part à vide.'
        6-8: '« En voiture ! » crie {{.Child}}. Personne : il fait trop froid. « Si seulement on avait UN voyageur », soupire le petit train.'
        person: '« Brrr, sans moi », dit {{.Item}}.'
        word: 'Le sifflet lance : « {{.Item}} ! »'
        place: '« Personne pour {{.Item}} ? »'

      - altText: '{{.Setting}}, un gros tas bloque le petit train. {{.Child}} le montre du doigt.'
        2-3: 'Tchou, tchou… POUF ! Un gros tas de neige.'
        4-5: 'Tchou, tchou, tchou… POUF ! Un énorme tas de neige est assis en plein milieu.'
        6-8: 'Tchou, tchou… POUF ! À la place de la voie, il y a un énorme tas de neige gelée. Et il n’a pas l’air pressé de partir.'
        word: 'On crie « {{.Item}} ». Il ne bouge pas.'
        place: 'Et c’est encore loin, {{.Item}} !'

      - altText: '{{.Child}} tient une pelle d’un côté du tas. De l’autre, le petit train est triste.'
        2-3: 'Le train souffle ici. {{.Child}} creuse là. Coincés !'
        4-5: 'Le train souffle ici : ça regèle. {{.Child}} creuse là : CLING, trop dur. Toujours coincés.'
        6-8: '« Je m’en charge ! » Le train souffle à un bout, mais tout regèle. « Non, moi ! » {{.Child}} creuse à l’autre. CLING ! Dur comme une assiette.'

      - altText: 'À genoux près du petit train, {{.Child}} touche la neige ramollie. À côté, {{.Helper}} observe.'
        2-3: 'Pfff ! « Quand il souffle, la neige fond ! » dit {{.Helper}}.'
        4-5: 'Le train soupire. Pfff ! « Regarde, dit {{.Helper}}, la neige ramollit. » Tiens, tiens… {{.Child}} a une idée.'
        6-8: 'Les doigts gelés, {{.Child}} boude. Le train soupire. Pfff ! « Tiens, dit {{.Helper}}, la neige ramollit un instant. » Juste le temps d’un coup de pelle !'

      - altText: '{{.Child}} tend sa pelle près du train ravi. La neige déblayée est devenue un bonhomme.'
        2-3: 'Souffle, creuse ! Souffle, creuse ! Ça passe ! Oh, un bonhomme !'
        4-5: '« Tu souffles, je creuse ! » Pfff, hop ! Pfff, hop ! Ça passe ! Et toute cette neige fait… un bonhomme !'
        6-8: '« Tu souffles, je creuse ! » Pfff, hop ! La voie est libre. Et le tas {{elideWord "de" .Child}} a un ventre, une tête… Un bonhomme !'
        person: '« Quel beau nez ! » dit {{.Item}}.'
        word: 'On l’appelle monsieur « {{.Item}} ».'

      - altText: 'Le soir, à la gare, {{.Child}} tend un billet au bonhomme de neige.'
        2-3: '« En voiture, bonhomme ! » Enfin un voyageur.'
        4-5: '« En voiture ! » dit {{.Child}}. Enfin un voyageur ! Et celui-là ne se plaint pas du froid.'
        6-8: 'Ils rentrent donc avec un voyageur. {{.Child}} lui offre un billet, et une place loin du chauffage. Il sourit tout le trajet.'
        place: 'Il veut voir {{.Item}} !'
