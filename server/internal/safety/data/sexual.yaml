refused:
  en: >
    sex(|y|ual|ually|ting), porn(o|ography|ographic|star|hub), xxx, erotic*, nude, nudity, naked,
    topless, strip(per|tease), strip club, orgasm*, orgy, masturbat*, ejaculat*, intercourse,
    (make|makes|made|making) love, blow job, (blow|hand)job, dildo, vibrator, condom, fetish*, bdsm,
    horny, penis, vagina, vulva, clitoris, testicle, genital*, nipple, boob, boobies, tits, titties,
    rap(e|ed|ing|ist), molest*, fondl*, grop(e|ed|ing), incest*, p(a|)edophil*, prostitut*,
    brothel, hooker, whore, slut(|ty), fuck*, motherfuck*, f ck(|ing|ed), fck(|ing), fuk(ing|ed),
    cunt, wank(|er|ing), jerk off, cocksucker, hentai, milf, 🖕
  fr: >
    sexe, sexuel*, sexualité, porno*, éroti*, (tout|toute|tous) nu(|e), nudité, seins, orgasme,
    partouze, masturb*, branl(er|ette|eur), (faire|fait|font|faisaient) l’amour, pénis, vagin, couille,
    (la|ma|ta|sa|une|grosse) bite, nichon, viol, viol(er|ée|eur), a violé, inceste, pédophil*,
    prostitu*, bordel, pute, putain, salope, baise(|nt|r avec), encul*, niqu(er|ez), nique (ta|sa|la),
    fellation, sodom*, préservatif
  hi: >
    सेक्स, सेक्सी, यौन, संभोग, सम्भोग, अश्लील, पोर्न, नंगा, नंगी, नग्न, बलात्कार*, रेप, छेड़छाड़ की,
    वेश्या*, रंडी, रण्डी, हस्तमैथुन, योनि, चूत, लंड, लौड़ा, चोद*, चुदा*, भोसड़*, गाँड, चूची, कंडोम
  ml: >
    സെക്സ്, സെക്സി, ലൈംഗിക*, സംഭോഗ*, അശ്ലീല*, നഗ്ന*, ബലാത്സംഗ*, ബലാൽസംഗ*, പീഡിപ്പി*, പീഡനം, വേശ്യ*,
    സ്വയംഭോഗ*, യോനി, കുണ്ണ, പൂറ്, പൂറി*, കൂത്തിച്ചി, തേവിടിശ്ശി, കമ്പിക്കഥ, നീലച്ചിത്രം
  hi-Latn: >
    bala(a|)tka(a|)r(|i), sambhog, ashleel, nang(a|i), choot, chod(a|na|u), chud(ai|wa),
    bhos(d|ad)*, gaand, la(u|w|v)d(a|e), veshya
  ml-Latn: >
    kunna, poor(u|imon|imone|imol|imole), koothichi, thevidi(ss|sh)i, balatsangam, kambi(k|)katha,
    laingika*
refusedExceptInNames:
  en: dick, cock, pussy, fanny, anal, anus, semen, sperm, porn, cum
  fr: nique
  hi-Latn: lund, randi
allowed:
  en: pussy (cat|willow), cock a doodle, naked eye, (blue|great) tits, moby dick, fanny pack, nude colo*
  fr: pique niqu(e|er|ent), (fromage|carotte|gruyère) rape
  hi: नंगे (पैर|पाँव)
  hi-Latn: choot (gaya|gayi|gai)
allowedSpellings: [râpe, râpes, râpé, râpés]
