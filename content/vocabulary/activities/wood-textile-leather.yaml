# Wood, textile and leather trades.

entries:
  - label: menuisier
    synonyms:
      [menuisière, joiner, escaliéteur, monteur en agencement, escaliéteuse, monteuse en agencement]
    classes:
      [
        wood-dust,
        wood-moulds,
        noise-woodworking,
        sanders,
        nailers,
        upper-limb-movements,
        kneeling,
        loads-construction,
        solvent-coatings,
        polyurethane-adhesives,
        formaldehyde-adhesives,
        asbestos-cutting,
      ]
    main:
      tables:
        - RG-42
        - RG-47
        - RG-57
        - RG-69
        - RG-79
        - RG-98
        - RA-29
        - RA-36
        - RA-39
        - RA-46
        - RA-53
        - RA-57bis
  - label: menuiserie
    synonyms: [menuisier poseur, agenceur, menuisière poseuse, agenceuse]
    classes:
      [
        wood-dust,
        wood-moulds,
        noise-woodworking,
        sanders,
        nailers,
        upper-limb-movements,
        kneeling,
        loads-construction,
        solvent-coatings,
        polyurethane-adhesives,
        formaldehyde-adhesives,
        asbestos-cutting,
      ]
    main:
      tables:
        - RG-42
        - RG-47
        - RG-57
        - RG-69
        - RG-79
        - RG-98
        - RA-29
        - RA-36
        - RA-39
        - RA-46
        - RA-53
        - RA-57bis
  - label: menuisier aluminium
    synonyms: [menuisier alu]
    classes: [noise-metalwork, hammer-drills, upper-limb-movements, loads-construction]
  - label: ébéniste
    synonyms:
      [
        ébénisterie,
        restaurateur de meubles,
        marqueteur,
        fabrication de meubles,
        ameublement,
        cabinetmaker,
        chaisier,
        placagiste,
        tabletier,
        restauratrice de meubles,
        marqueteuse,
        chaisière,
        tabletière,
      ]
    classes:
      [
        wood-dust,
        wood-moulds,
        noise-woodworking,
        sanders,
        upper-limb-movements,
        solvent-coatings,
        polyurethane-coatings,
        formaldehyde-adhesives,
      ]
    links:
      RG-10: vernissage d'ébénisterie
    main:
      tables:
        - RG-42
        - RG-47
        - RG-57
        - RG-62
        - RG-69
        - RG-84
        - RA-29
        - RA-36
        - RA-39
        - RA-43
        - RA-46
        - RA-48
  - label: scieur
    synonyms: [scieuse, scierie, ouvrier de scierie, sawmill, déligneur, déligneuse]
    classes:
      [
        wood-dust,
        wood-moulds,
        noise-woodworking,
        upper-limb-movements,
        loads-farming,
        forklift-driving,
      ]
    links:
      RG-14: trempage du bois
      RA-10: usinage de bois traités
      RA-13: trempage du bois
      RA-13bis: traitements des bois coupés
      RA-56: manipulation et de sciage du bois
    main:
      tables:
        - RG-42
        - RG-47
        - RG-57
        - RG-98
        - RA-36
        - RA-39
        - RA-46
        - RA-57bis
  - label: toupilleur
    synonyms:
      [
        opérateur sur machines à bois,
        tourneur sur bois,
        sculpteur sur bois,
        woodworker,
        sabotier,
        boisselier,
        chantourneur,
        charron,
        toupilleuse,
        opératrice sur machines à bois,
        tourneuse sur bois,
        sculptrice sur bois,
        sabotière,
        boisselière,
        chantourneuse,
        charronne,
      ]
    classes: [wood-dust, noise-woodworking, repeated-gripping]
    main:
      tables:
        - RG-47
        - RA-36
  - label: tonnelier
    synonyms:
      [
        tonnelière,
        tonnellerie,
        merrandier,
        cooper,
        foudrier,
        mérandier,
        merrandière,
        foudrière,
        mérandière,
      ]
    classes: [wood-dust, noise-woodworking, hammering, upper-limb-movements, loads-manufacturing]
    main:
      tables:
        - RG-42
        - RG-47
        - RG-57
        - RG-69
        - RA-29
        - RA-36
        - RA-39
        - RA-46
  - label: luthier
    synonyms: [luthière, facteur d'instruments, archetier, archetière]
    classes: [wood-dust, solvent-coatings, hand-movements]
    main:
      tables:
        - RG-47
        - RG-57
        - RA-36
        - RA-39
  - label: fabricant de palettes
    synonyms:
      [
        caisserie,
        réparateur de palettes,
        palettier,
        fabricante de palettes,
        réparatrice de palettes,
      ]
    classes: [wood-dust, noise-woodworking, nailers, upper-limb-movements, loads-manufacturing]
    main:
      tables:
        - RG-42
        - RG-47
        - RG-57
        - RA-36
        - RA-39
        - RA-46
  - label: fabrication de panneaux
    synonyms: [usine de contreplaqué, fabrication d'aggloméré, lamellé-collé]
    classes:
      [wood-dust, wood-moulds, noise-woodworking, formaldehyde-adhesives, polyurethane-adhesives]
    links:
      RG-43bis: fabrication des panneaux de bois
    main:
      tables:
        - RG-43
        - RG-43bis
        - RG-47
        - RA-28
        - RA-36
  - label: charpentier de marine
    synonyms: [menuisier naval, shipwright]
    classes:
      [
        wood-dust,
        noise-woodworking,
        asbestos-shipyards,
        epoxy-resins,
        solvent-coatings,
        sanders,
        upper-limb-movements,
        kneeling,
      ]
    main:
      tables:
        - RG-30
        - RG-42
        - RG-47
        - RG-57
        - RA-36
        - RA-39
        - RA-46
  - label: vernisseur
    synonyms: [vernisseuse, laqueur, vernissage, laquage, laqueuse]
    classes:
      [
        solvent-coatings,
        benzene-coatings,
        polyurethane-coatings,
        epoxy-resins,
        sanders,
        upper-limb-movements,
      ]
    links:
      RG-43: emploi et manipulation de l'aldéhyde formique
    main:
      tables:
        - RG-57
        - RG-62
        - RG-84
        - RA-39
        - RA-43
        - RA-48
  - label: traitement du bois
    synonyms: [traitement des charpentes, imprégnation du bois, traitement anti-termites]
    classes: [wood-preservatives, pesticide-use, coal-tar, cleaning-solvents]
    links:
      RG-10: chromates et bichromates alcalins
      RG-10bis: chromates et bichromates alcalins
      RG-20: manipulation ou à l'inhalation d'arsenic
      RG-47: manipulation, traitement et usinage des bois
      RG-65: insecticides organochlorés
      RA-10: manipulation ou emploi d'arsenic
      RA-34: chromates et bichromates alcalins
      RA-36: manipulation, traitement et usinage des bois
    main:
      tables:
        - RG-14
        - RG-20
        - RG-102
        - RA-10
        - RA-13
        - RA-13bis
        - RA-58
        - RA-59
        - RA-61
  - label: tapissier
    synonyms: [tapissière, tapissier d'ameublement, matelassier, upholsterer, matelassière]
    classes: [upper-limb-movements, nailers, solvent-coatings]
    links:
      RG-66: emploi de plumes et de duvets
    main:
      tables:
        - RG-57
        - RA-39
  - label: vannier
    synonyms:
      [
        vannière,
        vannerie,
        rempailleur,
        canneur,
        rotinier,
        osiériculteur,
        rempailleuse,
        canneuse,
        rotinière,
        osiéricultrice,
      ]
    classes: [repeated-gripping]
  - label: bouchonnier
    synonyms: [bouchonnerie, travail du liège]
    links:
      RG-66bis: malt, paprika, liège
      RA-45: particules végétales moisies
  - label: industrie textile
    synonyms: [ouvrier du textile, ouvrière du textile, usine textile, textile worker]
    classes: [plant-fibre-dust, industrial-dyes, upper-limb-movements]
    links:
      RG-36: huiles d'ensimage de fibres textiles
      RG-42: tissage sur métiers ou machines à tisser
      RG-43: apprêtage des peaux ou des tissus
      RG-66bis: filatures du coton
      RA-54: poussière de coton, lin, chanvre
    main:
      tables:
        - RG-42
        - RG-57
        - RG-66
        - RG-90
        - RA-39
        - RA-45
        - RA-54
  - label: fileur
    synonyms:
      [
        fileuse,
        filature,
        cardeur,
        cardeuse,
        bobineuse,
        ourdisseur,
        spinner,
        retordeur,
        moulinier,
        bobineur,
        ourdisseuse,
        retordeuse,
        moulinière,
      ]
    classes: [plant-fibre-dust, upper-limb-movements]
    links:
      RG-36: huiles d'ensimage de fibres textiles
      RG-42: peigneuses, machines à filer
      RG-66bis: filatures du coton
    main:
      tables:
        - RG-42
        - RG-66
        - RG-90
        - RA-45
  - label: tisserand
    synonyms:
      [
        tisserande,
        tisseur,
        tisseuse,
        tissage,
        métier à tisser,
        weaver,
        tulliste,
        passementier,
        rubanier,
        racheliste,
        noueur de chaîne,
        gareur,
        passementière,
        rubanière,
        noueuse de chaîne,
        gareuse,
      ]
    classes: [upper-limb-movements]
    links:
      RG-42: tissage sur métiers ou machines à tisser
      RG-66: tissage de textiles d'origine végétale
  - label: teilleur
    synonyms: [teilleuse, teillage, teillage du lin]
    classes: [plant-fibre-dust]
    links:
      RA-54: teillage
    main:
      tables:
        - RG-90
        - RA-54
  - label: teinturier
    synonyms:
      [teinturière, teinture textile, ennoblisseur, ennoblissement textile, dyer, mordançage]
    classes: [industrial-dyes, upper-limb-movements]
    links:
      RG-10: mordants en teinture
      RG-10bis: emploi de chromates et bichromates alcalins
    main:
      tables:
        - RG-15
        - RG-15bis
        - RG-15ter
        - RG-66
        - RA-45
  - label: apprêteur textile
    synonyms: [apprêteuse, apprêt des tissus]
    links:
      RG-43: apprêtage des peaux ou des tissus
      RG-43bis: apprêt et finition de voiles de tulle
      RA-28: l'emploi de l'aldéhyde formique
  - label: couturier
    synonyms:
      [
        couturière,
        couture,
        mécanicienne en confection,
        piqueuse,
        retoucheuse,
        brodeuse,
        bonnetière,
        machine à coudre,
        dressmaker,
        brodeur,
        confectionneur,
        confectionneuse,
        coupeur en confection,
        retoucheur,
        tailleur de vêtements,
        modéliste,
        patronnier,
        corsetier,
        giletier,
        culottier,
        apiéceur,
        surjeteur,
        ourleur,
        remailleur,
        stoppeur,
        raccommodeur,
        tricoteur,
        dentelier,
        lissier,
        bonnetier,
        ramendeur,
        voilerie,
        industrie de l'habillement,
        patronnière,
        corsetière,
        giletière,
        culottière,
        apiéceuse,
        surjeteuse,
        ourleuse,
        remailleuse,
        stoppeuse,
        raccommodeuse,
        tricoteuse,
        lissière,
        ramendeuse,
      ]
    classes: [upper-limb-movements]
  - label: pressing
    synonyms:
      [
        nettoyage à sec,
        employé de pressing,
        employée de pressing,
        teinturerie,
        détacheur,
        dry cleaner,
        teinturier,
        teinturière,
        détacheuse,
      ]
    classes: [cleaning-solvents, upper-limb-movements]
    links:
      RG-11: teinture-dégraissage
      RG-12: tétrachloroéthylène
      RA-21: tétrachloroéthylène
    main:
      tables:
        - RG-12
        - RG-57
        - RG-84
        - RA-21
        - RA-39
        - RA-48
  - label: blanchisseur
    synonyms:
      [
        blanchisseuse,
        blanchisserie,
        lingère,
        agent de blanchisserie,
        buandier,
        laverie,
        laundry worker,
        lavandier,
        linger,
      ]
    classes: [upper-limb-movements, cleaning-products, enzymes, care-service-staff, hospital-linen]
    links:
      RG-66bis: utilisation de détergents et de lessives
    main:
      tables:
        - RG-57
        - RG-65
        - RG-66
        - RG-76
        - RA-39
        - RA-44
        - RA-45
  - label: repasseur
    synonyms: [repasseuse, repassage, presseur, presseuse]
    classes: [upper-limb-movements]
  - label: tanneur
    synonyms:
      [
        tanneuse,
        tannerie,
        tannage,
        mégissier,
        mégisserie,
        corroyeur,
        tanner,
        palissonneur,
        chagrineur,
        mégissière,
        corroyeuse,
        palissonneuse,
        chagrineuse,
      ]
    classes: [raw-hides, industrial-dyes, upper-limb-movements, loads-manufacturing]
    links:
      RG-10: tannage au chrome
      RG-10bis: emploi de chromates et bichromates alcalins
      RG-20: dans le travail du cuir
      RG-43: apprêtage des peaux
      RG-43bis: traitements des peaux
      RA-28: traitement des peaux
      RA-28bis: traitement des peaux
      RA-34: traitement des peaux
      RG-24: caprins, ovins, bovins, porcins, avec leurs produits
      RA-6: caprins, ovins, bovins, porcins, de leurs produits
    main:
      tables:
        - RG-10
        - RG-15ter
        - RG-18
        - RG-43
        - RG-57
        - RG-88
        - RA-4
        - RA-28
        - RA-34
        - RA-39
  - label: cordonnier
    synonyms:
      [cordonnière, cordonnerie, bottier, industrie de la chaussure, shoemaker, chausseur, bottière]
    classes:
      [
        hexane-adhesives,
        solvent-coatings,
        benzene-coatings,
        polyurethane-adhesives,
        hammering,
        repeated-gripping,
        allergenic-products,
      ]
    links:
      RG-65: résines dérivées du para-tert-butylphénol
    main:
      tables:
        - RG-57
        - RG-59
        - RG-65
        - RG-84
        - RA-39
        - RA-41
        - RA-44
        - RA-48
  - label: maroquinier
    synonyms:
      [
        maroquinière,
        maroquinerie,
        sellier,
        sellerie,
        sellier-garnisseur,
        bourrelier,
        gantier,
        leather worker,
        gainier,
        malletier,
        ceinturier,
        harnacheur,
        sellière,
        sellière-garnisseuse,
        bourrelière,
        gantière,
        gainière,
        malletière,
        ceinturière,
        harnacheuse,
      ]
    classes: [hexane-adhesives, solvent-coatings, hammering, upper-limb-movements]
    main:
      tables:
        - RG-57
        - RG-59
        - RG-84
        - RA-39
        - RA-41
        - RA-48
  - label: fourreur
    synonyms:
      [
        pelletier,
        pelleterie,
        chapelier,
        feutrier,
        furrier,
        chapellerie,
        fourreuse,
        chapelière,
        feutrière,
      ]
    classes: [furs, hand-movements]
    links:
      RG-2: feutrage des poils sécrétés
      RA-12: manipulation de poils d'animaux
    main:
      tables:
        - RG-66
        - RG-66bis
        - RA-45
  - label: taxidermiste
    synonyms: [taxidermie, empailleur]
    classes: [furs, raw-hides, rabies-suspect-animals]
    links:
      RG-2: naturalisation d'animaux
      RG-20: dans le travail du cuir
      RG-43: apprêtage des peaux
      RA-12: traitement de peaux
      RA-28: traitement des peaux
    main:
      tables:
        - RG-2
        - RG-20
        - RG-43
        - RG-66
        - RA-12
        - RA-28
        - RA-45
  - label: plumassier
    synonyms: [plumassière, fabrication de couettes, plumasserie]
    classes: [birds]
    links:
      RG-66: emploi de plumes et de duvets
  - label: trieur de laine
    synonyms: [lavage de la laine, délainage, délaineur, trieuse de laine, délaineuse]
    classes: [ruminants]
    links:
      RG-18:
        [
          marchandises susceptibles d'avoir été souillées par des animaux,
          en contact avec des animaux atteints,
        ]
      RG-88: traitement de suints
      RA-4:
        [
          marchandises susceptibles d'avoir été souillées par des animaux,
          en contact avec des animaux atteints,
        ]
      RA-51: traitement de suints
  - label: industrie du bois
    synonyms: [ouvrier du bois, métiers du bois, ouvrière du bois]
    classes:
      [
        wood-dust,
        wood-moulds,
        noise-woodworking,
        sanders,
        formaldehyde-adhesives,
        upper-limb-movements,
        loads-manufacturing,
      ]
    main:
      tables:
        - RG-42
        - RG-47
        - RG-57
        - RG-69
        - RG-98
        - RA-29
        - RA-36
        - RA-39
        - RA-46
        - RA-57bis
  - label: costumier
    synonyms: [costumière, modiste, haute couture]
    classes: [upper-limb-movements]
    links:
      RG-66: [fourrures et feutres naturels, plumes et de duvets]
