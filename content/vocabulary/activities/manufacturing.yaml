# Chemicals, plastics, electronics, energy, paper, printing and factory work.

entries:
  - label: ouvrier d'usine
    synonyms:
      [
        ouvrière d'usine,
        agent de production,
        opérateur de production,
        opératrice de production,
        agent de fabrication,
        ouvrier spécialisé,
        factory worker,
        ouvrier,
        ouvrière,
        usine,
        opérateur de fabrication,
        ouvrier de production,
        ouvrier à la chaîne,
        ouvrier qualifié,
        ouvrière spécialisée,
        ouvrière qualifiée,
        agente de fabrication,
      ]
    classes: [upper-limb-movements, loads-manufacturing]
  - label: conducteur de ligne
    synonyms:
      [
        conductrice de ligne,
        conducteur de machine,
        opérateur sur machine,
        machine operator,
        pilote de ligne de production,
        conducteur de ligne de production,
        pilote d'installation,
        opérateur de ligne,
      ]
    classes: [upper-limb-movements, loads-manufacturing]
  - label: monteur-assembleur
    synonyms: [monteuse-assembleuse, assembleur, agent de montage, assemblage, assembler]
    classes: [upper-limb-movements, nailers]
    main:
      tables:
        - RG-57
        - RA-39
  - label: agent de conditionnement
    synonyms:
      [
        conditionneuse,
        conditionneur,
        emballeur,
        emballeuse,
        emballage,
        mise en carton,
        packer,
        empaqueteur,
        ensacheur,
        étiqueteur,
        flaconneur,
        opérateur de conditionnement,
        flaconneuse,
      ]
    classes: [upper-limb-movements, loads-manufacturing, heated-plastics]
    main:
      tables:
        - RG-57
        - RG-98
        - RA-39
        - RA-57bis
  - label: industrie chimique
    synonyms:
      [
        opérateur de la chimie,
        usine chimique,
        ouvrier de la chimie,
        chemical industry,
        opératrice de la chimie,
        ouvrière de la chimie,
      ]
    classes: [laboratory-solvents, amine-hardeners, asbestos-maintenance]
    links:
      RG-2: dans l'industrie chimique
      RG-3: dans l'industrie chimique
      RG-4: notamment en organosynthèse
      RG-4bis: notamment en organosynthèse
      RG-5: fabrication de certains dérivés du phosphore
      RG-9: intermédiaire de synthèse
      RG-11: manipulation du tétrachlorure de carbone
      RG-12: préparation, emploi, manipulation des agents nocifs
      RG-13: fabrication des dérivés nitrés et chloronitrés
      RG-14: manipulation des dérivés nitrés du phénol
      RG-15: manipulation des amines aromatiques
      RG-15bis: utilisation des amines aromatiques
      RG-15ter: synthèse de colorants dans l'industrie chimique
      RG-22: fabrication du sulfure de carbone
      RG-26: préparation du bromure de méthyle
      RG-27: manipulation du chlorure de méthyle
      RG-32: fabrication des fluorocarbones
      RG-43: fabrication de substances chimiques
      RG-43bis: préparation de l'aldéhyde formique
      RG-50: manipulation de la phénylhydrazine
      RG-51: préparation des résines époxydiques
      RG-52: ateliers de polymérisation
      RG-52bis: ateliers de polymérisation
      RG-62: fabrication de fibres synthétiques
      RG-65: préparation, emploi, manipulation des agents nocifs
      RG-66: anhydrides d'acides volatils
      RG-66bis: anhydrides d'acides volatils
      RG-74: agents de synthèse
      RG-81: fabrication du chlorométhyl-méthyléther
      RG-99: production, transport, logistique et utilisation du 1.3 butadiène
      RA-19: production, transport et utilisation du benzène
      RA-21: préparation, emploi, manipulation des agents nocifs
    main:
      tables:
        - RG-4
        - RG-15ter
        - RG-30
        - RG-65
        - RG-66
        - RG-84
  - label: chimiste
    synonyms:
      [technicien chimiste, technicienne chimiste, aide-chimiste, laboratoire de chimie, chemist]
    classes: [laboratory-solvents, hydrofluoric-acid, amine-hardeners]
    links:
      RG-4: réactif de laboratoire
      RG-4bis: réactif de laboratoire
      RG-11: tétrachlorure de carbone comme dissolvant
      RG-12: préparation, emploi, manipulation des agents nocifs
      RG-15: manipulation des amines aromatiques
      RG-43: emploi et manipulation de l'aldéhyde formique
      RG-50: manipulation de la phénylhydrazine
      RG-75: sélénium comme réactif chimique
      RA-19: réactif de laboratoire
      RA-21: préparation, emploi, manipulation des agents nocifs
    main:
      tables:
        - RG-4
        - RG-12
        - RG-84
        - RA-19
        - RA-21
        - RA-48
  - label: raffinerie
    synonyms:
      [
        pétrochimie,
        raffineur,
        raffinage du pétrole,
        industrie pétrolière,
        refinery,
        consoliste,
        raffineuse,
      ]
    classes: [petrol-handling, asbestos-maintenance, noise-compressors]
    links:
      RG-4:
        [
          'production, extraction, rectification du benzène',
          'transvasement, manipulation de ces carburants',
        ]
      RG-36bis: contact cutané avec des résidus de craquage
      RG-99: raffinage de certaines coupes pétrolières
    main:
      tables:
        - RG-4
        - RG-30
        - RG-30bis
        - RG-36bis
        - RG-99
  - label: emplissage de bouteilles de gaz
    synonyms: [centre emplisseur, installateur GPL, installatrice GPL]
    links:
      RG-99:
        [
          'conditionnement, transport de gaz de pétrole liquéfié',
          équipements fonctionnant au GPL ou butane,
        ]
  - label: fabrication de colorants
    synonyms: [fabrication de pigments, industrie des colorants]
    classes: [lead-handling]
    links:
      RG-10: fabrication de pigments
      RG-10bis: emploi de chromates et bichromates alcalins
      RG-10ter: fabrication du chromate de zinc
      RG-13: matières colorantes
      RG-14: matières colorantes
      RG-15: manipulation des amines aromatiques
      RG-15bis: matières colorantes
      RG-15ter: synthèse de colorants
      RG-50: manipulation de la phénylhydrazine
      RG-61: fabrication de pigments
      RG-66: préparation et mise en œuvre de colorants
      RG-75: pigments contenant du sélénium
    main:
      tables:
        - RG-13
        - RG-15
        - RG-15bis
        - RG-15ter
  - label: fabrication de peintures
    synonyms:
      [fabrication d'encres, fabrication de vernis, fabrication de colles, coloriste en peinture]
    classes:
      [
        solvent-coatings,
        benzene-coatings,
        polyurethane-coatings,
        epoxy-resins,
        methyl-methacrylate,
        lead-handling,
      ]
    links:
      RG-15ter: fabrication d'encres et de peintures
      RG-25: dans certaines peintures
      RG-66: anhydrides d'acides volatils
    main:
      tables:
        - RG-4
        - RG-15ter
        - RG-51
        - RG-62
        - RG-84
        - RA-19
        - RA-43
        - RA-44
        - RA-48
  - label: fabrication de pesticides
    synonyms: [industrie phytosanitaire, agrochimie]
    classes: [pesticide-use]
    links:
      RG-14: fabrication et conditionnement des pesticides
      RG-20: pesticides arsenicaux
      RG-20bis: pesticides arsenicaux
      RG-34: organophosphorés anticholinestérasiques
      RG-65: dithiocarbamates
      RG-66: fabrication, manipulation et utilisation de fungicides
      RG-102:
        [
          'lors de leur fabrication, de leur production',
          la manipulation ou l'emploi de ces produits,
        ]
    main:
      tables:
        - RG-102
        - RA-58
        - RA-59
        - RA-61
  - label: fabrication d'engrais
    synonyms: [usine d'engrais]
    links:
      RG-32: fabrication des superphosphates
      RG-39: broyage et ensachage des scories Thomas
  - label: fabrication d'explosifs
    synonyms: [poudrerie, pyrotechnie, pyrotechnicien, cartoucherie, pyrotechnicienne]
    classes: [noise-explosives]
    links:
      RG-2: amorces au fulminate de mercure
      RG-5: manipulation du phosphore
      RG-13: préparation et manipulation d'explosifs
      RG-14: préparation et manipulation d'explosifs
      RG-66: fabrication et utilisation de tétrazène
      RG-72: dans l'industrie des explosifs
    main:
      tables:
        - RG-13
        - RG-72
  - label: fabrication d'allumettes
    synonyms: [allumettier]
    links:
      RG-5: manipulation du phosphore et du sesquisulfure de phosphore
  - label: fabrication de détergents
    synonyms: [fabrication de lessives, savonnerie, savonnier]
    classes: [cleaning-products]
    links:
      RG-63: fabrication et conditionnement de détergents
      RG-66bis: détergents et de lessives
    main:
      tables:
        - RG-63
        - RG-66
        - RA-45
  - label: électrolyse du chlorure de sodium
    synonyms: [production de chlore]
    links:
      RG-2: électrolyse avec cathode de mercure
      RG-11: manipulation du tétrachlorure de carbone
  - label: fabrication de résines échangeuses d'ions
    synonyms: [chlorométhylation]
    links:
      RG-81: fabrication du chlorométhyl-méthyléther
  - label: polymérisation du PVC
    synonyms: [fabrication du PVC, décroûteur d'autoclave]
    links:
      RG-52: ateliers de polymérisation
      RG-52bis: ateliers de polymérisation
  - label: industrie pharmaceutique
    synonyms:
      [
        fabrication de médicaments,
        opérateur pharmaceutique,
        laboratoire pharmaceutique,
        pharmaceutical industry,
        opératrice pharmaceutique,
      ]
    classes: [antibiotics, enzymes, laboratory-solvents, latex-gloves, repeated-gripping]
    links:
      RG-15bis: produits pharmaceutiques
      RG-38: conditionnement de la chlorpromazine
      RG-65: phénothiazines
      RG-66: de médicaments et de leurs précurseurs
    main:
      tables:
        - RG-41
        - RG-57
        - RG-63
        - RG-65
        - RG-66
        - RG-84
        - RA-39
        - RA-44
        - RA-45
        - RA-48
  - label: industrie cosmétique
    synonyms: [fabrication de cosmétiques]
    classes: [laboratory-solvents, allergenic-products]
    links:
      RG-25: préparation de poudres cosmétiques
      RG-49: éthanolamines ou de produits en contenant
      RG-65: baume de Pérou
      RG-66: persulfates alcalins
      RG-75: industries de cosmétologie
    main:
      tables:
        - RG-65
        - RG-84
        - RA-44
        - RA-48
  - label: parfumeur
    synonyms: [parfumerie, parfumeuse]
    classes: [laboratory-solvents, allergenic-products]
    links:
      RG-65: baume de Pérou
      RG-4: comme agent d'extraction
      RA-19: emploi du benzène comme solvant
    main:
      tables:
        - RG-65
        - RG-84
        - RA-44
        - RA-45
        - RA-48
  - label: plasturgiste
    synonyms:
      [
        plasturgie,
        injection plastique,
        extrudeur,
        extrusion,
        thermoformage,
        plastics worker,
        thermoformeur,
        calandreur,
        mouleur plastique,
        rotomouleur,
        mouleuse plastique,
      ]
    classes:
      [
        noise-plastics,
        heated-plastics,
        cleaning-solvents,
        acrylate-products,
        upper-limb-movements,
        loads-manufacturing,
      ]
    links:
      RG-36: huiles de démoulage
      RG-43: fabrication de matières plastiques à base de formol
    main:
      tables:
        - RG-42
        - RG-57
        - RG-66
        - RA-39
        - RA-45
        - RA-46
  - label: stratifieur
    synonyms:
      [
        stratifieuse,
        stratification,
        mouleur composites,
        drapeur,
        construction nautique,
        laminator,
        gelcoateur,
        shaper,
        matériaux composites,
        mouleuse composites,
        drapeuse,
      ]
    classes: [amine-hardeners, cleaning-solvents, sanders, upper-limb-movements]
    links:
      RG-15bis: catalyseurs de polymérisation
      RG-42: usinage des matières plastiques
      RG-51: fabrication des stratifiés
      RG-66: styrène
      RA-46: usinage des matières plastiques
    main:
      tables:
        - RG-51
        - RG-57
        - RG-66
        - RG-84
        - RA-39
        - RA-48
  - label: industrie du caoutchouc
    synonyms: [caoutchoutier, fabrication de pneus, rubber worker]
    classes:
      [
        noise-plastics,
        cleaning-solvents,
        upper-limb-movements,
        loads-manufacturing,
        allergenic-products,
      ]
    links:
      RG-4: dissolutions de caoutchouc
      RG-4bis: dissolutions de caoutchouc
      RG-15bis: caoutchouc, élastomères, plastomères
      RG-15ter: vulcanisation dans l'industrie du caoutchouc
      RG-22: vulcanisation à froid du caoutchouc
      RG-25: mélanges de caoutchouterie
      RG-36: huiles d'extension
      RG-36bis: huiles d'extension
      RG-65: mercapto-benzothiazole
      RG-66: industrie des plastiques et du caoutchouc
      RG-74: accélérateurs de vulcanisation
      RG-95: production et traitement du latex naturel
      RG-99: industrie des caoutchoucs synthétiques
    main:
      tables:
        - RG-4
        - RG-15ter
        - RG-42
        - RG-57
        - RG-65
        - RG-95
  - label: vulcanisation
    synonyms: [vulcaniseur, rechapage, vulcaniseuse]
    classes:
      [
        noise-plastics,
        cleaning-solvents,
        upper-limb-movements,
        loads-manufacturing,
        allergenic-products,
      ]
    links:
      RG-4: dissolutions de caoutchouc
      RG-4bis: dissolutions de caoutchouc
      RG-15bis: caoutchouc, élastomères, plastomères
      RG-15ter: vulcanisation dans l'industrie du caoutchouc
      RG-22: vulcanisation à froid du caoutchouc
      RG-25: mélanges de caoutchouterie
      RG-36: huiles d'extension
      RG-36bis: huiles d'extension
      RG-65: mercapto-benzothiazole
      RG-66: industrie des plastiques et du caoutchouc
      RG-74: accélérateurs de vulcanisation
      RG-95: production et traitement du latex naturel
      RG-99: industrie des caoutchoucs synthétiques
    main:
      tables:
        - RG-4
        - RG-15ter
        - RG-42
        - RG-57
        - RG-65
        - RG-95
  - label: fabrication de mousses
    synonyms: [mousseur, injection de mousse]
    classes: [polyurethane-foams, amine-hardeners]
    main:
      tables:
        - RG-62
        - RA-43
  - label: fabrication de viscose
    synonyms: [textiles artificiels, fabrication de rayonne]
    links:
      RG-22: préparation de la viscose
  - label: fabrication de batteries
    synonyms: [fabrication d'accumulateurs, fabrication de piles]
    classes: [lead-handling, cobalt-handling]
    links:
      RG-2: piles électriques
      RG-39: piles électriques
      RG-61: fabrication d'accumulateurs
      RG-61bis: fabrication d'accumulateurs
    main:
      tables:
        - RG-1
        - RG-61
        - RG-61bis
        - RA-18
  - label: recyclage de batteries
    synonyms: [recyclage de piles, recyclage électronique, DEEE]
    classes: [lead-recycling, cadmium-recycling]
    links:
      RG-2: récupération du mercure
  - label: fabrication de lampes
    synonyms: [tubes fluorescents, néoniste]
    links:
      RG-2: lampes à vapeurs de mercure
      RG-33: revêtement intérieur des tubes à fluorescence
  - label: fabrication de thermomètres
    synonyms: [réparation de baromètres]
    links:
      RG-2: fabrication et réparation de thermomètres, baromètres, manomètres
  - label: électronicien
    synonyms:
      [
        électronicienne,
        câbleur,
        câbleuse,
        monteur-câbleur,
        monteuse-câbleuse,
        industrie électronique,
        electronics assembler,
        dépanneur audiovisuel,
        réparateur de téléphones,
        dépanneuse en audiovisuel,
        réparatrice de téléphones,
      ]
    classes:
      [
        rosin-flux,
        lead-solder,
        epoxy-resins,
        cyanoacrylate-adhesives,
        cleaning-solvents,
        upper-limb-movements,
      ]
    main:
      tables:
        - RG-57
        - RG-65
        - RG-66
        - RA-39
        - RA-44
        - RA-45
  - label: câbleur d'armoires
    synonyms: [tableautier, tableautiste]
    classes: [upper-limb-movements]
  - label: microélectronique
    synonyms:
      [fabrication de semi-conducteurs, opérateur en salle blanche, opératrice en salle blanche]
    classes: [hydrofluoric-acid, cleaning-solvents, hand-movements]
    links:
      RG-20: en électronique
      RG-21: emploi des arséniures métalliques
      RG-75: l'industrie métallurgique et l'électronique
  - label: bobinier
    synonyms: [bobinière, bobinage de moteurs, électrobobinier, électrobobinière]
    classes:
      [
        epoxy-resins,
        solvent-coatings,
        chlorinated-degreasing,
        asbestos-maintenance,
        upper-limb-movements,
      ]
    main:
      tables:
        - RG-51
        - RG-57
        - RA-39
        - RA-44
  - label: entretien de transformateurs
    synonyms: [fabrication de condensateurs]
    links:
      RG-9: l'entretien des transformateurs et des condensateurs
  - label: travailleur du nucléaire
    synonyms:
      [
        centrale nucléaire,
        industrie nucléaire,
        décontamineur,
        radioprotectionniste,
        démantèlement nucléaire,
        nuclear worker,
        décontaminateur,
        agent de radioprotection,
        technicien en radioprotection,
        décontamineuse,
        technicienne en radioprotection,
      ]
    classes: [industrial-radiation]
  - label: radiologue industriel
    synonyms: [radiographie industrielle, gammagraphie, contrôle non destructif par radiographie]
    classes: [industrial-radiation]
  - label: centrale thermique
    synonyms:
      [
        chaufferie,
        conducteur de chaudière,
        centrale électrique,
        power plant,
        turbinier,
        conductrice de chaudière,
        turbinière,
      ]
    classes: [asbestos-maintenance, soot-removal, furnace-gases, noise-compressors]
    links:
      RG-21: détartrage des chaudières
    main:
      tables:
        - RG-16bis
        - RG-30
        - RG-30bis
        - RG-42
  - label: gazier
    synonyms: [technicien gaz, agent de réseau de gaz]
    classes: [utility-lines, trenches, jackhammers, asbestos-maintenance, kneeling]
    main:
      tables:
        - RG-30
        - RG-57
        - RG-79
  - label: papetier
    synonyms: [papetière, papeterie, industrie papetière, fabrication du papier, paper mill]
    classes: [asbestos-maintenance, upper-limb-movements, loads-manufacturing]
    links:
      RG-15ter: l'industrie papetière
      RG-25: apprêt du papier
      RG-42: conditionnement mécanisé du papier et du carton
      RG-66: aux sulfites, aux bisulfites
      RG-66bis: l'utilisation de la pâte à papier
    main:
      tables:
        - RG-42
        - RG-57
        - RG-66bis
        - RA-39
  - label: cartonnier
    synonyms: [cartonnière, cartonnerie, cartonnage]
    classes: [upper-limb-movements, loads-manufacturing]
    links:
      RG-42: conditionnement mécanisé du papier et du carton
  - label: imprimeur
    synonyms:
      [
        imprimeuse,
        imprimerie,
        conducteur offset,
        rotativiste,
        héliograveur,
        flexographie,
        industrie graphique,
        printer,
        lithographe,
        offsettiste,
        margeur,
        conductrice offset,
        margeuse,
      ]
    classes: [cleaning-solvents, benzene-coatings, upper-limb-movements, loads-manufacturing]
    links:
      RG-4bis: encres, colles, produits d'entretien
      RG-10: clichés pour impression
      RG-15ter: colorants dans l'industrie textile, l'imprimerie
      RG-36: encres grasses dans l'imprimerie
      RG-42: travail sur les rotatives
      RG-65: acrylates et méthacrylates
      RA-19bis: colles, encres, produits d'entretien
      RA-34: ateliers d'imprimerie
      RA-44: manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-46: travail sur les rotatives
    main:
      tables:
        - RG-36
        - RG-42
        - RG-57
        - RG-65
        - RG-84
        - RA-39
        - RA-44
        - RA-46
        - RA-48
  - label: sérigraphe
    synonyms: [sérigraphie, tampographie]
    classes: [solvent-coatings, acrylate-products, upper-limb-movements]
    main:
      tables:
        - RG-57
        - RG-65
        - RG-84
        - RA-39
        - RA-44
        - RA-48
  - label: typographe
    synonyms: [linotypiste, fondeur de caractères]
    classes: [lead-handling, cleaning-solvents, hand-movements]
    main:
      tables:
        - RG-1
        - RA-18
  - label: photograveur
    synonyms:
      [
        photogravure,
        clicheur,
        gravure sur cuivre,
        chromiste,
        aquafortiste,
        taille-doucier,
        photograveuse,
        clicheuse,
      ]
    classes: [cleaning-solvents, acrylate-products]
    links:
      RG-10: clichés pour impression
      RG-10bis: emploi de chromates et bichromates alcalins
      RA-34: ateliers d'imprimerie et de photographie
  - label: relieur
    synonyms:
      [
        relieuse,
        reliure,
        massicotier,
        façonnier d'imprimerie,
        brocheur,
        massicoteur,
        agent de façonnage,
        agent de routage,
        massicotière,
        façonnière d'imprimerie,
        brocheuse,
        massicoteuse,
      ]
    classes: [upper-limb-movements, loads-manufacturing]
  - label: reprographe
    synonyms: [reprographie, tireur de plans, tireuse de plans]
    classes: [allergenic-products]
    links:
      RG-65: sels de diazonium
      RG-66: travaux de reprographie
  - label: laboratoire photographique
    synonyms: [tireur photo, développement photo, photographe de laboratoire, tireuse photo]
    classes: [allergenic-products]
    links:
      RG-65: hydroquinone
      RG-66: hydroquinone
      RA-34: ateliers d'imprimerie et de photographie
      RG-10: chromates et bichromates alcalins
      RG-10bis: emploi de chromates et bichromates alcalins
    main:
      tables:
        - RG-65
        - RG-66
        - RA-44
        - RA-45
  - label: vérificateur d'extincteurs
    synonyms: [remplissage d'extincteurs, vérificatrice d'extincteurs]
    links:
      RG-11: remplissage et utilisation des extincteurs
      RG-26: remplissage et utilisation des extincteurs
  - label: gonflage de ballons
    synonyms: [aérostier]
    links:
      RG-21: gonflement des ballons avec de l'hydrogène impur
  - label: dépanneur en électroménager
    synonyms:
      [
        réparateur d'électroménager,
        technicien électroménager,
        dépanneuse en électroménager,
        technicienne électroménager,
      ]
    classes: [repeated-gripping, kneeling, loads-delivery, rosin-flux]
    main:
      tables:
        - RG-57
        - RG-79
        - RG-98
        - RA-39
        - RA-53
        - RA-57bis
