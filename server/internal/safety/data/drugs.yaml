refused:
  en: >
    drug(|ged), cocaine, heroin, meth, methamphetamine, marijuana, cannabis, hashish, opium, opioid,
    fentanyl, ketamine, lsd, mdma, ecstasy, narcotic, overdos*, junkie, stoned, (get|gets|got|getting) high,
    smok(e|ed|ing) (|some) (weed|pot|crack|ganja|a joint|a pipe), cigarette, cigar, tobacco, nicotine,
    vap(e|ed|ing), alcohol(|ic), liquor, booze, drunk(|en|ard), hangover, 🚬, 🍺, 🍻, 🍷, 🥃
  fr: >
    drogu(e|ée|er), cocaïne, (de l|à l) héroïne, haschich, beuh, stupéfiants, fum(e|er|é|ent) un joint,
    clope, cigare, tabac, vapot*, alcool*, bière, ivre, ivrogne, saoul(|e), soûle, pastis,
    (complètement|trop) bourré(|e)
  hi: >
    शराब, शराबी, दारू, नशा, नशीला, नशीली, नशेड़ी, ड्रग, ड्रग्स, गाँजा, चरस, अफ़ीम, कोकीन, भाँग, सिगरेट,
    बीड़ी, तंबाकू, तम्बाकू, गुटखा, हुक्का, (बीयर|बियर) पी*
  ml: >
    മദ്യ*, മയക്കുമരുന്ന*, മയക്കു മരുന്ന്, ലഹരിമരുന്ന*, ലഹരിവസ്തു, കഞ്ചാവ്, ചാരായം, കള്ളുകുടി*, കള്ള് കുടി*,
    കള്ളുഷാപ്പ്, സിഗരറ്റ്, ബീഡി, പുകവലി*, പുകയില, കൊക്കെയ്ൻ, ബിയർ കുടി*
  hi-Latn: shara(a|)b(|i), daaru, nashe(|di), gaanja, ganja (pee|piya|peena), charas, afeem, b(ee|i)di, tamba(a|)ku, gutkha
  ml-Latn: kanja(a|)v(|u), madyam, madyapa*, cha(a|)rayam, kallu kudi*, kallukudi*, mayakkumarunn*, pukavali*
refusedExceptInNames:
  en: beer, wine, whisk(y|ey), vodka, brandy, rum, gin, tequila, champagne
  fr: vin, rhum
  hi: व्हिस्की
  ml: ലഹരി, വിസ്കി, ബ്രാണ്ടി
  hi-Latn: daru, nasha, bhang
allowed:
  en: (ginger|root) beer, wine red, rum (pum|tum|pa), drug store, (get|gets|got|getting) high (up|enough)
