id: sneezed-meadow
moral: nature
themes: [dragons]
topics: [gardening]
fixedWeather: true
companions: [dragon]
helperCreatures: [rabbit, bear]
settings: [meadow]

scenes:
  - sky: morning
    shot: wide
    person: {pose: walk, expression: smile, mood: walking}
    figures:
      - {role: child, pose: walk, expression: happy}
      - {prop: flowers-blooming}
      - {role: companion, mood: happy, facing: left}
  - sky: morning
    shot: medium
    figures:
      - {role: child, pose: stand, expression: wonder}
      - {prop: flowers-wilted}
      - {prop: smoke-puff}
      - {role: companion, mood: surprised, facing: left}
  - sky: afternoon
    shot: medium
    helper: {pose: stand, expression: thoughtful, mood: calm}
    figures:
      - {role: child, pose: offer, expression: worried, heldProp: drawing}
      - {prop: bee}
      - {prop: flowers-wilted}
  - sky: afternoon
    shot: close
    figures:
      - {role: child, pose: kneel, expression: thoughtful}
      - {prop: flowers-wilted}
      - {role: companion, mood: sad, facing: left}
  - sky: afternoon
    weather: rainbow
    shot: wide
    person: {pose: wave, expression: laugh, mood: happy}
    figures:
      - {role: child, pose: hold, expression: laugh, heldProp: spade}
      - {prop: sapling}
      - {prop: puddle}
      - {role: companion, mood: happy, facing: left}
  - sky: sunset
    shot: medium
    figures:
      - {role: child, pose: sit, expression: laugh}
      - {prop: flowers-blooming}
      - {prop: bee}
      - {role: companion, mood: happy, facing: left}

languages:
  en:
    title: '{{.Child}} and the Dragon-Sized Sneeze'
    closingQuestion: 'Who needs the flowers near our home? What could we plant for them?'
    settingPhrases:
      meadow: 'In the meadow'
    pages:
      - altText: '{{.Setting}}, {{.Child}} and a little {{.Companion}} stop to smell the flowers.'
        2-3: 'Sniff, sniff! {{.Child}} and the little {{.Companion}} smelled the flowers.'
        4-5: '{{.Child}} sniffed one flower. The little {{.Companion}} sniffed them ALL. Tickle, tickle, tickle. “Ah… ah…”'
        6-8: 'The meadow hummed with bees. {{.Child}} sniffed one flower. The little {{.Companion}} sniffed two hundred. “Oh dear. Ah… ah…”'
        person: '“Take cover!” cried {{.Item}}.'
        place: 'One wise bee left for {{.Item}}.'

      - altText: 'A puff of smoke hangs over the wilted flowers. {{.Child}} and the little {{.Companion}} stare.'
        2-3: 'Ah… ah… AH-WHOOF! Hot sneeze! Flop went the flowers.'
        4-5: '“AH-WHOOF!” Dragon sneezes are very warm. Flip, flop, flump went the flowers. The meadow stopped humming.'
        6-8: '“AH-WHOOF!” A dragon’s sneeze is as hot as toast. Flip, flop, flump went the flowers. And the whole meadow stopped humming.'
        word: 'Then came a very small “{{.Item}}”.'
        place: 'It even felt warm at {{.Item}}!'

      - altText: '{{.Child}} shows a drawing to a bee beside the wilted flowers, while {{.Helper}} watches.'
        2-3: '{{.Child}} drew a picture. “Bees need real flowers,” said {{.Helper}}.'
        4-5: '{{.Child}} drew the bee a picture instead. Bonk, went the bee. “Bees can’t eat crayon,” said {{.Helper}}.'
        6-8: '{{.Child}} drew a pretty picture to cover the spot. Bonk! went a hungry bee. “Lovely,” said {{.Helper}}. “But those flowers were somebody’s dinner.”'

      - altText: '{{.Child}} kneels to look at the roots of the flowers. The little {{.Companion}} is sad.'
        2-3: '{{.Child}} felt the ground. Dry! “They need a drink.”'
        4-5: '{{.Child}} poked the dry ground. “The roots are only thirsty! How much pond can one {{.Companion}} hold?”'
        6-8: '“I spoil everything,” sniffed the little {{.Companion}}. {{.Child}} poked the soil. “The roots are just thirsty! How much pond can you hold?”'
        word: '“When I say {{.Item}}, let go!”'

      - altText: 'Under a rainbow, {{.Child}} holds a spade by a new sapling. The little {{.Companion}} has watered everything.'
        2-3: '{{.Child}} planted a tree. The {{.Companion}} sneezed water. AH-SPLOOSH!'
        4-5: '{{.Child}} dug in a little tree for shade. Glug, glug, went the {{.Companion}}. Tickle, tickle… “AH-SPLOOSH!” Rain!'
        6-8: '{{.Child}} planted a sapling for shade. The {{.Companion}} took a gulp. One tickle… “AH-SPLOOSH!” They did it every day for a week.'
        person: 'It watered {{.Item}}, too.'
        word: 'They named the tree “{{.Item}}”.'
        place: 'It even drizzled at {{.Item}}!'

      - altText: 'At sunset the flowers bloom again and the bee is back. {{.Child}} and the little {{.Companion}} laugh.'
        2-3: 'Flowers! Bees! Sniff, sniff… “Atchoo!” That was {{.Child}}!'
        4-5: 'Up came the flowers. Back came the hum. Sniff, sniff. “Ah… ah… atchoo!” “Bless you, {{.Child}}!”'
        6-8: 'Up came the flowers. Back came the hum. Sniff, sniff. “Ah… ah…” Every bee ducked. “Tishoo,” went {{.Child}}. “Bless you,” said the little {{.Companion}}.'

  hi:
    title: '{{.Child}} और गरमागरम छींक'
    closingQuestion: 'हमारे आसपास के फूल किस-किस के काम आते हैं? हम उनके लिए क्या उगाएँ?'
    settingPhrases:
      meadow: 'फूलों के मैदान में'
    pages:
      - altText: '{{.Setting}} {{.Child}} और नन्हा {{.Companion}} फूल सूँघ रहे हैं।'
        2-3: 'सूँ-सूँ! {{.Child}} और नन्हे {{.Companion.Oblique}} ने फूल सूँघे।'
        4-5: '{{.Child}} ने एक फूल सूँघा। नन्हे {{.Companion.Oblique}} ने सारे सूँघ डाले! नाक में सुरसुरी हुई। “आ… आ…”'
        6-8: 'मैदान मधुमक्खियों से गूँज रहा था। {{.Child}} ने एक फूल सूँघा। नन्हे {{.Companion.Oblique}} ने पूरे दो सौ! “अरे बाप रे! आ… आ…”'
        person: '{{.Item}} ने पुकारा, “बचो!”'
        place: 'एक मधुमक्खी {{.Item}} देखने खिसक ली।'

      - altText: 'मुरझाए फूलों पर धुआँ है। {{.Child}} और नन्हा {{.Companion}} हैरान हैं।'
        2-3: 'आ… आ… आक्-फूँ! गरम छींक! फूल मुरझा गए।'
        4-5: '“आक्-फूँ!” {{.Companion.Oblique}} की छींक बड़ी गरम होती है। सामने के फूल लटक गए। मैदान की गुनगुन बंद!'
        6-8: '“आक्-फूँ!” {{.Companion.Oblique}} की छींक, जैसे गरम तवा! सामने के सारे फूल लटक गए। और पूरे मैदान की गुनगुन बंद हो गई।'
        word: 'वह झेंपकर बोला, “{{.Item}}…”'
        place: 'लू में {{.Item}} देखने कौन जाए!'

      - altText: 'मुरझाए फूलों के पास {{.Child}} ने मधुमक्खी और {{.Helper}} को चित्र दिखाया है।'
        2-3: '{{.Child}} ने चित्र बनाया। {{.Helper}} ने पूछा, “मधुमक्खी खाएगी क्या?”'
        4-5: '{{.Child}} ने मधुमक्खी के लिए चित्र बनाया। वह टकराई, टक! {{.Helper}} ने कहा, “कागज़ में रस कहाँ!”'
        6-8: '{{.Child}} ने फूलों की जगह सुंदर चित्र लगा दिया। भूखी मधुमक्खी टकराई, टक! {{.Helper}} ने कहा, “सुंदर है। पर ये फूल तो उसकी थाली थे।”'

      - altText: '{{.Child}} ने झुककर फूलों की जड़ें देखी हैं। नन्हा {{.Companion}} उदास है।'
        2-3: '{{.Child}} ने मिट्टी छुई। सूखी! “इन्हें पानी चाहिए।”'
        4-5: '{{.Child}} ने सूखी मिट्टी कुरेदी। “जड़ें तो बस प्यासी हैं! तुम्हारे मुँह में कितना पानी आएगा?”'
        6-8: 'नन्हा {{.Companion}} सुबका, “सब बिगड़ गया।” {{.Child}} ने मिट्टी कुरेदी। “जड़ें बस प्यासी हैं! तुम्हारे मुँह में कितना पानी आएगा?”'
        word: '“मैं कहूँ {{.Item}}, तब छोड़ना!”'

      - altText: 'इंद्रधनुष के नीचे नए पौधे के पास {{.Child}} के हाथ में बेलचा है। नन्हे {{.Companion.Oblique}} ने सब सींच दिया है।'
        2-3: '{{.Child}} ने पौधा लगाया। {{.Companion.Oblique}} ने पानी पिया और… आक्-छपाक!'
        4-5: '{{.Child}} ने छाँव के लिए पौधा लगाया। {{.Companion.Oblique}} ने मुँह में पानी भरा। ज़रा-सी गुदगुदी… “आक्-छपाक!” बारिश!'
        6-8: '{{.Child}} ने छाँव के लिए पौधा लगाया। {{.Companion.Oblique}} ने गाल भरे। ज़रा-सी गुदगुदी… “आक्-छपाक!” हफ़्ते भर रोज़ यही बारिश हुई।'
        person: '{{.Item}} की भी सिंचाई हो गई!'
        word: 'पौधे का नाम रखा “{{.Item}}”।'
        place: 'अब {{.Item}} भी सींच दें?'

      - altText: 'शाम को फूल फिर खिले हैं और मधुमक्खी लौट आई है। {{.Child}} और नन्हा {{.Companion}} हँस रहे हैं।'
        2-3: 'फूल खिले! सूँ-सूँ… “आक्-छीं!” यह छींक {{.Child}} की!'
        4-5: 'फूल खिल उठे। गुनगुन लौट आई। सूँ-सूँ… “आ… आ… आक्-छीं!” घबराओ मत, यह छींक {{.Child}} की थी!'
        6-8: 'फूल खिले, गुनगुन लौटी। सूँ-सूँ। “आ… आ…” सारी मधुमक्खियाँ दुबक गईं। “छीं!” यह तो {{.Child}} की छींक थी। नन्हा {{.Companion}} हँसा, “बस, इतनी-सी?”'

  ml:
    title: '{{.Child}} കേട്ട ചൂടൻ തുമ്മൽ'
    closingQuestion: 'നമ്മുടെ ചുറ്റുമുള്ള പൂക്കൾ ആർക്കൊക്കെ വേണം? അവർക്കായി നമുക്ക് എന്തു നടാം?'
    settingPhrases:
      meadow: 'പുൽമേട്ടിൽ'
    pages:
      - altText: '{{.Setting}} {{.Child}} പൂക്കൾ മണക്കാൻ വരുന്നു. {{.Companion}} കൂടെയുണ്ട്.'
        2-3: 'ഹായ്, നല്ല മണം! {{.Child}} പൂ മണത്തു. {{.Companion}} കൂടെക്കൂടി.'
        4-5: '{{.Child}} ഒരു പൂ മണത്തു. {{.Companion}} എല്ലാ പൂവും മണത്തു! മൂക്കിലൊരു കിരുകിരുപ്പ്. “ആ… ആ…”'
        6-8: 'മേടു നിറയെ തേനീച്ചമൂളൽ. {{.Child}} ഒരു പൂ മണത്തു. {{.Companion}} ഇരുനൂറെണ്ണം മണത്തു! “അയ്യോ, എന്റെ മൂക്ക്! ആ… ആ…”'
        person: '“മാറിക്കോ!” {{.Item}} വിളിച്ചു.'
        place: 'ഒരു തേനീച്ച {{.Item}} നോക്കി പറന്നു!'

      - altText: 'വാടിയ പൂക്കൾക്കു മുകളിൽ പുക. {{.Child}} അമ്പരക്കുന്നു. {{.Companion}} ഞെട്ടുന്നു.'
        2-3: 'ആ… ആ… ഹാച്ഛൂം! ചൂടൻ തുമ്മൽ! പൂക്കൾ വാടി.'
        4-5: '“ഹാച്ഛൂം!” {{.Companion}} തുമ്മി. എന്തൊരു ചൂട്! മുന്നിലെ പൂക്കൾ വാടി. തേനീച്ചമൂളൽ നിന്നു.'
        6-8: '“ഹാച്ഛൂം!” {{.Companion}} തുമ്മി. ദോശക്കല്ലിന്റെ ചൂട്! പൂക്കൾ ഒന്നൊന്നായി വാടി. മേട്ടിലെ മൂളലും നിന്നു.'
        word: 'പാവം ചമ്മിപ്പറഞ്ഞു: “{{.Item}}…”'
        place: 'ചൂടുകാറ്റ് {{.Item}} വരെ എത്തി!'

      - altText: 'വാടിയ പൂക്കൾക്കരികിൽ {{.Child}} തേനീച്ചയെ ചിത്രം കാണിക്കുന്നു. {{.Helper}} അടുത്തുണ്ട്.'
        2-3: '{{.Child}} ചിത്രം വരച്ചു. {{.Helper}} ചോദിച്ചു: “ഇതിൽ തേനുണ്ടോ?”'
        4-5: '{{.Child}} തേനീച്ചയ്ക്കൊരു ചിത്രം വരച്ചു. അതു വന്നു മുട്ടി, ടിക്! {{.Helper}} ചോദിച്ചു: “കടലാസിൽ തേനുണ്ടോ?”'
        6-8: 'പൂക്കൾക്കു പകരം {{.Child}} ഒരു ചിത്രം വെച്ചു. വിശന്ന തേനീച്ച വന്നു മുട്ടി, ടിക്! {{.Helper}} പറഞ്ഞു: “ഭംഗിയുണ്ട്. പക്ഷേ പോയത് അതിന്റെ സദ്യയാ.”'

      - altText: '{{.Child}} മുട്ടുകുത്തി ചെടികളുടെ വേരു നോക്കുന്നു. {{.Companion}} സങ്കടപ്പെടുന്നു.'
        2-3: '{{.Child}} മണ്ണു തൊട്ടു. ഉണങ്ങിപ്പോയി! “വെള്ളം വേണം.”'
        4-5: '{{.Child}} മണ്ണു മാന്തിനോക്കി. “വേരിനു ദാഹിക്കുന്നേയുള്ളൂ! നിന്റെ വായിൽ എത്ര വെള്ളം കൊള്ളും?”'
        6-8: '“എല്ലാം പോയി,” {{.Companion}} തേങ്ങി. {{.Child}} മണ്ണു മാന്തിനോക്കി. “വേരിനു ദാഹിക്കുന്നേയുള്ളൂ! വായിൽ എത്ര വെള്ളം കൊള്ളും?”'
        word: '“{{.Item}} എന്നു കേട്ടാൽ ചീറ്റണം!”'

      - altText: 'മഴവില്ലിനു താഴെ പുതിയ തൈക്കരികിൽ {{.Child}} മൺകോരിയുമായി നിൽക്കുന്നു. {{.Companion}} എല്ലാം നനച്ചിരിക്കുന്നു.'
        2-3: '{{.Child}} തൈ നട്ടു. {{.Companion}} വെള്ളം കുടിച്ചു. ഹാച്ഛീ, ബ്ലും! മഴ!'
        4-5: '{{.Child}} തണലിനൊരു തൈ നട്ടു. {{.Companion}} കവിളിൽ വെള്ളം നിറച്ചു. ഇക്കിളി, ഇക്കിളി… “ഹാച്ഛീ, ബ്ലും!” മഴ!'
        6-8: '{{.Child}} തണലിനൊരു തൈ നട്ടു. {{.Companion}} കവിളിൽ വെള്ളം നിറച്ചു. ഒരിക്കിളി… “ഹാച്ഛീ, ബ്ലും!” ഒരാഴ്ച എന്നും തുമ്മൽമഴ!'
        person: 'കൂട്ടത്തിൽ {{.Item}} നനഞ്ഞു!'
        word: 'തൈക്ക് “{{.Item}}” എന്നു പേരിട്ടു.'
        place: 'ഇനി {{.Item}} നനയ്ക്കാൻ പോകാം!'

      - altText: 'സന്ധ്യക്ക് പൂക്കൾ വീണ്ടും വിരിഞ്ഞു, തേനീച്ച വന്നു. {{.Child}} ചിരിക്കുന്നു. {{.Companion}} കൂടെയുണ്ട്.'
        2-3: 'പൂ വിരിഞ്ഞു! “ഹാച്ഛീ!” ഇത്തവണ തുമ്മിയത് {{.Child}}!'
        4-5: 'പൂക്കൾ വിരിഞ്ഞു. മൂളൽ തിരിച്ചെത്തി. “ആ… ആ… ഹാച്ഛീ!” പേടിക്കേണ്ട, ഇത്തവണ തുമ്മിയത് {{.Child}}!'
        6-8: 'പൂ വിരിഞ്ഞു, മൂളൽ തിരിച്ചെത്തി. “ആ… ആ…” തേനീച്ചകൾ ഒളിച്ചു. “ഹാച്ഛീ!” തുമ്മിയത് {{.Child}}! {{.Companion}} ചിരിച്ചു: “ഇത്രയേയുള്ളോ?”'

  fr:
    title: '{{.Child}} et l’atchoum de dragon'
    closingQuestion: 'Qui a besoin des fleurs, près de chez nous ? Que pourrait-on planter pour eux ?'
    settingPhrases:
      meadow: 'Dans le pré'
    pages:
      - altText: '{{.Setting}}, {{.Child}} et un petit {{.Companion}} viennent sentir les fleurs.'
        2-3: 'Snif, snif ! {{.Child}} et le petit {{.Companion}} sentent les fleurs.'
        4-5: '{{.Child}} sent une fleur. Le petit {{.Companion}} les sent TOUTES. Son nez se met à piquer. « Aaa… aaa… »'
        6-8: 'Le pré bourdonne d’abeilles. {{.Child}} sent une fleur. Le petit {{.Companion}} en sent deux cents. « Oh là là, dit-il. Aaa… aaa… »'
        person: '« Aux abris ! » crie {{.Item}}.'
        place: 'Une abeille se sauve vers {{.Item}}.'

      - altText: 'De la fumée flotte sur les fleurs fanées. {{.Child}} et le petit {{.Companion}} sont stupéfaits.'
        2-3: 'Aaa… ATCHOUF ! C’est chaud ! Les fleurs font flop.'
        4-5: '« ATCHOUF ! » Un dragon, ça éternue très chaud. Flip, flap, flop, font les fleurs. Le pré ne bourdonne plus.'
        6-8: '« ATCHOUF ! » Un dragon, ça éternue chaud comme un grille-pain. Flip, flop, font les fleurs. Et le pré ne bourdonne plus.'
        word: 'Penaud, il dit « {{.Item}} ».'
        place: 'Ça réchauffe même {{.Item}} !'

      - altText: '{{.Child}} montre un dessin à une abeille, près des fleurs fanées. À côté, {{.Helper}} observe.'
        2-3: '{{.Child}} fait un dessin. « L’abeille a faim », dit {{.Helper}}.'
        4-5: '{{.Child}} fait un dessin à l’abeille. Toc, elle s’y cogne. « Le crayon, ça ne se butine pas », dit {{.Helper}}.'
        6-8: '{{.Child}} cache les dégâts avec un dessin. Toc ! Une abeille affamée s’y cogne. « Très joli, dit {{.Helper}}. Mais ce pré, c’était son dîner. »'

      - altText: 'À genoux, {{.Child}} examine les racines. Le petit {{.Companion}} est triste.'
        2-3: '{{.Child}} touche la terre. Toute sèche ! « Elles ont soif. »'
        4-5: '{{.Child}} gratte la terre sèche. « Les racines ont juste soif ! Vite, {{.Companion}}, remplis tes joues d’eau ! »'
        6-8: '« Je gâche tout », gémit le petit {{.Companion}}. {{.Child}} gratte la terre. « Elles ont juste soif ! Remplis tes joues d’eau ! »'
        word: 'Le signal sera « {{.Item}} ».'

      - altText: 'Sous un arc-en-ciel, {{.Child}} tient une pelle près d’un jeune arbre. Le petit {{.Companion}} a tout arrosé.'
        2-3: '{{.Child}} plante un arbre. Le {{.Companion}} boit… ATCHPLOUF ! Il pleut !'
        4-5: '{{.Child}} plante un arbre pour l’ombre. Glouglou, fait le {{.Companion}}. Guili, guili… « ATCHPLOUF ! » Il pleut !'
        6-8: '{{.Child}} plante un arbre pour l’ombre. Le {{.Companion}} remplit ses joues. Un guili… « ATCHPLOUF ! » Et ainsi toute la semaine.'
        person: 'Ça arrose aussi {{.Item}}.'
        word: 'On baptise l’arbre « {{.Item}} ».'
        place: 'Ça éclabousse même {{.Item}} !'

      - altText: 'Le soir, les fleurs sont de retour, et l’abeille aussi. {{.Child}} et le petit {{.Companion}} rient.'
        2-3: 'Des fleurs ! Snif, snif… « Atchoum ! » Ça, c’est {{.Child}} !'
        4-5: 'Les fleurs se relèvent. Le pré bourdonne. Snif, snif. « Aaa… aaa… atchoum ! » « À tes souhaits, {{.Child}} ! »'
        6-8: 'Le pré refleurit et bourdonne. Snif, snif. « Aaa… aaa… » Les abeilles se cachent. « Tchi », fait {{.Child}}. « À tes souhaits », dit le petit {{.Companion}}.'
