id: birthday-pebble
moral: gratitude
themes: [dragons]
topics: [birthday]
fixedWeather: true
companions: [dragon]
helperCreatures: [bear, rabbit]
settings: [cave, mountain]

scenes:
  - sky: morning
    shot: wide
    figures:
      - {prop: cake}
      - {role: child, pose: cheer, expression: laugh}
      - {prop: gift}
      - {role: companion, mood: happy, facing: left}
  - sky: afternoon
    shot: close
    figures:
      - {prop: gift-open}
      - {role: child, pose: hold, expression: thoughtful, heldProp: pebble}
      - {role: companion, mood: calm, facing: left}
  - sky: overcast
    shot: medium
    person: {pose: stand, expression: thoughtful, mood: calm}
    figures:
      - {role: child, pose: sit-slumped, expression: cross}
      - {prop: pebble}
      - {role: companion, mood: sad, facing: left}
  - setting: snowfield
    sky: dusk
    weather: snow
    shot: medium
    helper: {pose: stand, expression: smile, mood: calm}
    figures:
      - {role: child, pose: hug, expression: wonder, heldProp: pebble}
  - sky: dusk
    shot: wide
    person: {pose: walk, expression: happy, mood: walking}
    figures:
      - {role: child, pose: offer, expression: happy, heldProp: pebble}
      - {role: companion, mood: surprised, facing: left}
  - sky: night
    shot: medium
    figures:
      - {role: child, pose: hug, expression: smile, heldProp: pebble}
      - {role: companion, mood: asleep, facing: left}
      - {prop: boulder}

languages:
  en:
    title: '{{.Child}} and the Birthday Pebble'
    closingQuestion: 'Which small present do you love? What do you think the giver did to get it ready?'
    settingPhrases:
      cave: 'At the dragon’s cave'
      mountain: 'High on Dragon Mountain'
    pages:
      - altText: '{{.Setting}}, {{.Child}} cheers between a birthday cake and a big present from a little {{.Companion}}.'
        2-3: 'Happy birthday, {{.Child}}! A present from the little {{.Companion}}!'
        4-5: 'It was {{.Child}}’s birthday, and the little {{.Companion}} had brought a box. Rattle, rattle! Dragon treasure?'
        6-8: '{{.Setting}}, {{.Child}}’s birthday party began. The little {{.Companion}} had brought a box. Rattle, rattle! Rubies? Gold?'
        word: 'The label said “{{.Item}}”.'
        place: 'Could it be a magic ride to {{.Item}}?'

      - altText: '{{.Child}} holds a small pebble beside the open box. The little {{.Companion}} watches hopefully.'
        2-3: 'Rip, rip… a pebble. “What does it do?”'
        4-5: 'Rip, rustle… a pebble. “Oh,” said {{.Child}}. “What does it do?” “You’ll see,” said the little {{.Companion}}.'
        6-8: 'Rip, rustle… a pebble. {{.Child}} looked underneath for the real present. “What does it do?” “You’ll see,” said the little {{.Companion}}.'
        word: 'Saying “{{.Item}}” did nothing.'

      - altText: '{{.Child}} sits frowning at the pebble. The little {{.Companion}} is sad.'
        2-3: 'Did it bounce? Plonk. Sing? Plonk. “Just a pebble.”'
        4-5: 'Did it bounce? Plonk. Did it fly? Plonk. “It’s just a pebble,” said {{.Child}}. The little {{.Companion}} drooped.'
        6-8: 'Did it bounce? Plonk. Fly? Plonk. Grant wishes? Plonk. “It does NOTHING,” said {{.Child}}. The little {{.Companion}}’s wings sank.'
        person: '“It sits nicely,” offered {{.Item}}.'
        word: 'The pebble wouldn’t even say “{{.Item}}”.'
        place: 'No pebble ever flew anyone to {{.Item}}.'

      - altText: 'In the falling snow, {{.Child}} holds the pebble close, with {{.Helper}} nearby.'
        2-3: 'Brrr, snow! A WARM pebble? “From dragon cuddles,” said {{.Helper}}.'
        4-5: 'Brrr! Snow, all the way home. But the pebble was warm! “It’s been cuddled all year,” said {{.Helper}}.'
        6-8: 'Going home through the snow, {{.Child}} found one pocket was toasty. “Dragon-warm,” said {{.Helper}}. “That takes a whole year of cuddling. Every single night.”'

      - altText: '{{.Child}} has come back and holds out the pebble to the surprised little {{.Companion}}.'
        2-3: 'Back ran {{.Child}}. “It’s warm! Thank you, thank you!”'
        4-5: 'Crunch, crunch! Back ran {{.Child}}. “I know what it does! It hugs like YOU! Thank you!”'
        6-8: 'A whole year! Crunch, crunch, {{.Child}} ran back. “I know what it does! It feels like YOU. Thank you for every night.”'
        person: 'Up puffed {{.Item}}, to feel it too.'
        place: '“I’m taking it to {{.Item}} with me!”'

      - altText: 'At night, {{.Child}} cuddles the pebble. The little {{.Companion}} sleeps against a big rock.'
        2-3: 'The little {{.Companion}} cuddled a BIG rock. “For next year!”'
        4-5: 'The little {{.Companion}} curled up by a great big rock. “What does THAT do?” “Shhh. It’s next year’s.”'
        6-8: 'That night, the little {{.Companion}} curled up against an enormous rock. “What does THAT do?” asked {{.Child}}. “Don’t look! It’s next year’s.”'

  hi:
    title: '{{.Child}} और जन्मदिन का कंकड़'
    closingQuestion: 'कौन-सा छोटा-सा तोहफ़ा तुम्हें सबसे प्यारा है? देने वाले ने उसके लिए क्या-क्या किया होगा?'
    settingPhrases:
      cave: 'गुफा के बाहर'
      mountain: 'ऊँचे पहाड़ पर'
    pages:
      - altText: '{{.Setting}} केक और बड़े तोहफ़े के बीच {{.Child}} ने खुशी से हाथ उठाए हैं। नन्हा {{.Companion}} भी खुश है।'
        2-3: 'जन्मदिन मुबारक, {{.Child}}! नन्हा {{.Companion}} तोहफ़ा लाया!'
        4-5: 'आज {{.Child}} का जन्मदिन था। नन्हा {{.Companion}} एक डिब्बा लाया। खड़-खड़, खड़-खड़! ज़रूर खज़ाना होगा!'
        6-8: '{{.Setting}} {{.Child}} के जन्मदिन का केक सजा था। नन्हा {{.Companion}} एक डिब्बा लाया। खड़-खड़! हीरे होंगे? या सोने के सिक्के?'
        word: 'डिब्बे पर लिखा था: “{{.Item}}”।'
        place: 'कहीं {{.Item}} देखने का टिकट तो नहीं?'

      - altText: 'खुले डिब्बे के पास {{.Child}} के हाथ में एक कंकड़ है। नन्हा {{.Companion}} उम्मीद से देख रहा है।'
        2-3: 'डिब्बा खुला… एक कंकड़! “यह करता क्या है?”'
        4-5: 'डिब्बा खुला और निकला… एक कंकड़! {{.Child}} ने पूछा, “यह करता क्या है?” नन्हा {{.Companion}} बोला, “देखते जाओ!”'
        6-8: 'निकला… एक कंकड़! {{.Child}} ने डिब्बा उलटकर असली तोहफ़ा ढूँढा। “यह करता क्या है?” नन्हा {{.Companion}} शरमाया, “देखते जाओ!”'
        word: '“{{.Item}}” कहने पर भी कुछ न हुआ।'

      - altText: 'कंकड़ के सामने {{.Child}} ने मुँह फुला रखा है। नन्हा {{.Companion}} उदास है।'
        2-3: 'उछलेगा? टप्प। उड़ेगा? टप्प। “यह तो बस कंकड़ है।”'
        4-5: 'उछलता है? टप्प। उड़ता है? टप्प। {{.Child}} ने कहा, “यह तो बस कंकड़ है।” नन्हे {{.Companion.Oblique}} का मुँह उतर गया।'
        6-8: 'उछलता है? टप्प। उड़ता है? टप्प। लड्डू बनता है? टप्प। {{.Child}} ने कहा, “यह तो कुछ नहीं करता!” नन्हे {{.Companion.Oblique}} के पंख लटक गए।'
        person: '{{.Item}} ने कहा, “बैठता अच्छा है!”'
        word: 'कंकड़ ने “{{.Item}}” तक न कहा।'
        place: 'कंकड़ भला {{.Item}} क्या दिखाता!'

      - altText: 'गिरती बर्फ़ में {{.Child}} और {{.Helper}} साथ हैं। {{.Child}} ने कंकड़ सीने से लगा रखा है।'
        2-3: 'बर्फ़ ठंडी, पर कंकड़ गरम! {{.Helper}} ने कहा, “ड्रैगन ने इसे गले लगाया था!”'
        4-5: 'लौटते हुए बर्फ़ गिरी। पर कंकड़ तो गरम था! {{.Helper}} ने बताया, “इसे साल भर सीने से लगाकर रखा गया है।”'
        6-8: 'लौटते हुए बर्फ़ गिरी, पर {{.Child}} की एक जेब गरम थी! {{.Helper}} ने बताया, “कोई {{.Companion}} साल भर हर रात सीने से लगाए, तब कंकड़ ऐसा गरम होता है।”'

      - altText: '{{.Child}} ने लौटकर कंकड़ नन्हे {{.Companion.Oblique}} को दिखाया है। वह हैरान है।'
        2-3: '{{.Child}} {{selectForm .Child "दौड़कर लौटी" "दौड़कर लौटा" "ने लौटकर कहा"}}, “कितना गरम! शुक्रिया, शुक्रिया!”'
        4-5: '{{.Child}} {{selectForm .Child "उलटे पाँव दौड़ी" "उलटे पाँव दौड़ा" "ने वापस दौड़ लगाई"}}। “पता चल गया यह क्या करता है! यह तुम्हारी तरह गले लगाता है। शुक्रिया!”'
        6-8: 'पूरा एक साल! {{.Child}} {{selectForm .Child "उलटे पाँव दौड़ी" "उलटे पाँव दौड़ा" "ने वापस दौड़ लगाई"}}। “पता चल गया! यह तुम्हारी तरह गले लगाता है। हर रात के लिए शुक्रिया!”'
        person: '{{.Item}} ने भी आकर उसे छुआ।'
        place: '“इसे {{.Item}} भी दिखाएँगे!”'

      - altText: 'रात को {{.Child}} ने कंकड़ सीने से लगाया है। नन्हा {{.Companion}} बड़ी चट्टान से सटकर सो रहा है।'
        2-3: 'नन्हा {{.Companion}} चट्टान से लिपट गया। “अगले साल के लिए!”'
        4-5: 'नन्हा {{.Companion}} एक बड़ी चट्टान से लिपट गया। “अब यह क्या करती है?” “श्श्श! यह अगले साल का तोहफ़ा है।”'
        6-8: 'उस रात नन्हा {{.Companion}} एक भारी चट्टान से लिपटकर लेट गया। {{.Child}} ने पूछा, “अब यह क्या करती है?” वह बोला, “देखो मत! अगले साल का तोहफ़ा है।”'

  ml:
    title: '{{.Child}} തുറന്ന പിറന്നാൾപ്പൊതി'
    closingQuestion: 'കിട്ടിയ കൊച്ചുസമ്മാനങ്ങളിൽ ഏതാണ് ഏറ്റവും ഇഷ്ടം? അതു തരാൻ അവർ എന്തൊക്കെ ചെയ്തിട്ടുണ്ടാവും?'
    settingPhrases:
      cave: 'ഗുഹയുടെ മുറ്റത്ത്'
      mountain: 'മലമുകളിൽ'
    pages:
      - altText: '{{.Setting}} കേക്കിനും സമ്മാനപ്പൊതിക്കുമിടയിൽ {{.Child}} തുള്ളിച്ചാടുന്നു. {{.Companion}} ചിരിക്കുന്നു.'
        2-3: 'പിറന്നാളാശംസകൾ, {{.Child}}! {{.Companion}} സമ്മാനവുമായി വന്നു!'
        4-5: 'ഇന്നു പിറന്നാളാണ്! {{.Companion}} ഒരു പൊതി കൊണ്ടുവന്നു. {{.Child}} കുലുക്കിനോക്കി. കിലുകിലും! നിധിയാണോ?'
        6-8: '{{.Setting}} {{.Child}} പിറന്നാൾ ആഘോഷിക്കുകയാണ്. {{.Companion}} ഒരു പൊതി നീട്ടി. കിലുകിലും! മുത്താണോ? പവിഴമാണോ? പൊന്നാണോ?'
        word: 'പൊതിയിൽ “{{.Item}}” എന്നെഴുതിയിരുന്നു.'
        place: '{{.Item}} കാണാനുള്ള ടിക്കറ്റാകുമോ?'

      - altText: 'തുറന്ന പൊതിക്കരികിൽ {{.Child}} ഒരു കല്ലുമായി നിൽക്കുന്നു. {{.Companion}} ആകാംക്ഷയോടെ നോക്കുന്നു.'
        2-3: 'പൊതി തുറന്നു… ഒരു കല്ല്! “ഇതെന്തു ചെയ്യും?”'
        4-5: 'പൊതി തുറന്നപ്പോൾ… ഒരു കല്ല്! {{.Child}} ചോദിച്ചു: “ഇതെന്തു ചെയ്യും?” {{.Companion}} പറഞ്ഞു: “കണ്ടോളൂ!”'
        6-8: 'ഉള്ളിലൊരു… കല്ല്! ശരിക്കുള്ള സമ്മാനം അടിയിലുണ്ടോ? {{.Child}} തപ്പിനോക്കി. “ഇതെന്തു ചെയ്യും?” {{.Companion}} നാണിച്ചു: “കണ്ടോളൂ!”'
        word: '“{{.Item}}” പറഞ്ഞിട്ടും അനക്കമില്ല.'

      - altText: '{{.Child}} കല്ലു നോക്കി മുഖം വീർപ്പിച്ചിരിക്കുന്നു. {{.Companion}} സങ്കടപ്പെടുന്നു.'
        2-3: 'ചാടുമോ? ടപ്പ്. പറക്കുമോ? ടപ്പ്. “വെറും കല്ല്!”'
        4-5: 'ചാടുമോ? ടപ്പ്. പറക്കുമോ? ടപ്പ്. “ഇതു വെറും കല്ലാ,” {{.Child}} പറഞ്ഞു. {{.Companion}} തലതാഴ്ത്തി.'
        6-8: 'ചാടുമോ? ടപ്പ്. പറക്കുമോ? ടപ്പ്. ഉണ്ണിയപ്പമാകുമോ? ടപ്പ്. “ഇതൊന്നും ചെയ്യില്ല!” {{.Child}} പറഞ്ഞു. {{.Companion}} ചിറകു താഴ്ത്തി.'
        person: '“അനങ്ങാതിരിക്കും!” {{.Item}} പറഞ്ഞു.'
        word: 'കല്ല് “{{.Item}}” എന്നുപോലും പറഞ്ഞില്ല.'
        place: 'കല്ലുണ്ടോ {{.Item}} കാണിച്ചുതരുന്നു!'

      - altText: 'മഞ്ഞു പെയ്യുമ്പോൾ {{.Child}} കല്ല് നെഞ്ചോടു ചേർക്കുന്നു. {{.Helper}} അടുത്തുണ്ട്.'
        2-3: 'ഹൂ, മഞ്ഞ്! കല്ലിനു നല്ല ചൂട്! {{.Helper}} പറഞ്ഞു: “ഡ്രാഗൺ കെട്ടിപ്പിടിച്ച ചൂടാ!”'
        4-5: 'മടങ്ങുംവഴി മഞ്ഞു പെയ്തു. കല്ലിനു മാത്രം ഇളംചൂട്! {{.Helper}} പറഞ്ഞു: “ഒരു കൊല്ലം കെട്ടിപ്പിടിച്ചതിന്റെ ചൂടാ.”'
        6-8: '{{.Child}} മടങ്ങുംവഴി മഞ്ഞു പെയ്തു. കീശയിൽ മാത്രം ഇളംചൂട്! {{.Helper}} പറഞ്ഞു: “ഒരു കൊല്ലം എന്നും രാത്രി {{.Companion}} കെട്ടിപ്പിടിച്ചു കിടന്നതിന്റെ ചൂടാ.”'

      - altText: '{{.Child}} തിരിച്ചെത്തി കല്ലു നീട്ടിക്കാണിക്കുന്നു. {{.Companion}} അതിശയിക്കുന്നു.'
        2-3: '{{.Child}} തിരിച്ചോടി. “നല്ല ചൂട്! നന്ദി, നന്ദി!”'
        4-5: '{{.Child}} തിരിച്ചോടി. “ഇതെന്തു ചെയ്യുമെന്നു മനസ്സിലായി! നിന്നെപ്പോലെ കെട്ടിപ്പിടിക്കും. നന്ദി!”'
        6-8: 'ഒരു കൊല്ലം മുഴുവൻ! {{.Child}} തിരിച്ചോടി. “മനസ്സിലായി! ഇതു നിന്നെപ്പോലെ കെട്ടിപ്പിടിക്കും. ഓരോ രാത്രിക്കും നന്ദി!”'
        person: '{{.Item}} വന്നു തൊട്ടുനോക്കി.'
        place: '“{{.Item}} കാണാനും ഇതു കൊണ്ടുപോകും!”'

      - altText: 'രാത്രി {{.Child}} കല്ലു ചേർത്തുപിടിക്കുന്നു. {{.Companion}} വലിയ പാറയോടു ചേർന്നുറങ്ങുന്നു.'
        2-3: '{{.Companion}} ഒരു പാറയെ കെട്ടിപ്പിടിച്ചു. “അടുത്ത പിറന്നാളിനാ!”'
        4-5: '{{.Companion}} വലിയൊരു പാറയോടു ചേർന്നുകിടന്നു. “ഇനി ഇതെന്തു ചെയ്യും?” “ശ്ശ്! അടുത്ത പിറന്നാളിനുള്ളതാ.”'
        6-8: 'അന്നു രാത്രി {{.Companion}} കൂറ്റനൊരു പാറയോടു ചേർന്നുകിടന്നു. {{.Child}} ചോദിച്ചു: “ഇനി ഇതെന്തു ചെയ്യും?” “നോക്കല്ലേ! അടുത്ത പിറന്നാളിനുള്ളതാ.”'

  fr:
    title: 'Le caillou d’anniversaire {{elideWord "de" .Child}}'
    closingQuestion: 'Quel tout petit cadeau aimes-tu beaucoup ? À ton avis, comment a-t-il été préparé ?'
    settingPhrases:
      cave: 'Devant la grotte'
      mountain: 'Sur la montagne'
    pages:
      - altText: '{{.Setting}}, {{.Child}} saute de joie entre un gâteau et le gros cadeau d’un petit {{.Companion}}.'
        2-3: 'Joyeux anniversaire, {{.Child}} ! Le petit {{.Companion}} a un cadeau !'
        4-5: 'C’est l’anniversaire {{elideWord "de" .Child}}. Le petit {{.Companion}} apporte une boîte. Cling, clong ! Un trésor ?'
        6-8: '{{.Setting}}, on fête l’anniversaire {{elideWord "de" .Child}}. Le petit {{.Companion}} apporte une boîte. Cling, clong ! Des rubis ? De l’or ?'
        word: 'Sur l’étiquette : « {{.Item}} ».'
        place: 'Un billet magique pour {{.Item}} ?'

      - altText: '{{.Child}} tient un caillou près de la boîte ouverte. Le petit {{.Companion}} attend, plein d’espoir.'
        2-3: 'Scritch, scratch… un caillou. « Et ça fait quoi ? »'
        4-5: 'Scritch, scratch… un caillou. « Ah, dit {{.Child}}. Et ça fait quoi ? » « Tu verras », répond le petit {{.Companion}}.'
        6-8: 'Scritch… un caillou. {{.Child}} cherche le vrai cadeau dessous. « Et ça fait quoi ? » « Tu verras », dit le petit {{.Companion}}, timide.'
        word: 'On lui dit « {{.Item}} ». Rien.'

      - altText: '{{.Child}} boude devant le caillou. Le petit {{.Companion}} est triste.'
        2-3: 'Ça saute ? Ploc. Ça vole ? Ploc. « C’est juste un caillou. »'
        4-5: 'Ça rebondit ? Ploc. Ça vole ? Ploc. « C’est juste un caillou », dit {{.Child}}. Le petit {{.Companion}} baisse le nez.'
        6-8: 'Ça rebondit ? Ploc. Ça vole ? Ploc. Ça chante ? Ploc. « Ça ne fait RIEN ! » dit {{.Child}}. Le petit {{.Companion}} baisse les ailes.'
        person: '« Ça reste sage », note {{.Item}}.'
        word: 'Le caillou ne dit pas « {{.Item}} ».'
        place: 'Adieu, le voyage vers {{.Item}} !'

      - altText: 'Sous la neige, {{.Child}} serre le caillou sur son cœur. À côté, {{.Helper}} sourit.'
        2-3: 'Brrr, il neige ! Mais le caillou est chaud. « Le dragon l’a câliné », dit {{.Helper}}.'
        4-5: 'Brrr ! Au retour, il neige. Mais le caillou est tout chaud ! « Il a été couvé un an », dit {{.Helper}}.'
        6-8: 'Au retour, il neige, mais {{.Child}} a une poche toute chaude. « Chaleur de dragon, dit {{.Helper}}. Pour ça, il faut le couver un an. Toutes les nuits. »'

      - altText: 'De retour, {{.Child}} montre le caillou au petit {{.Companion}} étonné.'
        2-3: '{{.Child}} revient en courant. « Il est chaud ! Merci, merci ! »'
        4-5: 'Cric, croc, {{.Child}} remonte en courant. « Je sais ce que ça fait ! Des câlins, comme TOI ! Merci ! »'
        6-8: 'Un an ! Cric, croc, {{.Child}} remonte en courant. « Je sais ce que ça fait ! Des câlins, comme TOI. Merci pour chaque nuit. »'
        person: 'Même {{.Item}} vient s’y réchauffer.'
        place: '« Je lui montrerai {{.Item}} ! »'

      - altText: 'La nuit, {{.Child}} câline son caillou. Le petit {{.Companion}} dort contre un gros rocher.'
        2-3: 'Le petit {{.Companion}} câline un GROS rocher. « Pour l’an prochain ! »'
        4-5: 'Le petit {{.Companion}} se blottit contre un gros rocher. « Et ça, ça fait quoi ? » « Chut ! C’est pour l’an prochain. »'
        6-8: 'Le soir, le petit {{.Companion}} se blottit contre un énorme rocher. « Et ça, ça fait quoi ? » demande {{.Child}}. « Ne regarde pas ! C’est pour l’an prochain. »'
