id: balloon-breath
moral: teamwork
themes: [dragons]
companions: [dragon]
helperCreatures: [rabbit, bear]
settings: [meadow, farm, pond]

scenes:
  - setting: cave
    sky: morning
    shot: medium
    seat: hot-air-balloon
    person: {pose: wave, expression: happy, mood: happy}
    figures:
      - {role: child, pose: wave, expression: happy}
      - {role: companion, mood: calm}
  - sky: morning
    shot: wide
    seat: hot-air-balloon
    figures:
      - {role: child, pose: point, expression: worried}
      - {role: companion, mood: happy}
  - sky: afternoon
    shot: medium
    person: {pose: stand, expression: worried, mood: surprised}
    figures:
      - {role: child, pose: sit-slumped, expression: cross}
      - {prop: bush}
      - {role: companion, mood: sad, facing: left}
  - sky: afternoon
    shot: close
    helper: {pose: sit, expression: smile, mood: calm}
    figures:
      - {role: child, pose: think, expression: content}
      - {role: companion, mood: calm, facing: left}
  - setting: mountain
    sky: sunset
    shot: wide
    seat: hot-air-balloon
    figures:
      - {role: child, pose: cheer, expression: laugh}
      - {role: companion, mood: happy}
  - setting: mountain
    sky: dusk
    weather: fireflies
    shot: medium
    figures:
      - {role: child, pose: hold, expression: content, heldProp: milk}
      - {role: companion, mood: surprised, facing: left}

languages:
  en:
    title: '{{.Child}} and the Dragon Balloon'
    closingQuestion: 'Hold my hand and close your eyes. Can I steer you with only two words?'
    settingPhrases:
      meadow: 'Over the meadow'
      farm: 'Over the farm'
      pond: 'Over the pond'
    pages:
      - altText: 'Outside a cave, {{.Child}} and a little dragon are ready in a balloon basket.'
        2-3: 'A big balloon! “To the mountain!” said {{.Child}}. “Puff, Dragon!”'
        4-5: '{{.Child}} had a big balloon. The little dragon had warm puff. “To the top of the mountain!”'
        6-8: '{{.Child}} had a balloon but no puff. A little dragon had puff but tiny wings. Both longed to see the mountaintop.'
        person: '“Send a postcard!” said {{.Item}}.'
        word: 'They named the balloon “{{.Item}}”.'
        place: '“We’ll fly over {{.Item}}!”'

      - altText: '{{.Setting}}, {{.Child}} points from the balloon. The dragon’s eyes are shut.'
        2-3: 'Puff! Up! But Dragon puffs with both eyes shut.'
        4-5: 'PUFF! Up they went. But dragons shut their eyes to puff. “That way!” pointed {{.Child}}. “Which way?”'
        6-8: 'PUFF! Up they went. But dragons puff with their eyes shut. “That way!” pointed {{.Child}}. “Which way?” “Mind the thing!”'
        word: 'Even “{{.Item}}” didn’t help.'

      - altText: '{{.Child}} and the dragon sit grumpily on either side of a bush.'
        2-3: '“That way!” “Which way?” BUMP. In a bush.'
        4-5: '{{.Child}} pointed harder. “THAT way!” “WHICH way?” Down, down… BUMP. Into a bush.'
        6-8: '{{.Child}} pointed harder, with both arms. “What thing?” asked the dragon. BUMP. “That thing,” said a voice in a bush.'
        person: '“Back so soon?” asked {{.Item}}.'
        place: 'They hadn’t even reached {{.Item}}.'

      - altText: '{{.Child}} thinks with closed eyes, beside the dragon and {{.Helper}}.'
        2-3: '“Dragon can’t see,” said {{.Helper}}. “But Dragon can hear!”'
        4-5: '“Shut your eyes,” said {{.Helper}}. “Now go that way.” “Which way?” said {{.Child}}. “Ohhh.”'
        6-8: '“Dragon never looks!” “Shut your eyes,” said {{.Helper}}, “and go that way.” “Which way?” said {{.Child}}. Oh. You can’t hear a finger.'

      - altText: '{{.Child}} cheers in the balloon as the dragon puffs them over the mountains.'
        2-3: '“Puff!” Up. “Hush!” Down. {{.Child}} looks. Dragon listens.'
        4-5: '“Puff means up. Hush means down,” said {{.Child}}. “Puff!” Over the trees. “Puff! Puff!” Over the rocks. “Hushhh.”'
        6-8: '“I’ll be the eyes,” said {{.Child}}. “Puff means up, hush means down.” “Puff!” Over the pines. “Hush!” Under the geese. “Puff, puff, PUFF!”'

      - altText: 'On the mountain at dusk, the dragon stares in wonder. {{.Child}} holds a warm cup.'
        2-3: 'The top! “Open your eyes, Dragon.” Ooooh.'
        4-5: '“Now YOU look,” said {{.Child}}. “Ooooh,” said the dragon. And {{.Child}} did the puffing, to cool their milk.'
        6-8: 'At the top, two dragon eyes opened. “Ooooh! Which way do I look?” “Every way,” said {{.Child}}, puffing on their warm milk.'
        word: 'The echo called, “{{.Item}}!”'
        place: 'Far below lay {{.Item}}.'

  hi:
    title: '{{.Child}} और ड्रैगन का गुब्बारा'
    closingQuestion: 'मेरा हाथ पकड़कर आँखें बंद करो। सिर्फ़ दो शब्दों से तुम्हें कमरे के उस पार पहुँचाऊँ?'
    settingPhrases:
      meadow: 'मैदान के ऊपर'
      farm: 'खेत के ऊपर'
      pond: 'तालाब के ऊपर'
    pages:
      - altText: 'गुफा के बाहर {{.Child}} और नन्हा ड्रैगन गुब्बारे की टोकरी में तैयार हैं।'
        2-3: 'बड़ा गुब्बारा! {{.Child}} ने कहा, “चलो पहाड़! ड्रैगन, फूँको!”'
        4-5: '{{.Child}} के पास बड़ा गुब्बारा था, ड्रैगन के पास गरम फूँक। “चलो, पहाड़ की चोटी पर!”'
        6-8: '{{.Child}} के पास गुब्बारा था, पर गरम हवा नहीं। ड्रैगन के पास गरम फूँक थी, पर पंख छोटे। और पहाड़ की चोटी दोनों को देखनी थी।'
        person: '{{.Item}} ने कहा, “चिट्ठी लिखना!”'
        word: 'गुब्बारे का नाम रखा “{{.Item}}”।'
        place: '“ऊपर से {{.Item}} भी देखेंगे!”'

      - altText: '{{.Setting}} गुब्बारे से {{.Child}} ने इशारा किया है। ड्रैगन की आँखें बंद हैं।'
        2-3: 'फूँ! गुब्बारा उड़ा। पर ड्रैगन की आँखें बंद!'
        4-5: 'फूँ! गुब्बारा उड़ा। पर फूँकते ही ड्रैगन की आँखें बंद! {{.Child}} ने उँगली दिखाई, “उधर!” “किधर?”'
        6-8: 'फूँ! गुब्बारा उड़ चला। पर ड्रैगन आँखें मूँदकर ही फूँक पाते हैं। {{.Child}} ने उँगली दिखाई, “उधर!” “किधर?” “अरे, उधर! उससे बचो!”'
        word: '“{{.Item}}!” कहने से भी बात न बनी।'

      - altText: 'झाड़ी के इधर-उधर {{.Child}} और ड्रैगन मुँह फुलाए बैठे हैं।'
        2-3: '“उधर!” “किधर?” धम्म! झाड़ी के अंदर।'
        4-5: '{{.Child}} ने और ज़ोर से उँगली दिखाई, “उधर!” “किधर?” धम्म! सीधे झाड़ी के अंदर।'
        6-8: '{{.Child}} ने दोनों हाथों से इशारा किया। ड्रैगन ने पूछा, “किससे बचूँ?” धम्म! झाड़ी के अंदर से जवाब आया, “इससे।”'
        person: '{{.Item}} ने पूछा, “घूम आए?”'
        place: 'ऐसे तो {{.Item}} देखने से रहे!'

      - altText: 'ड्रैगन के पास {{.Child}} ने आँखें मूँद रखी हैं। {{.Helper}} ने कुछ कहा है।'
        2-3: '{{.Helper}} ने कहा, “ड्रैगन को दिखता नहीं। बोलकर बताओ!”'
        4-5: '{{.Helper}} ने कहा, “आँखें मूँदो। अब उधर जाओ।” {{.Child}} {{selectForm .Child "बोली" "बोला" "ने पूछा"}}, “किधर? ओहो!”'
        6-8: '“ड्रैगन देखता ही नहीं!” {{.Helper}} ने कहा, “आँखें मूँदो। अब उधर जाओ।” {{.Child}} {{selectForm .Child "बोली" "बोला" "ने पूछा"}}, “किधर?” ओहो! उँगली सुनाई थोड़े ही देती है!'

      - altText: 'पहाड़ों के ऊपर गुब्बारे में {{.Child}} और ड्रैगन खुश हैं।'
        2-3: '“फूँक!” ऊपर। “रुक!” नीचे। {{.Child}} देखे, ड्रैगन सुने।'
        4-5: '{{.Child}} ने कहा, “फूँक यानी ऊपर, रुक यानी नीचे।” “फूँक!” पेड़ पार। “फूँक, फूँक!” चट्टान पार। “रुक!”'
        6-8: '{{.Child}} ने कहा, “आँखें मेरी, साँस तुम्हारी। फूँक यानी ऊपर, रुक यानी नीचे।” “फूँक!” चीड़ के ऊपर से। “रुक!” हंसों के नीचे से। “फूँक, फूँक!”'

      - altText: 'साँझ को पहाड़ पर ड्रैगन हैरानी से देख रहा है। {{.Child}} के हाथ में गरम दूध है।'
        2-3: 'आ गई चोटी! “आँखें खोलो, ड्रैगन।” वाह!'
        4-5: '“अब तुम देखो!” ड्रैगन देखता ही रह गया। इस बार फूँकने की बारी {{.Child}} की थी, गरम दूध पर।'
        6-8: 'चोटी पर ड्रैगन ने आँखें खोलीं। “वाह! किधर देखूँ?” “जिधर चाहो!” अब फूँकने की बारी {{.Child}} की थी, दोनों के गरम दूध पर।'
        word: 'पहाड़ों में गूँजा, “{{.Item}}…”'
        place: '“वह देखो, {{.Item}}!”'

  ml:
    title: '{{.Child}} പറത്തിയ ഡ്രാഗൺബലൂൺ'
    closingQuestion: 'എന്റെ കൈ പിടിച്ച് കണ്ണടയ്ക്കൂ. രണ്ടേ രണ്ടു വാക്കുകൊണ്ട് ഞാൻ മുറിയുടെ അപ്പുറത്തെത്തിക്കട്ടേ?'
    settingPhrases:
      meadow: 'പുൽമേടിനു മീതെ'
      farm: 'കൃഷിയിടത്തിനു മീതെ'
      pond: 'കുളത്തിനു മീതെ'
    pages:
      - altText: 'ഗുഹയ്ക്കു മുന്നിൽ കുഞ്ഞുഡ്രാഗണിനൊപ്പം {{.Child}} ബലൂണിന്റെ കൊട്ടയിൽ നിൽക്കുന്നു.'
        2-3: 'വലിയ ബലൂൺ! {{.Child}} പറഞ്ഞു: “മലയിലേക്ക്! ഡ്രാഗൺ, ഊതിക്കോ!”'
        4-5: '{{.Child}} വലിയൊരു ബലൂൺ കൊണ്ടുവന്നു. ഡ്രാഗണിനു ചൂടുകാറ്റ് ഊതാനറിയാം. “വാ, മലമുകളിലേക്ക്!”'
        6-8: '{{.Child}} ബലൂൺ കൊണ്ടുവന്നു, പക്ഷേ ചൂടുകാറ്റില്ല. ഡ്രാഗണിനു ചൂടുകാറ്റുണ്ട്, പക്ഷേ ചിറകു ചെറുത്. രണ്ടാൾക്കും മലമുകളിലെത്തണം.'
        person: '“കത്തയയ്ക്കണേ!” {{.Item}} പറഞ്ഞു.'
        word: 'ബലൂണിനു പേരിട്ടു: “{{.Item}}”.'
        place: 'അവിടെ നിന്നാൽ {{.Item}} കാണാം!'

      - altText: '{{.Setting}} ബലൂണിൽ നിന്ന് {{.Child}} കൈ ചൂണ്ടുന്നു. ഡ്രാഗൺ കണ്ണടച്ചിരിക്കുന്നു.'
        2-3: 'ഫൂ! ബലൂൺ പൊങ്ങി. പക്ഷേ ഡ്രാഗൺ കണ്ണടച്ചു!'
        4-5: 'ഫൂ! ബലൂൺ പൊങ്ങി. പക്ഷേ ഊതുമ്പോൾ ഡ്രാഗൺ കണ്ണടയ്ക്കും. {{.Child}} ചൂണ്ടി: “അങ്ങോട്ട്!” “എങ്ങോട്ട്?”'
        6-8: 'ഫൂ! ബലൂൺ പൊങ്ങി. പക്ഷേ കണ്ണടച്ചേ ഡ്രാഗണിന് ഊതാനാകൂ. {{.Child}} ചൂണ്ടി: “അങ്ങോട്ട്!” “എങ്ങോട്ട്?” “ദേ, അതിൽ മുട്ടല്ലേ!”'
        word: '“{{.Item}}!” എന്നു പറഞ്ഞിട്ടും കാര്യമില്ല.'

      - altText: 'കുറ്റിച്ചെടിക്കരികിൽ {{.Child}} മുഖം വീർപ്പിച്ചിരിക്കുന്നു. അപ്പുറത്ത് ഡ്രാഗൺ.'
        2-3: '“അങ്ങോട്ട്!” “എങ്ങോട്ട്?” പ്ധും! ചെടിയിലോട്ട്!'
        4-5: '{{.Child}} ആഞ്ഞു ചൂണ്ടി: “അങ്ങോട്ട്!” “എങ്ങോട്ട്?” താഴോട്ട്, താഴോട്ട്… പ്ധും! ചെടിയിലോട്ട്!'
        6-8: '{{.Child}} രണ്ടു കൈകൊണ്ടും ചൂണ്ടി. ഡ്രാഗൺ ചോദിച്ചു: “ഏതിൽ മുട്ടല്ലേന്ന്?” പ്ധും! ചെടിക്കുള്ളിൽ നിന്നു മറുപടി വന്നു: “ഇതിൽ.”'
        person: '“ഇത്ര വേഗം വന്നോ?” {{.Item}} ചോദിച്ചു.'
        place: 'ഇങ്ങനെ {{.Item}} വരെ പോലും എത്തില്ല!'

      - altText: 'ഡ്രാഗണിനരികിൽ {{.Child}} കണ്ണടച്ച് ആലോചിക്കുന്നു. {{.Helper}} അടുത്തുണ്ട്.'
        2-3: '{{.Helper}} പറഞ്ഞു: “ഡ്രാഗൺ കാണുന്നില്ല. വഴി പറഞ്ഞുകൊടുക്ക്!”'
        4-5: '{{.Helper}} പറഞ്ഞു: “കണ്ണടയ്ക്ക്. ഇനി അങ്ങോട്ടു നടക്ക്.” {{.Child}} ചോദിച്ചു: “എങ്ങോട്ട്? ഓഹോ!”'
        6-8: '“ഡ്രാഗൺ നോക്കുന്നേയില്ല!” {{.Helper}} പറഞ്ഞു: “കണ്ണടച്ച് അങ്ങോട്ടു നടക്ക്.” {{.Child}} ചോദിച്ചു: “എങ്ങോട്ട്?” ഓ! ചൂണ്ടുന്നത് കേൾക്കാൻ പറ്റില്ലല്ലോ!'

      - altText: 'മലകൾക്കു മീതെ ബലൂണിൽ ഡ്രാഗണിനൊപ്പം {{.Child}} ആർത്തുവിളിക്കുന്നു.'
        2-3: '“ഊത്!” മേലോട്ട്. “മതി!” താഴോട്ട്. {{.Child}} വഴി പറഞ്ഞു.'
        4-5: '{{.Child}} പറഞ്ഞു: “ഞാൻ നോക്കാം, നീ കേട്ടാൽ മതി.” “ഊത്!” മേലോട്ട്. “നിർത്ത്!” താഴോട്ട്. “ഊത്!” മലയിലോട്ട്!'
        6-8: '{{.Child}} പറഞ്ഞു: “കണ്ണ് എന്റേത്, കാറ്റ് നിന്റേത്.” “ഊത്!” മരം കടന്ന് മേലോട്ട്. “നിർത്ത്!” മേഘം തൊടാതെ താഴോട്ട്. “ഊത്, ഊത്!” മലയിലോട്ട്!'

      - altText: 'സന്ധ്യക്ക് മലമുകളിൽ ഡ്രാഗൺ അതിശയിച്ചു നോക്കുന്നു. {{.Child}} ചൂടുപാൽ പിടിച്ചിരിക്കുന്നു.'
        2-3: 'മുകളിലെത്തി! “ഡ്രാഗൺ, കണ്ണു തുറക്ക്.” ഹായ്!'
        4-5: '“ഇനി നീ നോക്ക്!” ഡ്രാഗൺ നോക്കിനിന്നുപോയി. ഇത്തവണ {{.Child}} ഊതി, ചൂടുപാൽ ആറ്റാൻ!'
        6-8: 'മുകളിലെത്തി ഡ്രാഗൺ കണ്ണു തുറന്നു. “ഹായ്! എങ്ങോട്ടു നോക്കണം?” “എങ്ങോട്ടും!” ഇത്തവണ {{.Child}} ഊതി, രണ്ടാളുടെയും ചൂടുപാൽ ആറ്റാൻ.'
        word: 'മലകൾ ഏറ്റുപറഞ്ഞു: “{{.Item}}…”'
        place: 'അതാ ദൂരെ, പൊട്ടുപോലെ {{.Item}}!'

  fr:
    title: '{{.Child}} et la montgolfière à dragon'
    closingQuestion: 'Donne-moi la main et ferme les yeux. Je te guide à travers la pièce avec deux mots seulement ?'
    settingPhrases:
      meadow: 'Au-dessus du pré'
      farm: 'Au-dessus de la ferme'
      pond: 'Au-dessus de la mare'
    pages:
      - altText: 'Devant une grotte, {{.Child}} et un petit dragon sont dans la nacelle d’une montgolfière.'
        2-3: 'Un gros ballon ! « À la montagne ! dit {{.Child}}. Souffle, dragon ! »'
        4-5: '{{.Child}} a une montgolfière. Le petit dragon a le souffle chaud. « En route pour le sommet ! »'
        6-8: '{{.Child}} a une montgolfière sans air chaud. Le dragon a du souffle, mais de petites ailes. Tous deux rêvent du sommet.'
        person: '« Écrivez-moi ! » dit {{.Item}}.'
        word: 'Le mot du départ : « {{.Item}} ! »'
        place: 'On survolera {{.Item}} !'

      - altText: '{{.Setting}}, {{.Child}} tend le doigt depuis la nacelle. Le dragon a les yeux fermés.'
        2-3: 'Pfff ! Ça monte ! Mais le dragon ferme les yeux.'
        4-5: 'PFFF ! Ça monte. Mais un dragon souffle les yeux fermés. « Par là ! » montre {{.Child}}. « Par où ? »'
        6-8: 'PFFF ! Ça monte. Mais un dragon souffle les yeux fermés. « Par là ! » montre {{.Child}}. « Par où ? » « Attention au truc ! »'
        word: 'Même « {{.Item}} » n’aide pas.'

      - altText: '{{.Child}} et le dragon boudent de chaque côté d’un buisson.'
        2-3: '« Par là ! » « Par où ? » BOUM. Dans le buisson.'
        4-5: '{{.Child}} montre plus fort. « Par LÀ ! » « Par OÙ ? » Ça descend… BOUM. Dans un buisson.'
        6-8: '{{.Child}} montre plus fort, à deux bras. « Quel truc ? » demande le dragon. BOUM. « Celui-là », répond le buisson.'
        person: '« Déjà de retour ? » dit {{.Item}}.'
        place: 'On n’a même pas vu {{.Item}}.'

      - altText: '{{.Child}} réfléchit, les yeux fermés, près du dragon. À côté, {{.Helper}} sourit.'
        2-3: '« Il ne voit rien, dit {{.Helper}}. Parle-lui ! »'
        4-5: '« Ferme les yeux, dit {{.Helper}}. Maintenant, va par là. » « Par où ? demande {{.Child}}. Aaah… »'
        6-8: '« Il ne regarde jamais ! » « Ferme les yeux, dit {{.Helper}}, et va par là. » « Par où ? » demande {{.Child}}. Ah. Un doigt, ça ne s’entend pas.'

      - altText: '{{.Child}} lève les bras dans la nacelle. Le dragon les emmène au-dessus des montagnes.'
        2-3: '« Pfff ! » On monte. « Chut ! » On descend. {{.Child}} guide.'
        4-5: '« Pfff, on monte. Chut, on descend », explique {{.Child}}. « Pfff ! » Adieu, les arbres. « Pfff ! » Adieu, les rochers. « Chuuut. »'
        6-8: '« Je serai tes yeux, dit {{.Child}}. Pfff, on monte. Chut, on descend. » « Pfff ! » Par-dessus les sapins. « Chut ! » Par-dessous les oies. « Pfff, PFFF ! »'

      - altText: 'Le soir, au sommet, le dragon ouvre de grands yeux. {{.Child}} tient une tasse chaude.'
        2-3: 'Le sommet ! « Ouvre les yeux, dragon. » Oooh.'
        4-5: '« À toi de regarder ! » « Oooh », fait le dragon. Et c’est {{.Child}} qui souffle… sur le lait chaud.'
        6-8: 'Au sommet, le dragon ouvre les yeux. « Oh ! Je regarde par où ? » « Partout », dit {{.Child}}, en soufflant sur le lait chaud.'
        word: 'L’écho répond : « {{.Item}}… »'
        place: 'Ce point, c’est {{.Item}} !'
