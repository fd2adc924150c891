# Subjects that a plot can be about. The first entry of a topic gives the theme that the preview
# suggests, so its label must be one of its own terms.
- label: the first day at school
  topic: first-day
  en: >
    (first|1st) day,
    (first|1st) day (at|of|in) (|big|a new) (school|nursery|preschool|kindergarten|daycare|playschool),
    start(|s|ing|ed) (|at|big|a new) (school|nursery|preschool|kindergarten|daycare|playschool|reception),
    new school, back to school
  fr: >
    rentrée, rentrée (des classes|scolaire|à l’école|en maternelle), premier jour,
    premier jour (d’|à l’)école, nouvelle école
  hi: पहला दिन, (स्कूल|विद्यालय) (का|में) पहला दिन, नया स्कूल, पहली बार स्कूल
  ml: >
    ആദ്യ(|ത്തെ) ദിവസം, ആദ്യദി(വസം|നം), സ്കൂളിലെ ആദ്യ(|ത്തെ) ദി(വസം|നം), സ്കൂളിലെ ആദ്യദി*,
    പ്രവേശനോത്സവം, പുതിയ സ്കൂൾ, ആദ്യമായി സ്കൂൾ
  hi-Latn: p(e|a)hl(a|e) din, school (ka|mein) p(e|a)hla din, naya school
  ml-Latn: a(a|)dya(|the) divasam, schoolile a(a|)dya(|the) divasam, puthiya school
- label: a new baby
  topic: new-baby
  en: >
    new baby, baby, newborn, baby (brother|sister|sibling|is coming), new (brother|sister|sibling),
    (becoming|being|become|be) a big (brother|sister|bro|sis), expecting a baby, pregnan(t|cy), 👶
  fr: >
    nouveau bébé, bébé, nouveau né, arrivée (du|d’un|de) bébé, arrivée (du|d’un) petit frère,
    arrivée (de la|d’une) petite sœur, naissance, (petit frère|petite sœur) (arrive|va arriver),
    avoir (un petit frère|une petite sœur), enceinte, (devenir|être|bientôt) (grand frère|grande sœur)
  hi: नया (बच्चा|बेबी|मेहमान|भाई), नई बहन, (भाई|बहन) (आने|होने), नन्हा मेहमान, नवजात, शिशु
  ml: കുഞ്ഞുവാവ, കുഞ്ഞാവ, പുതിയ (കുഞ്ഞ്|വാവ), കുഞ്ഞനിയൻ, കുഞ്ഞനിയത്തി, വാവ
  hi-Latn: naya (baby|bach(|c|ch)a|mehma(a|)n), nayi behen, (bhai|behen|behan) (aane|ane|hone)
  ml-Latn: kunju(|) vava, kunjuvava, kunjava, puthiya (vava|kunju)
- label: a visit to the doctor
  topic: doctor
  en: doctor, nurse, p(a|)ediatrician, check up, checkup, vaccin*, injection, jab, (flu|vaccine) shot
  fr: docteur, médecin, pédiatre, infirmi(er|ère), piqûre
  hi: डॉक्टर, डाक्टर, नर्स, टीका, टीकाकरण, इंजेक्शन
  ml: ഡോക്ടർ, നഴ്സ്, കുത്തിവ(യ്|െ|െയ്)(പ്പ്|പ്)
  hi-Latn: da(a|)ktar, teeka
  ml-Latn: kuthivepp(|u), doctor(e|ude)
- label: a visit to the dentist
  topic: dentist
  en: >
    dentist, dental, tooth, teeth, toothache, tooth pain, brushing,
    brush(|es|ing) (|her|his|their|my) teeth, 🦷
  fr: dentiste, dent, bross(er|e|age) (les|des) dents, carie
  hi: दाँत, दाँत (का|की|वाले) (डॉक्टर|डाक्टर), डेंटिस्ट, दंत चिकित्सक, मंजन, ब्रश कर*
  ml: പല്ല്, പല്ല് തേ*, പല്ലു(തേ|വേദന|ഡോക്ട)*, (പല്ല്|ദന്ത) ഡോക്ടർ, ദന്തഡോക്ടർ, ഡെന്റിസ്റ്റ്
  hi-Latn: da(a|)nt(|on), da(a|)nt(|on) (ka|ke) doctor, manjan
  ml-Latn: pallu, pallu (doctor|thekk*)
- label: fear of the dark
  topic: dark
  en: >
    the dark, darkness, (afraid|scared|fear) of dark, night light, nightlight, nightmare,
    monster under the bed
  fr: (dans le|peur du) noir, obscurité, veilleuse, cauchemar
  hi: अँधेरा, अन्धेरा, अंधकार
  ml: ഇരുട്ട്, ഇരുട്ടത്ത്
  hi-Latn: andher(a|e)
  ml-Latn: irut(t|tu|tine|tath|tathu)
- label: bath time
  topic: bath
  en: bath(|time|ing|e), bath time, bubble bath, shower, (washing|wash) hair, hair wash, 🛁
  fr: bain, douche, se laver, shampoing
  hi: नहा(ना|ता|ती|या), स्नान
  ml: കുളി, കുളിക്ക*, കുളിപ്പി*
  hi-Latn: naha(a|)n(a|e), sna(a|)n
  ml-Latn: kuli, kulikk*
- label: a birthday
  topic: birthday
  en: birthday, bday, birthday party, 🎉
  fr: anniversaire, anniv, (fête|goûter) d’anniversaire
  hi: जन्मदिन, जन्म दिन, बर्थडे, बर्थडे पार्टी, जन्मदिन की पार्टी, सालगिरह
  ml: പിറന്നാൾ, പിറന്നാളാ*, പിറന്നാൾ ആഘോഷം, ജന്മദിനം, ബർത്ത്ഡേ
  hi-Latn: jan(a|)m(a|)din
  ml-Latn: piranna(a|)l, janmadinam
- label: moving house
  topic: moving
  en: >
    moving, mov(e|es|ed|ing) (house|home|away), house move,
    new (house|home|flat|apartment|city|town), relocat*
  fr: déménag*, nouvelle maison, nouvel appartement
  hi: नया (घर|शहर|मकान), घर बदल*, शिफ़्टिंग
  ml: പുതിയ വീട്, വീടുമാ(റ)*, വീട് മാറ*, താമസം മാറ*
  hi-Latn: nay(a|e) ghar, ghar badal*, shifting
  ml-Latn: puthiya ve(edu|ed|ettil), veedu ma(a|)(r|tt)*
- label: missing someone
  topic: missing-someone
  en: >
    missing, misses, (i|we) miss, miss you, missing someone, far away,
    (lives|living|is|works|working) (abroad|away), long distance
  fr: manqu(e|ent|er), (habite|vit|est) loin, absence
  hi: याद, याद आ*, दूर रह*, विदेश
  ml: മിസ്(|സ്) ചെയ്*, ദൂരെ, അകലെ, വിദേശം, ഗൾഫ്
  hi-Latn: yaad, videsh
  ml-Latn: miss chey*, doore, gulfil
- label: the beach
  topic: beach
  settings: [beach]
  en: beach, seaside, seashore, sea, ocean, shore, coast, sand, 🏖
  fr: plage, mer, océan, sable
  hi: समुद्र, समंदर, समुंदर, सागर, समुद्र (तट|किनारा), बीच पर, रेत
  ml: കടൽ, കടൽത്തീരം, കടൽ തീരം, കടപ്പുറം, കടൽക്കര, കടലോരം, ബീച്ച്, മണൽ
  hi-Latn: sam(u|a)ndar, samudra
  ml-Latn: kadal, kada(p|pp)uram, kadal(th|t)eeram, beachil
- label: a rainy day
  topic: rain
  weather: rain
  en: rain(|y|ing|ed|drop|coat|storm), monsoon, drizzl(e|y), downpour, storm(|y), 🌧
  fr: pluie, pleu(t|voir), pluvieu(x|se), averse, mousson, orage
  hi: बारिश, बरसात, बरसाती, वर्षा, मानसून, बरखा
  ml: മഴ, മഴക്കാലം, മഴത്തുള്ളി, മഴദിവസം, പെരുമഴ, ചാറ്റൽമഴ
  hi-Latn: ba(a|)rish, barsa(a|)t
  ml-Latn: mazha, mazhayath(|u), mazhakka(a|)lam
- label: snow
  topic: snow
  weather: snow
  settings: [snowfield]
  en: snow(|y|ing|ed|flake|ball|field|fall), winter, north pole, ❄
  fr: neige(|r), enneigé(|e), flocon, hiver
  hi: बर्फ़, बर्फ़बारी, बर्फ़ीला, बर्फ़ीली, हिमपात, सर्दियों
  ml: മഞ്ഞ്, മഞ്ഞുകാലം, മഞ്ഞുവീഴ്ച, മഞ്ഞത്ത്, മഞ്ഞുമല
  hi-Latn: bar(a|)f, barfba(a|)ri
  ml-Latn: manj(u|il), manjuka(a|)lam
- label: space
  topic: space
  en: space, outer space, astronaut, planet, galaxy, solar system, 🪐
  fr: espace, astronaute, cosmonaute, planète, galaxie
  hi: अंतरिक्ष, अन्तरिक्ष, अंतरिक्ष यात्री, ग्रह, स्पेस
  ml: ബഹിരാകാശ*, ശൂന്യാകാശം, ഗ്രഹം
  hi-Latn: ant(a|)riksh
  ml-Latn: bahira(a|)ka(a|)s(h|)am
- label: cooking
  topic: cooking
  en: cook(|ing|ed), bak(e|ing|ed), chef, recipe
  fr: cuisin(er|ier|ière), (faire|fait) la cuisine, pâtisserie, recette
  hi: खाना (बना|पका)*, पकाना, कुकिंग
  ml: പാചക*, പാകം ചെയ്*
  hi-Latn: kha(a|)na (bana|paka)*
  ml-Latn: pa(a|)chakam
- label: music
  topic: music
  en: music(|al|ian), song, sing(|ing|er), concert
  fr: musique, musicien(|ne), chanson, chant(|e|er)
  hi: संगीत, गाना, गीत
  ml: സംഗീതം, പാട്ട്, പാട്ടുപാട*, പാടു(ക|ന്ന|ന്നു)
  hi-Latn: sangeet, ga(a|)n(a|e), geet
  ml-Latn: pa(a|)ttu, sangeetham
- label: painting
  topic: painting
  en: painting, painter, art, artist, colo(u|)ring, arts and crafts
  fr: peindre, peintre, dessiner, colori(er|age), artiste
  hi: चित्रकारी, चित्रकला, पेंटिंग, रंग भर*, चित्र बना*
  ml: ചിത്രരചന, ചിത്രം വര*, പടം വര*, പെയിന്റിം(ഗ്|ങ്), പെയിന്റിങ്
  hi-Latn: chitraka(a|)ri, rang bhar*
  ml-Latn: chithrarachana, (chithram|padam) vara*
- label: gardening
  topic: gardening
  en: gardening, gardener, planting, sowing, growing (plants|vegetables|things)
  fr: jardin(age|er|ier|ière), planter, semer, potager
  hi: बाग़वानी, बाग़बानी, (पौधा|पेड़) लगा*, माली
  ml: തോട്ടപ്പണി, പൂന്തോട്ടപരിപാലനം, (ചെടി|മരം|തൈ) നട*, കൃഷി
  hi-Latn: ba(a|)g(h|)(w|v|b)a(a|)ni, paudh(a|e) laga*
  ml-Latn: krishi, chedi nad*
- label: bedtime
  topic: bedtime
  en: >
    bedtime, bed time, (go|goes|going) to (bed|sleep), sleep(|ing|y), asleep, nap, lullaby,
    goodnight, good night, 😴
  fr: dodo, dormir, sommeil, s’endormir, (se|du|le) coucher, sieste, berceuse, bonne nuit
  hi: नींद, सोने (का|से|के), सोना, सोते, लोरी, शुभ रात्रि
  ml: ഉറക്കം, ഉറങ്ങ*, താരാട്ട്
  hi-Latn: neend, ninni, lori, sone (ka|se)
  ml-Latn: urakkam, urang*, thara(a|)ttu
- label: a farm
  topic: farm
  settings: [farm]
  en: farm(|yard|er|house), barn, farm animal
  fr: ferme, fermi(er|ère), grange, basse cour
  hi: खेत, खेती, फ़ार्म, किसान, खलिहान, गौशाला
  ml: ഫാം, ഫാമിൽ, കൃഷിയിടം, വയൽ, പാടം, തൊഴുത്ത്, കർഷകൻ
  hi-Latn: khet(|i|on), kisa(a|)n
  ml-Latn: vayal, paadam, krishiyidam, farmil
- label: tidying up
  topic: tidying
  en: tidy(|ing), tidied, clean(|ing), mess(|y), put(|ting) (|the) toys away, chore
  fr: rang(er|e|ement), ménage, nettoyer, désordre, bazar dans
  hi: सफ़ाई, साफ़ (सफ़ाई|कर*), समेट*
  ml: വൃത്തിയാക്ക*, അടുക്കി*, അടുക്കും ചിട്ടയും
  hi-Latn: safa(a|)i, samet*
  ml-Latn: vrithiya(a|)kk*, adukki*
