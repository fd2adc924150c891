id: great-big-splash
moral: apology
themes: [family, dragons, familiar_words]
topics: [bath]
companions: [dragon, kitten]
helperCreatures: [bear, rabbit]
adultHelper: true
settings: [bathroom]

scenes:
  - sky: sunset
    shot: medium
    figures:
      - {role: child, pose: hold, expression: happy, heldProp: rubber-duck}
      - {prop: bubbles}
      - {role: companion, mood: calm, facing: left}
  - sky: sunset
    shot: wide
    seat: bathtub
    figures:
      - {role: child, pose: cheer, expression: laugh}
      - {prop: water-splash}
      - {role: companion, mood: surprised}
      - {prop: puddle}
  - sky: sunset
    shot: medium
    helper: {pose: stand, expression: thoughtful, mood: calm}
    figures:
      - {role: child, pose: offer, expression: worried, heldProp: rubber-duck}
      - {role: companion, mood: sad, facing: left}
      - {prop: puddle}
  - sky: sunset
    shot: close
    figures:
      - {role: child, pose: shy, expression: sad}
      - {role: companion, mood: sad, facing: left}
      - {prop: puddle}
  - sky: dusk
    shot: medium
    person: {pose: stand, expression: smile, mood: calm}
    figures:
      - {role: child, pose: offer, expression: smile, heldProp: towel}
      - {role: companion, mood: calm, facing: left}
  - sky: night
    shot: wide
    person: {pose: wave, expression: laugh, mood: happy}
    figures:
      - {prop: rubber-duck}
      - {role: child, pose: point, expression: laugh, heldProp: umbrella}
      - {role: companion, mood: happy, facing: left}

languages:
  en:
    title: '{{.Child}} and the Great Big Splash'
    wordTitle: 'Splish, Splosh, “{{.Item}}”!'
    closingQuestion: 'Is there something you love that someone else doesn’t? How could you check before you start?'
    settingPhrases:
      bathroom: 'In the bathroom'
    pages:
      - altText: '{{.Child}} holds a rubber duck beside the bath. A little {{.Companion}} keeps dry nearby.'
        2-3: 'Splish! Splosh! Bath time for {{.Child}} and Duck.'
        4-5: 'Bath time for {{.Child}} and Duck! Splish, splosh. “Little splashes only,” said the little {{.Companion}}. “Pleeease!”'
        6-8: 'Bath time! {{.Child}} and Duck tested the water. Splish, splosh. “Small splashes only,” said the little {{.Companion}}. “I like being dry.”'
        word: 'Duck squeaked, “{{.Item}}!”'
        place: 'Duck set sail for {{.Item}}.'
        wordThread: 'A little splash was called “{{.Item}}”.'

      - altText: '{{.Child}} laughs in the bath as water flies everywhere. At the end of the tub, the little {{.Companion}} is soaked.'
        2-3: 'Splish, splosh… KER-SPLOOSH! One wet little {{.Companion}}!'
        4-5: 'But {{.Child}} had one great big splash left. Splish, splosh… KER-SPLOOSH! One very soggy little {{.Companion}}.'
        6-8: 'But a great big splash was tickling {{.Child}}’s toes. Splish, splosh… KER-SPLOOSH! It got the ceiling and ALL of the little {{.Companion}}.'
        place: 'They felt drips at {{.Item}}!'
        wordThread: 'That one was called “{{.Item}}”.'

      - altText: '{{.Child}} holds up the duck beside a puddle and the sad little {{.Companion}}, while {{.Helper}} looks on.'
        2-3: '“Duck did it!” Squeak. “Really?” asked {{.Helper}}.'
        4-5: '“Duck did it!” said {{.Child}}. “Say sorry, Duck.” Squeak. “What a strong duck,” said {{.Helper}}.'
        6-8: '“Duck did it!” said {{.Child}}, hopping out and dressing fast. “Say sorry, Duck.” Squeak. “What a remarkably strong duck,” said {{.Helper}}.'
        wordThread: 'Duck couldn’t even say “{{.Item}}”.'

      - altText: '{{.Child}} looks at the dripping little {{.Companion}} and feels sorry.'
        2-3: 'Drip, drip. “It was me,” said {{.Child}}. “I’m sorry.”'
        4-5: 'Drip, drip, shiver. A squeak was no help at all. “It wasn’t Duck. It was me. I’m sorry.”'
        6-8: 'Drip, drip, shiver. Even Duck looked away. “You asked me not to, and I did it anyway,” said {{.Child}}. “I’m sorry.”'
        word: 'Back came a small, wet “{{.Item}}”.'
        wordThread: 'A little “{{.Item}}” would have done.'

      - altText: '{{.Child}} brings a towel to the little {{.Companion}}.'
        2-3: '{{.Child}} fetched the fluffy towel. Rub-a-dub-dub! All dry.'
        4-5: '{{.Child}} fetched {{selectForm .Child "her" "his" "the"}} very own fluffiest towel. Rub-a-dub ears. Rub-a-dub tail. “Better?” “Nearly. You’ve missed a toe.”'
        6-8: '{{.Child}} gave up the big warm towel. Rub-a-dub nose, rub-a-dub tail, rub-a-dub floor. “Sorry to you too, Duck.” Squeak.'
        person: '“Me next,” dripped {{.Item}}.'
        place: 'Dry enough for a trip to {{.Item}}!'
        wordThread: 'So ended the Great “{{.Item}}” Flood.'

      - altText: '{{.Child}} holds an umbrella over the happy little {{.Companion}}. The duck sits nearby.'
        2-3: 'Next time, an umbrella! “Ready?” “Ready!” Splish, splosh… SPLOOSH!'
        4-5: 'Before the next bath, {{.Child}} brought an umbrella. “May I splash?” “Now you may!” Splish, splosh… SPLOOSH!'
        6-8: 'Before the next bath, {{.Child}} brought an umbrella, and asked. “Little or big?” The little {{.Companion}} snuggled under. “ENORMOUS, please.”'
        person: 'Off tiptoed {{.Item}}.'
        word: 'The signal was “{{.Item}}”!'
        wordThread: 'And Duck said, “{{.Item}}!”'

  hi:
    title: '{{.Child}} का बड़ा-सा छपाका'
    wordTitle: 'छप, छप, “{{.Item}}”!'
    closingQuestion: 'ऐसा कौन-सा खेल है जो तुम्हें पसंद है, पर किसी और को नहीं? खेलने से पहले हम उनसे कैसे पूछें?'
    settingPhrases:
      bathroom: 'गुसलखाने में'
    pages:
      - altText: 'टब के पास {{.Child}} के हाथ में रबर की बत्तख है। नन्हा {{.Companion}} देख रहा है।'
        2-3: 'छप! छप! {{.Child}} और बत्तख के नहाने का समय!'
        4-5: 'नहाने का समय! {{.Child}} ने किया छप! बत्तख ने किया छप! नन्हा {{.Companion}} बोला, “छोटे छींटे ही उड़ाना। मुझे भीगना नहीं है।”'
        6-8: '{{.Child}} ने किया छप! बत्तख ने किया छप! टब के पास नन्हा {{.Companion}} बोला, “बस छोटे छींटे! मैं अभी-अभी धूप सेंककर आया हूँ।”'
        word: 'बत्तख का नाम था “{{.Item}}”।'
        place: 'बत्तख तैरकर {{.Item}} देखने चली।'
        wordThread: 'छोटे छींटे का नाम था “{{.Item}}”।'

      - altText: 'टब में {{.Child}} ने खूब पानी उछाला है। नन्हा {{.Companion}} भीगकर चौंक गया है।'
        2-3: 'छप, छप… छपाऽऽक! नन्हा {{.Companion}} तर-बतर!'
        4-5: 'पर {{.Child}} का मन कहाँ माना! छप, छप… छपाऽऽक! नन्हा {{.Companion}} नाक से पूँछ तक भीग गया।'
        6-8: 'पर {{.Child}} के पैरों में एक बड़ा छपाका कुलबुला रहा था। छप, छप… छपाऽऽक! दीवार गीली, छत गीली, और नन्हा {{.Companion}} तर-बतर!'
        place: 'छींटे तो {{.Item}} भी देख आए!'
        wordThread: 'इस वाले का नाम था “{{.Item}}”।'

      - altText: 'उदास नन्हे {{.Companion.Oblique}} के सामने {{.Child}} ने बत्तख आगे की है। फ़र्श गीला है। {{.Helper}} की नज़र उसी पर है।'
        2-3: '“बत्तख ने किया!” पीं! {{.Helper}} ने पूछा, “सच?”'
        4-5: '{{.Child}} ने कहा, “बत्तख ने किया! सॉरी बोलो, बत्तख।” पीं! {{.Helper}} ने कहा, “बड़ी पहलवान बत्तख है!”'
        6-8: '{{.Child}} ने झटपट कपड़े पहने। “बत्तख ने किया! चलो, सॉरी बोलो।” पीं! {{.Helper}} ने कहा, “इतनी-सी बत्तख, और ऐसी पहलवान!”'
        wordThread: 'बत्तख को तो “{{.Item}}” कहना भी नहीं आता।'

      - altText: 'भीगे हुए नन्हे {{.Companion.Oblique}} के सामने {{.Child}} का सिर झुका है।'
        2-3: 'टप, टप। {{.Child}} ने कहा, “मैंने किया। माफ़ कर दो।”'
        4-5: 'टप, टप, थर-थर। पीं से भला क्या होता! “बत्तख ने नहीं, मैंने किया था। माफ़ कर दो।”'
        6-8: 'टप, टप, थर-थर। बत्तख ने भी मुँह फेर लिया। {{.Child}} ने कहा, “तुमने मना किया, फिर भी मैंने भिगोया। माफ़ कर दो।”'
        word: 'गीली-सी छींक आई, “{{.Item}}!”'
        wordThread: 'छोटा वाला “{{.Item}}” ही काफ़ी था!'

      - altText: '{{.Child}} ने नन्हे {{.Companion.Oblique}} की ओर तौलिया बढ़ाया है।'
        2-3: '{{.Child}} ने तौलिए से पोंछा। नाक सूखी, पूँछ सूखी!'
        4-5: '{{.Child}} ने अपना सबसे नरम तौलिया लिया। नाक पोंछी, पूँछ पोंछी। “अब ठीक?” “बस, एक पंजा रह गया!”'
        6-8: '{{.Child}} ने अपना गरम तौलिया दे दिया। नाक पोंछी, पूँछ पोंछी, फिर फ़र्श भी। “बत्तख, तुम भी माफ़ करना।” पीं!'
        person: '{{.Item}} ने कहा, “अब मेरी बारी!”'
        place: 'अब वह चाहे तो {{.Item}} देख आए!'
        wordThread: '“{{.Item}}” वाला छपाका सूख गया।'

      - altText: '{{.Child}} ने खुश नन्हे {{.Companion.Oblique}} पर छाता ताना है। पास में बत्तख है।'
        2-3: 'अगली बार छाता! “तैयार?” “तैयार!” छप, छप… छपाक!'
        4-5: 'अगली बार नहाने से पहले {{.Child}} ने छाता ताना। “छपाका करूँ?” “हाँ, अब करो!” छप, छप… छपाक!'
        6-8: 'अगली बार {{.Child}} ने पहले छाता ताना, फिर पूछा, “छोटा या बड़ा?” नन्हा {{.Companion}} नीचे दुबककर बोला, “सबसे बड़ा!”'
        person: '{{.Item}} ने कहा, “पहले मुझे जाने दो!”'
        word: 'छपाके का इशारा था: “{{.Item}}!”'
        wordThread: 'और बत्तख बोल पड़ी, “{{.Item}}!”'

  ml:
    title: '{{.Child}} തെറിപ്പിച്ച വെള്ളം'
    wordTitle: 'പ്ലിം, പ്ലും, “{{.Item}}”!'
    closingQuestion: 'നമുക്കു രസമുള്ളതും മറ്റൊരാൾക്ക് ഇഷ്ടമില്ലാത്തതുമായ കളി ഏതാണ്? തുടങ്ങുംമുമ്പ് എങ്ങനെ ചോദിക്കാം?'
    settingPhrases:
      bathroom: 'കുളിമുറിയിൽ'
    pages:
      - altText: '{{.Child}} റബ്ബർതാറാവുമായി കുളിത്തൊട്ടിക്കരികിൽ നിൽക്കുന്നു. {{.Companion}} അടുത്തുണ്ട്.'
        2-3: 'പ്ലിം! പ്ലും! {{.Child}} കുളിക്കാൻ പോകുന്നു. താറാവും!'
        4-5: 'കുളിക്കാറായി! പ്ലിം! {{.Child}} വെള്ളം തട്ടി. പ്ലും! താറാവും. {{.Companion}} പറഞ്ഞു: “പതുക്കെ മതി. എന്നെ നനയ്ക്കല്ലേ!”'
        6-8: 'കുളിക്കാറായി! പ്ലിം! {{.Child}} വെള്ളം തട്ടി. പ്ലും! താറാവും. {{.Companion}} പറഞ്ഞു: “പതുക്കെ! ഞാൻ വെയിൽ കാഞ്ഞു വന്നതേയുള്ളൂ.”'
        word: '“{{.Item}}” എന്നാണ് താറാവിന്റെ പേര്.'
        place: 'താറാവ് {{.Item}} കാണാൻ നീന്തി.'
        wordThread: 'കുഞ്ഞുതിരയുടെ പേര് “{{.Item}}”.'

      - altText: 'കുളിത്തൊട്ടിയിൽ {{.Child}} വെള്ളം തെറിപ്പിക്കുന്നു. {{.Companion}} നനഞ്ഞു ഞെട്ടുന്നു.'
        2-3: 'പ്ലിം, പ്ലും… ബ്ലും! {{.Companion}} നനഞ്ഞുകുളിച്ചു!'
        4-5: '{{.Child}} അതു കേട്ടില്ലെന്നു നടിച്ചു. പ്ലിം, പ്ലും… ബ്ലും! {{.Companion}} മൂക്കുമുതൽ വാലുവരെ നനഞ്ഞു.'
        6-8: 'ഒരു വമ്പൻ തിരയായാലോ? {{.Child}} കാലുയർത്തി. പ്ലിം, പ്ലും… ബ്ലും! ചുമരു നനഞ്ഞു, മച്ചു നനഞ്ഞു, {{.Companion}} അടിമുടി നനഞ്ഞു!'
        place: 'വെള്ളം {{.Item}} വരെ തെറിച്ചുകാണും!'
        wordThread: 'ഈ തിരയുടെ പേര് “{{.Item}}”.'

      - altText: '{{.Child}} താറാവിനെ നീട്ടിക്കാണിക്കുന്നു. നനഞ്ഞ തറയിൽ {{.Companion}} സങ്കടപ്പെടുന്നു. {{.Helper}} നോക്കുന്നു.'
        2-3: '“താറാവാ ചെയ്തത്!” പീ! {{.Helper}} ചോദിച്ചു: “ആണോ?”'
        4-5: '{{.Child}} പറഞ്ഞു: “താറാവാ ചെയ്തത്! സോറി പറ, താറാവേ.” പീ! {{.Helper}} പറഞ്ഞു: “എന്തൊരു ശക്തിയുള്ള താറാവ്!”'
        6-8: '{{.Child}} വേഗം ഉടുപ്പിട്ടു. “താറാവാ ചെയ്തത്! സോറി പറ, താറാവേ.” പീ! {{.Helper}} ചോദിച്ചു: “ഈ കുഞ്ഞുതാറാവിന് ഇത്ര ശക്തിയോ?”'
        wordThread: 'താറാവിന് “{{.Item}}” പറയാൻപോലും അറിയില്ല.'

      - altText: '{{.Child}} തലതാഴ്ത്തി നിൽക്കുന്നു. {{.Companion}} നനഞ്ഞു വിറയ്ക്കുന്നു.'
        2-3: '{{.Child}} പറഞ്ഞു: “താറാവല്ല, ഞാനാ. ക്ഷമിക്കണേ.”'
        4-5: '{{.Companion}} കിടുകിടാ വിറച്ചു. പീ കേട്ടാൽ തണുപ്പു മാറുമോ? “താറാവല്ല, ഞാനാ ചെയ്തത്. ക്ഷമിക്കണേ.”'
        6-8: '{{.Companion}} കിടുകിടാ വിറച്ചു. താറാവുപോലും മുഖം തിരിച്ചു. {{.Child}} പറഞ്ഞു: “വേണ്ടെന്നു പറഞ്ഞിട്ടും ഞാൻ നനച്ചു. ക്ഷമിക്കണേ.”'
        word: 'നനഞ്ഞൊരു തുമ്മൽ: “{{.Item}}!”'
        wordThread: 'കുഞ്ഞു “{{.Item}}” മതിയായിരുന്നു!'

      - altText: '{{.Child}} തോർത്തു നീട്ടുന്നു. {{.Companion}} അടുത്തുണ്ട്.'
        2-3: '{{.Child}} തോർത്തെടുത്തു. തുടച്ചു, തുടച്ചു. ഉണങ്ങി!'
        4-5: '{{.Child}} സ്വന്തം തോർത്തെടുത്തു. മൂക്കു തുടച്ചു, വാലു തുടച്ചു. “മതിയോ?” “ഒരു വിരൽകൂടിയുണ്ട്!”'
        6-8: '{{.Child}} സ്വന്തം തോർത്തെടുത്തു. മൂക്കു തുടച്ചു, വാലു തുടച്ചു, തറയും തുടച്ചു. “താറാവേ, നീയും ക്ഷമിക്കണേ.” പീ!'
        person: '“ഇനി എന്നെ!” {{.Item}} പറഞ്ഞു.'
        place: 'ഇനി {{.Item}} കാണാൻ പോകാം!'
        wordThread: '“{{.Item}}” എന്ന തിര വറ്റി!'

      - altText: '{{.Child}} കുട ചൂടിക്കുന്നു. {{.Companion}} ചിരിക്കുന്നു. താറാവ് അടുത്തുണ്ട്.'
        2-3: 'പിറ്റേന്ന് ഒരു കുട! “റെഡിയാണോ?” “റെഡി!” ബ്ലും!'
        4-5: 'പിറ്റേന്നു കുളിക്കുംമുമ്പ് {{.Child}} കുട നിവർത്തി. “തെറിപ്പിച്ചോട്ടേ?” “ഇനി ആയിക്കോ!” പ്ലിം, പ്ലും… ബ്ലും!'
        6-8: 'പിറ്റേന്നു കുളിക്കുംമുമ്പ് {{.Child}} കുട നിവർത്തി. “ചെറുതോ വലുതോ?” കുടക്കീഴിൽനിന്ന് {{.Companion}} പറഞ്ഞു: “ആനയോളം വലുത്!”'
        person: '“ഞാനൊന്നു മാറിക്കോട്ടെ!” {{.Item}} ഓടി.'
        word: '“{{.Item}}” എന്നാണ് അടയാളം!'
        wordThread: 'അപ്പോൾ താറാവു പറഞ്ഞു: “{{.Item}}!”'

  fr:
    title: '{{.Child}} et l’énorme plouf'
    wordTitle: 'Flic, flac, « {{.Item}} » !'
    closingQuestion: 'Y a-t-il un jeu que tu adores et qu’un autre n’aime pas ? Comment lui demander avant de commencer ?'
    settingPhrases:
      bathroom: 'Dans la salle de bains'
    pages:
      - altText: '{{.Child}} tient son canard près de la baignoire. Un petit {{.Companion}} reste au sec.'
        2-3: 'Flic ! Flac ! Au bain, {{.Child}} et Canard !'
        4-5: 'Au bain ! Flic, fait {{.Child}}. Flac, fait Canard. « Des petits ploufs ! dit le petit {{.Companion}}. J’aime rester sec. »'
        6-8: '{{.Child}} et Canard tâtent l’eau du bain. Flic, flac. « Des petits ploufs ! dit le petit {{.Companion}}. Je suis tout chaud, tout sec. »'
        word: 'Le cri du bain : « {{.Item}} ! »'
        place: 'Canard vogue vers {{.Item}} !'
        wordThread: 'Le petit plouf s’appelle « {{.Item}} ».'

      - altText: '{{.Child}} fait gicler l’eau du bain. Le petit {{.Companion}} est trempé.'
        2-3: 'Flic, flac… BADAPLOUF ! Le petit {{.Companion}} est trempé !'
        4-5: 'Mais {{.Child}} a encore un énorme plouf en réserve. Flic, flac… BADAPLOUF ! Le petit {{.Companion}} dégouline.'
        6-8: 'Mais un énorme plouf chatouille les orteils {{elideWord "de" .Child}}. Flic, flac… BADAPLOUF ! Les murs, le plafond, et TOUT le petit {{.Companion}} !'
        place: 'La vague file vers {{.Item}} !'
        wordThread: 'Celui-là s’appelle « {{.Item}} ».'

      - altText: '{{.Child}} tend son canard au petit {{.Companion}} triste, près d’une flaque. À côté, {{.Helper}} observe.'
        2-3: '« C’est Canard ! » Pouet. « Ah bon ? » dit {{.Helper}}.'
        4-5: '« C’est Canard ! dit {{.Child}}. Demande pardon, Canard. » Pouet. « Quel canard musclé », dit {{.Helper}}.'
        6-8: '{{.Child}} s’habille en vitesse. « C’est Canard ! Demande pardon, Canard. » Pouet. « Il est drôlement musclé », remarque {{.Helper}}.'
        wordThread: 'Canard ne sait même pas dire « {{.Item}} ».'

      - altText: '{{.Child}} baisse la tête devant le petit {{.Companion}} trempé.'
        2-3: 'Plic, plic. « C’est moi, dit {{.Child}}. Pardon. »'
        4-5: 'Plic, plic, brrr. Un pouet, ça ne console pas. « Ce n’est pas Canard, c’est moi. Pardon. »'
        6-8: 'Plic, plic, brrr. Même Canard regarde ailleurs. « Tu avais dit non, et je l’ai fait quand même, dit {{.Child}}. Pardon. »'
        word: 'Le petit {{.Companion}} éternue « {{.Item}} ».'
        wordThread: 'Un petit « {{.Item}} » aurait suffi.'

      - altText: '{{.Child}} apporte une serviette au petit {{.Companion}}.'
        2-3: '{{.Child}} prend sa serviette. Frotti, frotta ! Tout sec.'
        4-5: '{{.Child}} prend sa serviette la plus douce. Frotti le nez, frotta le dos. « Ça va mieux ? » « Tu oublies un orteil. »'
        6-8: '{{.Child}} donne sa serviette chaude. Frotti le nez, frotta le dos, et le carrelage aussi. « Pardon à toi, Canard. » Pouet.'
        person: '« À mon tour ! » dit {{.Item}}.'
        place: 'Assez sec pour filer vers {{.Item}} !'
        wordThread: 'Fin de l’inondation « {{.Item}} » !'

      - altText: '{{.Child}} tient un parapluie au-dessus du petit {{.Companion}} ravi. Le canard est à côté.'
        2-3: 'Le lendemain, un parapluie ! « Prêt ? » « Prêt ! » Flic, flac… PLOUF !'
        4-5: 'Avant le bain suivant, {{.Child}} ouvre un parapluie. « Je peux ? » « Maintenant, oui ! » Flic, flac… PLOUF !'
        6-8: 'Avant le bain suivant, {{.Child}} ouvre un parapluie. « Petit ou gros ? » Le petit {{.Companion}} s’abrite. « ÉNORME, s’il te plaît. »'
        person: 'Vite, {{.Item}} se sauve.'
        word: 'Le signal, c’est « {{.Item}} » !'
        wordThread: 'Et Canard dit : « {{.Item}} ! »'
