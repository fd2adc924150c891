# The default avatar for each relation. When a text names several, the earliest entry applies, so that
# "Grandma’s dog" is a dog and "baby sister" is a baby.

# Animals
- animal: puppy
  en: >
    dog, dogg(y|ie), puppy, pup, lab(|rador), retriever, beagle, pug, poodle, terrier, spaniel,
    husky, dachshund, collie, bulldog, german shepherd, shih tzu, pomeranian
  fr: chien(|ne), chiot, toutou, caniche, teckel, berger (allemand|australien)
  hi: कुत्ता, पिल्ला, डॉगी
  ml: നായ, നായ്ക്കുട്ടി, പട്ടി, പട്ടിക്കുട്ടി
  hi-Latn: kutta, pilla
  ml-Latn: pattik(k|)utt(i|y), naaya, (ente|nammude) patti
- animal: kitten
  en: cat, kitten, kitty
  fr: chat(|te|on), minou
  hi: बिल्ली, बिल्ला
  ml: പൂച്ച, പൂച്ചക്കുട്ടി
  hi-Latn: billi
  ml-Latn: p(oo|u)cha
- animal: rabbit
  en: rabbit, bunny
  fr: lapin(|e)
  hi: ख़रगोश
  ml: മുയൽ
  hi-Latn: khargosh
  ml-Latn: muyal
- animal: calf
  en: cow, calf
  fr: vache, veau
  hi: गाय, बछड़ा
  ml: പശു, കിടാവ്
  hi-Latn: gaay
  ml-Latn: pas(h|)u
- animal: duckling
  en: duck(|ling)
  fr: canard, caneton
  hi: बत्तख़, बतख़
  ml: താറാവ്
  hi-Latn: bat(t|)akh
  ml-Latn: tha(a|)ra(a|)vu
- animal: bear
  en: bear, teddy
  fr: ours(|on), nounours, doudou
  hi: भालू, टेडी
  ml: കരടി, ടെഡി
  hi-Latn: bha(a|)lu
  ml-Latn: karadi
- animal: elephant
  en: elephant
  fr: éléphant
  hi: हाथी
  ml: ആന
  hi-Latn: ha(a|)thi
  ml-Latn: aana
- animal: monkey
  en: monkey
  fr: singe
  hi: बंदर
  ml: കുരങ്ങൻ
  hi-Latn: bandar
  ml-Latn: kurangan
- animal: lion
  en: lion
  fr: lion
  hi: शेर
  ml: സിംഹം
  hi-Latn: sher
  ml-Latn: simham
- animal: dinosaur
  en: dinosaur
  fr: dinosaure
  hi: डायनासोर
  ml: ദിനോസർ
  hi-Latn: dainasor
  ml-Latn: dinosar
- animal: dragon
  en: dragon
  fr: dragon
  hi: ड्रैगन
  ml: ഡ്രാഗൺ
  hi-Latn: draigan
  ml-Latn: vya(a|)li
- animal: robot
  en: robot
  fr: robot
  hi: रोबोट
  ml: റോബോട്ട്
  hi-Latn: robot
  ml-Latn: robottu
- animal: engine
  en: train, engine
  fr: locomotive
  hi: इंजन, रेलगाड़ी
  ml: തീവണ്ടി
  hi-Latn: railga(a|)di
  ml-Latn: theevandi
- animal: puppy
  generic: true
  en: pet, hamster, guinea pig, (|gold)fish, tortoise, turtle, parrot, budgie
  fr: animal, cochon d’Inde, poisson, tortue, perroquet, perruche
  hi: पालतू, मछली, कछुआ, तोता
  ml: വളർത്തുമൃഗം, ആമ, തത്ത
  hi-Latn: pa(a|)ltu, tota
  ml-Latn: valarthumrigam

# Babies
- ageGroup: baby
  outfitColor: yellow
  en: baby, newborn, infant
  fr: bébé, nourrisson, nouveau né
  hi: शिशु, बेबी, नवजात
  ml: വാവ, കുഞ്ഞുവാവ, കുഞ്ഞാവ
  hi-Latn: shishu
  ml-Latn: va(a|)va, kunjuva(a|)va, kunja(a|)va

# Elders
- ageGroup: elder
  hairStyle: bun
  inheritedHairStyles: {hijab: hijab, afro: curls, puffs: curls}
  outfit: skirt
  indianOutfit: sari
  outfitColor: teal
  accessories: [round-glasses]
  en: >
    grand(mother|ma|mom|mum|mama), grand (mother|ma), gran(|ny|nie), gram(|ma|my), nan(|a|na),
    nonna, oma, abuela, (mother|father|mum|mom|dad)’s (mother|mum|mom), paa(t|tt)i, ajji, ba, baa,
    thamma, dida, granma
  fr: >
    grand (mère|maman), mamie, mamy, mémé, mémère, bonne maman,
    (mère|maman) de (|sa|son) (maman|papa|mère|père)
  hi: >
    (दादी|नानी)(|जी|माँ), परदादी, परनानी,
    (माँ|मम्मी|पापा|पिता) की (माँ|मम्मी)
  ml: >
    അമ്മൂമ്മ, അമ്മുമ്മ, അമ്മമ്മ, അച്ഛമ്മ, അച്ചമ്മ, മുത്തശ്ശി, അമ്മച്ചി, വല്യമ്മച്ചി, ഉമ്മൂമ്മ,
    വല്യുമ്മ,
    (അമ്മയുടെ|അച്ഛന്റെ) അമ്മ
  hi-Latn: >
    (dad|daad|nan|naan)i(|ji|ma|maa),
    (maa|mummy|papa) ki (maa|mummy)
  ml-Latn: >
    amm(oo|u|a)mma, ach(|h|ch)amma, muthas(s|h|sh)i, ammachi, val(i|)yammachi, umm(oo|u)mma,
    vall(i|)yumma,
    (ammayude|achante) amma
- ageGroup: elder
  hairStyle: short
  inheritedHairStyles: &short {afro: crop, puffs: crop, crop: crop, curls: curls, patka: patka}
  outfit: sweater
  indianOutfit: kurta
  outfitColor: orange
  accessories: [square-glasses, moustache]
  en: >
    grand(father|pa|dad|ad|papa), grand (father|pa), gramp(s|a), pops, nonno, opa, abuelo,
    (mother|father|mum|mom|dad)’s (father|dad), tha(a|)tha, ajja, ajoba, granpa, pop pop
  fr: >
    grand (père|papa), papi, papy, pépé, pépère, bon papa,
    (père|papa) de (|sa|son) (maman|papa|mère|père)
  hi: >
    (दादा|नाना)(|जी), दादू, नानू, परदादा, परनाना,
    (माँ|मम्मी|पापा|पिता) के (पापा|पिता|पिताजी)
  ml: >
    അപ്പൂപ്പൻ, അപ്പുപ്പൻ, മുത്തച്ഛൻ, മുത്തശ്ശൻ, അച്ഛച്ഛൻ, അച്ചാച്ചൻ, അപ്പച്ചൻ, വല്യപ്പച്ചൻ,
    ഉപ്പൂപ്പ, വല്യുപ്പ,
    (അമ്മയുടെ|അച്ഛന്റെ) അച്ഛൻ
  hi-Latn: >
    da(a|)da(|ji), na(a|)naji, nana ji, naana, da(a|)du, na(a|)nu,
    (maa|mummy|papa) ke (papa|pita|pitaji)
  ml-Latn: >
    app(oo|u)ppa(|n), mutha(ch|chch|ss|sh)an, ach(|h)ach(|h)an, appachan, val(i|)yappachan,
    upp(oo|u)ppa,
    (ammayude|achante) achan
- ageGroup: elder
  generic: true
  hairStyle: curls
  outfit: sweater
  outfitColor: teal
  accessories: [round-glasses]
  en: grandparent
  fr: grand parent
  hi: बुज़ुर्ग
  ml: മുതിർന്നയാൾ
  hi-Latn: bu(z|j)urg
  ml-Latn: muthirnnaya(a|)l

# Adults
- ageGroup: adult
  hairStyle: ponytail
  inheritedHairStyles: &woman {afro: afro, puffs: afro, curls: long-curly, long-curly: long-curly, hijab: hijab}
  outfit: skirt
  indianOutfit: kurta
  outfitColor: pink
  en: aunt(|y|ie), godmother, (mother|father|mum|mom|dad)’s sister
  fr: >
    tante, tata, tatie, marraine,
    sœur de (|sa|son) (maman|papa|mère|père)
  hi: >
    मौसी, मासी, बुआ, चाची, मामी, ताई, काकी, ख़ाला, फूफी, आंटी, बड़ी (माँ|मम्मी),
    (माँ|मम्मी|पापा|पिता) की बहन
  ml: >
    അമ്മായി, ചെറിയമ്മ, വല്യമ്മ, വലിയമ്മ, കുഞ്ഞമ്മ, ചിറ്റ, ഇളയമ്മ, മേമ, മാമി, ആന്റി,
    (അമ്മയുടെ|അച്ഛന്റെ) (ചേച്ചി|അനിയത്തി|സഹോദരി|പെങ്ങൾ)
  hi-Latn: >
    m(au|aa|a)si, b(h|)ua, cha(a|)chi, ma(a|)mi, tai, ka(a|)ki, kha(a|)la, (ph|f)u(ph|f)i,
    (maa|mummy|papa) ki b(e|a)h(e|a)n
  ml-Latn: >
    amma(a|)yi, cheriyamma, val(i|)yamma, kunjamma, chitta, ilayamma, mema,
    (ammayude|achante) (chechi|aniyathi|pengal)
- ageGroup: adult
  hairStyle: short
  inheritedHairStyles: *short
  outfit: sweater
  indianOutfit: kurta
  outfitColor: green
  en: uncle, godfather, (mother|father|mum|mom|dad)’s brother
  fr: >
    oncle, tonton, parrain,
    frère de (|sa|son) (maman|papa|mère|père)
  hi: >
    (चाचा|मामा|मौसा|फूफा|ताऊ|काका)(|जी), चाचू, मामू, अंकल, बड़े पापा,
    (माँ|मम्मी|पापा|पिता) (का|के) भाई
  ml: >
    അമ്മാവൻ, മാമൻ, ചെറിയച്ഛൻ, വല്യച്ഛൻ, വലിയച്ഛൻ, ചിറ്റപ്പൻ, കൊച്ചച്ഛൻ, ഇളയച്ഛൻ, അങ്കിൾ,
    (അമ്മയുടെ|അച്ഛന്റെ) (ചേട്ടൻ|ഏട്ടൻ|അനിയൻ|സഹോദരൻ)
  hi-Latn: >
    cha(a|)ch(a|u|aji), ma(a|)m(aji|u), mama ji, mausa(|ji), (ph|f)u(ph|f)a(|ji), tau(|ji),
    ka(a|)ka,
    (maa|mummy|papa) (ka|ke) bhai
  ml-Latn: >
    amma(a|)van, maaman, cheriyach(|h)an, val(i|)yach(|h)an, chittappan, kochach(|h)an,
    (ammayude|achante) (chettan|ettan|aniyan)
- ageGroup: adult
  hairStyle: long
  inheritedHairStyles: *woman
  outfit: skirt
  indianOutfit: sari
  outfitColor: red
  en: mother, mum(|my), mom(|my|ma), mam(|a|ma|my), ma, step(mother|mum|mom)
  fr: maman, mère
  hi: माँ, मम्मी, मम्मा, माता(|जी), अम्मा, अम्मी
  ml: അമ്മ, മമ്മി, ഉമ്മ, ഉമ്മച്ചി
  hi-Latn: maa, mumma, ma(a|)ta(|ji), ammi, aai
  ml-Latn: amma, umma, ummachi
- ageGroup: adult
  hairStyle: side-part
  inheritedHairStyles: *short
  outfit: sweater
  indianOutfit: kurta
  outfitColor: blue
  en: father, dad(|dy|da), papa, pappa, pa, step(father|dad)
  fr: père
  hi: पापा, पिता(|जी), बाबा, बाबूजी, अब्बा, अब्बू, डैडी
  ml: അച്ഛൻ, അച്ചൻ, അപ്പൻ, അപ്പ, പപ്പ, ഉപ്പ, വാപ്പ, ബാപ്പ, ഡാഡി
  hi-Latn: pita(|ji), ba(a|)ba, babuji, abb(a|u)
  ml-Latn: ach(|h|ch)a(|n), appa(|n), uppa, (v|b)a(a|)ppa
- ageGroup: adult
  hairStyle: bob
  inheritedHairStyles: *woman
  outfit: skirt
  indianOutfit: kurta
  outfitColor: purple
  en: mrs, ms, miss, madam, ma’am, lady, woman, nanny
  fr: madame, mme, maîtresse, nounou, voisine, institutrice
  hi: मैडम, मैम, श्रीमती, शिक्षिका, अध्यापिका, आया
  ml: മിസ്, അധ്യാപിക, ആയ
  hi-Latn: shrimati, shikshika, adhya(a|)pika
  ml-Latn: adhya(a|)pika
- ageGroup: adult
  hairStyle: side-part
  inheritedHairStyles: *short
  outfit: sweater
  indianOutfit: kurta
  outfitColor: teal
  en: mr, mister, sir, man
  fr: monsieur, maître, voisin, instituteur
  hi: सर, मास्टर(|जी), गुरुजी, शिक्षक, अध्यापक
  ml: സാർ, മാഷ്, അധ്യാപകൻ
  hi-Latn: masterji, guruji, shikshak
  ml-Latn: ma(a|)sh(|u), saar
- ageGroup: adult
  generic: true
  hairStyle: bun
  outfit: skirt
  indianOutfit: sari
  outfitColor: purple
  accessories: [square-glasses]
  en: teacher, tutor, childminder, babysitter
  fr: professeur(|e), enseignant(|e), atsem
  hi: टीचर
  ml: ടീച്ചർ
  hi-Latn: teacherji
  ml-Latn: teecher

# Children
- ageGroup: child
  hairStyle: ponytail
  inheritedHairStyles: {afro: puffs, puffs: afro, crop: puffs, curls: long-curly, ponytail: braids}
  outfit: dress
  outfitColor: pink
  en: sister, sis(|sy), stepsister, girl, niece
  fr: sœur(|ette), cousine, copine, amie, fille
  hi: बहन, बहिन, दीदी, जीजी, बाजी, सहेली
  ml: ചേച്ചി, അനിയത്തി, അനുജത്തി, സഹോദരി, പെങ്ങൾ, ഇത്ത, ഇത്താത്ത, കൂട്ടുകാരി, കുഞ്ഞേച്ചി, വല്യേച്ചി
  hi-Latn: b(e|a)h(e|a)n, d(i|ee)di, jiji, ba(a|)ji, saheli
  ml-Latn: chechi, an(i|u)(y|j)athi, pengal, itha(|tha), koottuka(a|)ri
- ageGroup: child
  hairStyle: spiky
  inheritedHairStyles: *short
  outfit: shorts
  outfitColor: green
  en: brother, bro, stepbrother, boy, nephew
  fr: frère, frérot, copain, garçon
  hi: भाई, भैया, भइया
  ml: ചേട്ടൻ, ഏട്ടൻ, അനിയൻ, അനുജൻ, സഹോദരൻ, ഇക്ക, ഇച്ചായൻ, കൂട്ടുകാരൻ, കുഞ്ഞേട്ടൻ, വല്യേട്ടൻ
  hi-Latn: bhai(|ya|yya)
  ml-Latn: chetta(|n), ettan, an(i|u)(y|j)an, ikka, icha(a|)yan, koottuka(a|)ran
- ageGroup: child
  generic: true
  hairStyle: curls
  outfit: overalls
  outfitColor: blue
  en: friend, bestie, buddy, cousin, classmate, playmate, sibling, twin
  fr: ami, camarade, jumeau
  hi: दोस्त, मित्र
  ml: സുഹൃത്ത്, ചങ്ങാതി, കസിൻ
  hi-Latn: dost, mitra
  ml-Latn: changa(a|)thi, suhruth(|u)
