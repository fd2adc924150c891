# An entry with a noun applies all its ids. An entry without one is an adjective: it applies only the
# id that fits the noun it describes.

# Hair
- noun: hair
  en: hair(|ed|cut|style), locks, fringe, bangs
  fr: cheveu, chevelure, coiffure, coupe, frange
  hi: बाल, केश
  ml: മുടി, തലമുടി, മുടിക്കാ*
  hi-Latn: ba(a|)l(|on)
  ml-Latn: mudi
- noun: hair
  curly: true
  en: curl(|y|ey), ringlet, wavy, frizzy
  fr: bouclé(|e), frisé(|e), ondulé(|e), bouclette
  hi: घुँघराला, घुँघराली, लहरदार, कर्ली
  ml: ചുരുണ്ട*, ചുരുളൻ, ചുരുൾമുടി
  hi-Latn: ghung(h|)ra(a|)l(e|a|i)
  ml-Latn: churunda, churulan
- noun: hair
  hairStyle: afro
  en: afro, coily, coils, kinky
  fr: crépu(|e)
  hi: एफ़्रो, अफ़्रो
  ml: ആഫ്രോ
  hi-Latn: afro
  ml-Latn: afro
- noun: hair
  hairStyle: puffs
  en: puff, afro puff, pom pom
  fr: pompon, choux
  hi: पफ़
  ml: പഫ്
  hi-Latn: puff
  ml-Latn: puff
- noun: hair
  hairStyle: bob
  en: bob(|bed), (chin|shoulder) length
  fr: (au|un|coupe) carré, carré
  hi: बॉब
  ml: ബോബ്
  hi-Latn: bob
  ml-Latn: bob
- noun: hair
  hairStyle: ponytail
  en: ponytail, pony tail, pony
  fr: queue de cheval
  hi: पोनीटेल, पोनी
  ml: പോണിടെയിൽ, പോണി ടെയിൽ, കുതിരവാൽ
  hi-Latn: poni
  ml-Latn: kuthirava(a|)l
- noun: hair
  hairStyle: braids
  en: braid(|ed), plait(|ed), pigtail, cornrow, (two|2) (ponytail|pony tail|pony)
  fr: tresse, natte, couette
  hi: चोटी, चुटिया
  ml: പിന്നിയ*, പിന്നൽ, മെടഞ്ഞ*
  hi-Latn: choti(|yan|yaan)
  ml-Latn: pinniya, pinnal
- noun: hair
  hairStyle: buns
  en: buns, (two|space|double) bun, bunches
  fr: macarons, chignons, deux chignon
  hi: दो जूड़ा
  ml: രണ്ട് കൊണ്ട
  hi-Latn: do j(oo|u)de
  ml-Latn: randu konda
- noun: hair
  hairStyle: bun
  en: bun, topknot, top knot
  fr: chignon
  hi: जूड़ा
  ml: കൊണ്ട, മുടിക്കെട്ട്
  hi-Latn: j(oo|u)da
  ml-Latn: konda
- noun: hair
  hairStyle: spiky
  en: spik(y|ey|es|ed), tousled, mohawk
  fr: hérissé(|e), en (brosse|pétard), ébouriffé(|e)
  hi: खड़े बाल, नुकीला, स्पाइक*
  ml: സ്പൈക്ക്, കൂർത്ത
  hi-Latn: khade ba(a|)l
  ml-Latn: koortha
- noun: hair
  hairStyle: side-part
  en: side part(|ing|ed), parting, side swept
  fr: raie
  hi: साइड माँग, माँग
  ml: വകച്ചിൽ, വകഞ്ഞ*
  hi-Latn: side ma(a|)ng
  ml-Latn: vakanja
- noun: hair
  hairStyle: crop
  en: crop(|ped), (buzz|crew) cut, buzzcut, fade, very short hair
  fr: ras, très court
  hi: बहुत छोटे बाल, फ़ौजी कट
  ml: പറ്റെ വെട്ടിയ*, ക്രോപ്പ്
  hi-Latn: fauji cut
  ml-Latn: patte vettiya
- noun: hair
  hairStyle: bald
  en: bald, no hair, hairless, shave(d|n) head, alopecia
  fr: chauve, crâne rasé, (sans|pas de) cheveux
  hi: गंजा, गंजी, बाल नहीं, टकला, मुंडन
  ml: മൊട്ട, മുടിയില്ല*, മുടി ഇല്ല, മൊട്ടത്തല, കഷണ്ടി
  hi-Latn: ganj(a|i), takl(a|u)
  ml-Latn: motta, kashandi
- noun: outfit
  hairStyle: hijab
  en: hijab(|i), headscarf, head scarf
  fr: voile, voilée, foulard
  hi: हिजाब
  ml: ഹിജാബ്, തട്ടം, തട്ടമി*, മഫ്ത
  hi-Latn: hijaab
  ml-Latn: thattam
- noun: outfit
  hairStyle: patka
  en: patka, turban
  fr: turban
  hi: पटका, पगड़ी
  ml: തലപ്പാവ്, പട്ക
  hi-Latn: pag(d|r)i
  ml-Latn: thalappa(a|)vu
- noun: hair
  hairColor: blond
  en: blond(|e), (dark|light|dirty) blond(|e)
  fr: blond(|e) (foncé|clair), blondinet(|te)
  hi: ब्लॉन्ड
  ml: ബ്ലോണ്ട്
  hi-Latn: blond
  ml-Latn: blond
- noun: hair
  hairColor: red
  en: redhead(|ed), red head, ginger, strawberry blond(|e)
  fr: roux, rousse, rouquin(|e)
  hi: लाल बाल
  ml: ചെമ്പൻ*
  hi-Latn: la(a|)l ba(a|)l
  ml-Latn: chemban
- noun: hair
  hairColor: auburn
  en: auburn, (reddish|red) brown, copper
  fr: auburn, acajou, cuivré
  hi: लाल भूरा, ताँबई
  ml: ചെമ്പിച്ച*
  hi-Latn: tambai
  ml-Latn: chembicha
- noun: hair
  hairColor: brown
  en: brunette, chestnut
  fr: châtain, châtain clair
  hi: भूरे बाल
  ml: തവിട്ടുമുടി
  hi-Latn: bh(oo|u)re ba(a|)l
  ml-Latn: thavittu mudi
- hairLength: long
  en: long
  fr: long(|ue)
  hi: लंबा, लम्बा, लंबी
  ml: നീണ്ട*, നീളൻ, നീളമുള്ള*
  hi-Latn: lamb(a|e|i)
  ml-Latn: neenda, neelamulla
- hairLength: short
  en: short
  fr: court(|e)
  hi: छोटा
  ml: ചെറിയ, കുറിയ, നീളം കുറഞ്ഞ
  hi-Latn: ch(h|)ot(e|a)
  ml-Latn: cheriya

# Clothes
- noun: outfit
  en: clothes, clothing, outfit, top, wears, wearing, dressed
  fr: vêtement, habit, tenue, habillé(|e)
  hi: कपड़ा, पोशाक
  ml: വസ്ത്രം, വേഷം, കുപ്പായം
  hi-Latn: kap(d|r)(e|a)
  ml-Latn: vasthram, kuppa(a|)yam
- noun: outfit
  outfits: [dress, skirt]
  en: dress, frock, gown, sundress
  fr: robe
  hi: फ़्रॉक, फ़्राक, ड्रेस
  ml: ഉടുപ്പ്, ഉടുപ്പിട്ട*, ഫ്രോക്ക്
  hi-Latn: fra(a|)k
  ml-Latn: udupp(|u)
- noun: outfit
  outfits: [skirt, pinafore]
  en: skirt
  fr: jupe
  hi: स्कर्ट, घाघरा, लहँगा
  ml: പാവാട, പട്ടുപാവാട
  hi-Latn: l(e|a)h(e|a)nga, ghagra
  ml-Latn: pa(a|)va(a|)da
- noun: outfit
  outfits: [pinafore, skirt]
  en: pinafore, pinafore dress, tunic
  fr: chasuble, robe chasuble, tablier
  hi: पिनाफ़ोर, ट्यूनिक
  ml: പിനാഫോർ
  hi-Latn: tunic
  ml-Latn: pinafore
- noun: outfit
  outfits: [overalls]
  en: overall, dungaree
  fr: salopette
  hi: डंगरी, डांगरी
  ml: ഡങ്കരി, ഡംഗരി
  hi-Latn: dangri
  ml-Latn: dangari
- noun: outfit
  outfits: [shorts]
  en: shorts, t shirt, tshirt, tee, tee shirt, shirt
  fr: (un|en|son) short, bermuda, chemise, maillot
  hi: निकर, नेकर, हाफ़ पैंट, टी शर्ट, टीशर्ट, शर्ट, कमीज़
  ml: നിക്കർ, ട്രൗസർ, ടീഷർട്ട്, ടീ ഷർട്ട്, ഷർട്ട്
  hi-Latn: nik(k|)ar, half pant
  ml-Latn: nikkar
- noun: outfit
  outfits: [sweater]
  en: sweater, jumper, pullover, sweatshirt, hoodie, cardigan, jersey
  fr: pull, chandail, sweat, gilet
  hi: स्वेटर
  ml: സ്വെറ്റർ
  hi-Latn: s(w|v)etar
  ml-Latn: swettar
- noun: outfit
  outfits: [sari]
  en: sari, saree
  fr: sari
  hi: साड़ी
  ml: സാരി, സെറ്റുസാരി
  hi-Latn: saa(d|r)i
  ml-Latn: saari
- noun: outfit
  outfits: [kurta]
  en: kurta, kurti, salwar, kameez, churidar
  fr: tunique
  hi: कुर्ता, कुरता, कुर्ती, सलवार
  ml: കുർത്ത, ജുബ്ബ, ചുരിദാർ
  hi-Latn: kurta
  ml-Latn: jubba
- noun: outfit
  outfits: [romper]
  en: romper, onesie, babygrow
  fr: barboteuse, grenouillère
  hi: रोम्पर, झबला
  ml: കുഞ്ഞുടുപ്പ്
  hi-Latn: jhabla
  ml-Latn: kunjuduppu

# Accessories
- noun: other
  label: glasses
  accessories: [round-glasses, square-glasses]
  en: glasses, eyeglasses, spectacles, specs, glases, 👓
  fr: lunette
  hi: चश्मा, ऐनक
  ml: കണ്ണട, കണ്ണാടി, കണ്ണടക്കാ*, കണ്ണടവ*
  hi-Latn: chas(h|)m(a|e), ainak
  ml-Latn: kannada, kanna(a|)di
- noun: other
  label: round glasses
  accessories: [round-glasses]
  replaces: square-glasses
  en: round (glasses|spectacles|specs|frames)
  fr: lunette ronde
  hi: गोल चश्मा
  ml: വട്ടക്കണ്ണട, വട്ട കണ്ണട
  hi-Latn: gol chas(h|)ma
  ml-Latn: vatta kannada
- noun: other
  label: square glasses
  accessories: [square-glasses]
  replaces: round-glasses
  en: (square|rectangular) (glasses|spectacles|specs|frames)
  fr: lunette (carrée|rectangulaire)
  hi: चौकोर चश्मा
  ml: ചതുരക്കണ്ണട, ചതുര കണ്ണട
  hi-Latn: chaukor chas(h|)ma
  ml-Latn: chathura kannada
- noun: other
  label: freckles
  accessories: [freckles]
  en: freckle(|d), freckly
  fr: tache de rousseur
  hi: झाई, झाइयाँ, झाईं, चित्ती
  ml: മുഖത്ത് പുള്ളി, പുള്ളികൾ
  hi-Latn: jha(a|)iya(a|)n
  ml-Latn: pullikal
- noun: other
  label: hearing aid
  accessories: [hearing-aid]
  en: hearing aid, cochlear implant
  fr: appareil auditif, prothèse auditive, implant cochléaire
  hi: (सुनने|कान) की मशीन, श्रवण यंत्र, हियरिंग एड
  ml: ശ്രവണസഹായി, ശ്രവണ സഹായി, ഹിയറിം(ഗ്|ങ്) എയ്ഡ്
  hi-Latn: (sunne|kaan) ki machine
  ml-Latn: s(h|)ravana saha(a|)yi
- noun: other
  label: bindi
  accessories: [bindi]
  en: bindi
  fr: bindi
  hi: बिंदी, बिन्दी, बिंदिया
  ml: പൊട്ട്, പൊട്ടുതൊട്ട*
  hi-Latn: bindiya
  ml-Latn: pott(|u)
- noun: other
  label: earrings
  accessories: [earrings]
  en: earring, ear ring, earing, stud, pierced ears
  fr: boucle d’oreille
  hi: बाली, झुमका, झुमकी, कुंडल
  ml: കമ്മൽ, ജിമിക്കി, കടുക്കൻ
  hi-Latn: ba(a|)li(|yan|yaan), jhumk(a|e|i)
  ml-Latn: kammal, jimikki
- noun: other
  label: beard
  accessories: [beard]
  en: beard(|ed), goatee
  fr: barbe, barbu
  hi: दाढ़ी
  ml: താടി
  hi-Latn: da(a|)dhi
  ml-Latn: tha(a|)di
- noun: other
  label: moustache
  accessories: [moustache]
  en: m(o|)ustache
  fr: moustach(e|u)
  hi: मूँछ, मूछ
  ml: മീശ
  hi-Latn: moo(n|)ch(|h)
  ml-Latn: meesha

# Nouns whose colour the kit does not vary. They are listed so that "brown eyes" changes nothing else.
- noun: other
  en: >
    eye(|d), eyebrow, eyelash, lash, lip, cheek, nose, teeth, leg, shoe, boot, sock, trousers,
    pants, jeans, leggings, hat, cap, bow, ribbon, clip, band, headband, hair (band|clip|bow), bag,
    coat, jacket, sleeve(|d), frame
  fr: yeux, œil, joue, cil, chaussure, botte, pantalon, chapeau, ruban, manteau, manche
  hi: आँख, गाल, जूता, टोपी, रिबन, पैंट, क़द
  ml: കണ്ണ്, കവിൾ, ഷൂസ്, ചെരിപ്പ്, തൊപ്പി, റിബൺ
  hi-Latn: a(a|)nkh(|en|ein|on), joote, topi
  ml-Latn: kann(u|ukal), thoppi

# Skin
- noun: skin
  en: skin(|ned), complexion, skin (tone|colour|color)
  fr: peau, teint
  hi: त्वचा, रंगत, चमड़ी
  ml: ചർമ്മം, ചർമം, തൊലി
  hi-Latn: t(w|v)acha, rangat
  ml-Latn: tholi, charmam
- noun: skin
  skinTone: tone-2
  en: fair skin(|ned)
  fr: peau claire
  hi: गोरा, गोरी
  ml: വെളുത്ത നിറം
  hi-Latn: gor(a|i)
  ml-Latn: velutha niram
- noun: skin
  skinTone: tone-5
  en: wheatish, tan(|ned)
  fr: (peau mate|teint mat), bronzé(|e), métis(|se)
  hi: गेहुँआ, गेहुआँ, गेहुआ, गेहुँई
  ml: ഇരുനിറ*, ഗോതമ്പ് നിറം
  hi-Latn: gehu(a|an|wa)
  ml-Latn: iruniram
- noun: skin
  skinTone: tone-7
  en: dusky
  fr: peau brune
  hi: साँवला, साँवली
  ml: ഇരുണ്ട നിറം
  hi-Latn: sa(a|)n(w|v)l(a|i)
  ml-Latn: irunda niram
- skinTone: tone-1
  en: pale, porcelain, very (fair|light|pale)
  fr: pâle, très clair(|e)
  hi: बहुत हल्की
  ml: വിളറിയ
  hi-Latn: bahut halki
  ml-Latn: vilariya
- skinTone: tone-2
  hairColor: blond
  en: fair, light
  fr: clair(|e)
  hi: हल्का, हल्की
  ml: ഇളം
  hi-Latn: halk(a|i|e)
  ml-Latn: ilam
- skinTone: tone-3
  en: beige, peach(|y), light medium
  fr: beige, pêche
  hi: बादामी
  ml: ചന്ദനനിറ*
  hi-Latn: bada(a|)mi
  ml-Latn: chandana niram
- skinTone: tone-4
  outfitColor: green
  en: olive
  fr: olive
  hi: ज़ैतूनी
  ml: ഒലിവ്
  hi-Latn: (z|j)aitooni
  ml-Latn: olive
- skinTone: tone-5
  hairColor: brown
  en: light brown, golden brown
  fr: (brun|brune|marron) clair
  hi: हल्का भूरा, हल्की भूरी
  ml: ഇളം തവിട്ട്
  hi-Latn: halk(a|e) bh(oo|u)r(a|e)
  ml-Latn: ilam thavittu
- skinTone: tone-6
  en: medium, caramel
  fr: caramel, dorée
  hi: मध्यम
  ml: ഇടത്തരം
  hi-Latn: madhyam
  ml-Latn: idatharam
- skinTone: tone-7
  hairColor: brown
  en: brown, medium brown
  fr: marron
  hi: भूरा, भूरी, कत्थई
  ml: തവിട്ട്, തവിട്ടുനിറ*, ബ്രൗൺ
  hi-Latn: bh(oo|u)r(a|e|i)
  ml-Latn: thavitt(|u)
- skinTone: tone-8
  hairColor: dark-brown
  en: dark, dark brown
  fr: foncé(|e), brun(|e), (brun|châtain|marron) foncé
  hi: गहरा, गहरी, गहरा भूरा, गहरी भूरी
  ml: ഇരുണ്ട, കടും തവിട്ട്
  hi-Latn: g(e|a)hr(a|e|i)
  ml-Latn: irunda
- skinTone: tone-9
  hairColor: black
  en: black, jet black
  fr: noir(|e)
  hi: काला, काली
  ml: കറുത്ത*, കറുപ്പ്
  hi-Latn: ka(a|)l(a|e|i)
  ml-Latn: karutha, karupp(|u)
- skinTone: tone-10
  hairColor: black
  en: very dark, very dark brown, deep(|est), deep brown, darkest, ebony
  fr: très foncé(|e), ébène
  hi: बहुत (गहरा|गहरी)
  ml: വളരെ ഇരുണ്ട
  hi-Latn: bahut g(e|a)hr(a|i)
  ml-Latn: valare irunda

# Other colours
- skinTone: tone-2
  hairColor: white
  en: white
  fr: blanc(|he)
  hi: सफ़ेद
  ml: വെളുത്ത, വെള്ള
  hi-Latn: safed
  ml-Latn: velutha, vella
- hairColor: grey
  en: gr(e|a)y(|ing), silver, salt and pepper
  fr: gris(|e), argenté, poivre et sel
  hi: स्लेटी, खिचड़ी, पके
  ml: നരച്ച*, ചാരനിറ*
  hi-Latn: sleti
  ml-Latn: naracha
- hairColor: blond
  outfitColor: yellow
  en: yellow, gold(|en), mustard, sandy
  fr: jaune, doré
  hi: पीला, पीली, सुनहरा, सुनहरी
  ml: മഞ്ഞ, മഞ്ഞനിറ*, സ്വർണ*
  hi-Latn: p(ee|i)l(a|i|e), sun(e|a)hr(a|e|i)
  ml-Latn: manja
- hairColor: red
  outfitColor: orange
  en: orange
  fr: orange
  hi: नारंगी, केसरिया, संतरी
  ml: ഓറഞ്ച്
  hi-Latn: na(a|)rangi
  ml-Latn: oranju
- hairColor: red
  outfitColor: red
  en: red, maroon, crimson, scarlet
  fr: rouge, bordeaux
  hi: लाल
  ml: ചുവന്ന*, ചുവപ്പ്, ചുമന്ന
  hi-Latn: la(a|)l
  ml-Latn: chuvanna, chuvapp(|u)
- outfitColor: pink
  en: pink, magenta
  fr: rose, fuchsia
  hi: गुलाबी, पिंक
  ml: പിങ്ക്, റോസ്
  hi-Latn: gula(a|)bi
  ml-Latn: pink
- outfitColor: purple
  en: purple, violet, lilac, lavender
  fr: violet(|te), mauve, lilas
  hi: बैंगनी, जामुनी
  ml: പർപ്പിൾ, വയലറ്റ്, ഊത
  hi-Latn: b(ai|e)ng(a|)ni, ja(a|)muni
  ml-Latn: ootha
- outfitColor: blue
  en: blue, navy, denim
  fr: bleu(|e), marine
  hi: नीला, नीली, आसमानी
  ml: നീല, നീലനിറ*
  hi-Latn: n(ee|i)l(a|i|e), a(a|)sma(a|)ni
  ml-Latn: neela
- outfitColor: teal
  en: teal, turquoise, aqua, blue green
  fr: turquoise, bleu (canard|vert)
  hi: फ़िरोज़ी
  ml: ടീൽ, നീലപ്പച്ച
  hi-Latn: firo(z|j)i
  ml-Latn: neelappacha
- outfitColor: green
  en: green
  fr: vert(|e)
  hi: हरा, हरी
  ml: പച്ച, പച്ചനിറ*
  hi-Latn: har(a|i|e)
  ml-Latn: pach(|ch)a
