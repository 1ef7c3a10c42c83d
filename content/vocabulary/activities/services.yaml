# Cleaning, waste, personal services, retail, offices, safety, sport and the arts.

entries:
  - label: agent d'entretien
    synonyms:
      [
        agente d'entretien,
        agent de nettoyage,
        agent de propreté,
        agent de service,
        technicien de surface,
        technicienne de surface,
        nettoyage,
        propreté,
        cleaner,
        nettoyeur de locaux,
        agent de propreté de locaux,
        entretien des locaux,
        femme de service,
        personnel d'entretien,
        société de nettoyage,
        entreprise de nettoyage,
        nettoyeuse de locaux,
      ]
    classes:
      [
        upper-limb-movements,
        kneeling,
        cleaning-products,
        disinfectants,
        latex-gloves,
        care-service-staff,
        cleaning-solvents,
      ]
    main:
      tables:
        - RG-57
        - RG-65
        - RG-66
        - RG-76
        - RG-79
        - RG-95
        - RA-39
        - RA-44
        - RA-45
        - RA-53
  - label: femme de ménage
    synonyms:
      [
        aide ménagère,
        homme de ménage,
        ménage,
        employée de maison,
        employé de maison,
        housekeeper,
        employé familial,
        employée familiale,
        assistant ménager,
        assistante ménagère,
        employé de ménage,
        employé à domicile,
        employé au pair,
        bonne à tout faire,
        dame de ménage,
        ménage à domicile,
      ]
    classes: [upper-limb-movements, kneeling, cleaning-products, latex-gloves]
  - label: femme de chambre
    synonyms:
      [
        valet de chambre,
        gouvernante,
        employé d'étage,
        hôtellerie,
        hôtel,
        chambermaid,
        équipier d'hôtel,
        employé d'hôtel,
        hôtelier,
        équipière d'hôtel,
        hôtelière,
      ]
    classes: [upper-limb-movements, kneeling, cleaning-products, latex-gloves]
  - label: laveur de vitres
    synonyms: [laveuse de vitres, laveur de carreaux, window cleaner]
    classes: [upper-limb-movements, climbing, cleaning-products]
  - label: nettoyeur industriel
    synonyms:
      [
        nettoyage industriel,
        nettoyeur de trains,
        nettoyeur d'avions,
        nettoyage haute pression,
        nettoyeuse industrielle,
        nettoyeuse de trains,
        nettoyeuse d'avions,
      ]
    classes: [upper-limb-movements, cleaning-products, disinfectants, cleaning-solvents]
  - label: laveur de voitures
    synonyms:
      [
        préparateur automobile,
        lavage automobile,
        préparateur de véhicules,
        laveur auto,
        nettoyeur de véhicules,
        préparateur de bateau,
        laveuse de voitures,
        préparatrice automobile,
        préparatrice de véhicules,
        laveuse auto,
        nettoyeuse de véhicules,
        préparatrice de bateau,
      ]
    classes: [upper-limb-movements, kneeling, cleaning-products, cleaning-solvents]
  - label: gardien d'immeuble
    synonyms:
      [
        gardienne d'immeuble,
        concierge,
        employé d'immeuble,
        caretaker,
        gardien de résidence,
        gardien HLM,
      ]
    classes: [upper-limb-movements, climbing, cleaning-products, loads-waste]
  - label: éboueur
    synonyms:
      [
        éboueuse,
        ripeur,
        collecte des déchets,
        ramassage des ordures,
        refuse collector,
        agent de collecte,
        équipier de collecte,
        agent de salubrité,
        ramassage des poubelles,
        ripeuse,
        équipière de collecte,
      ]
    classes: [loads-waste, waste-handling, upper-limb-movements, knee-movements, rodents]
    main:
      tables:
        - RG-45
        - RG-57
        - RG-98
        - RA-33
        - RA-39
  - label: agent de tri des déchets
    synonyms:
      [
        agent de tri,
        agente de tri,
        centre de tri,
        déchetterie,
        déchèterie,
        trieur de déchets,
        valoriste,
        recyclage,
        waste sorter,
        opérateur de tri,
        recycleur,
        ressourcier,
        chiffonnier,
        gardien de déchèterie,
        agent de déchèterie,
        trieuse de déchets,
        opératrice de tri,
        recycleuse,
        ressourcière,
        chiffonnière,
        gardienne de déchèterie,
      ]
    classes: [loads-waste, waste-handling, upper-limb-movements, rodents]
    links:
      RG-66bis: filières de traitement des déchets
    main:
      tables:
        - RG-45
        - RG-57
        - RG-66bis
        - RG-98
        - RA-33
        - RA-39
  - label: compostage
    synonyms: [plateforme de compostage, méthanisation]
    classes: [mouldy-hay, earthmoving-machines, rodents]
    links:
      RG-66bis: compostage et fabrication de compost
    main:
      tables:
        - RG-66bis
        - RA-45
  - label: usine d'incinération
    synonyms: [incinérateur]
    classes: [waste-handling, furnace-gases]
    links:
      RG-30: conduite de four
      RG-66bis: filières de traitement des déchets
  - label: balayeur
    synonyms:
      [
        balayeuse,
        agent de propreté urbaine,
        street sweeper,
        agent de nettoiement,
        nettoyage des rues,
      ]
    classes: [upper-limb-movements, waste-handling]
  - label: dépollution des sols
    synonyms: [traitement des déchets dangereux]
    classes: [cleaning-solvents, lead-handling, loads-waste]
    links:
      RG-102: dépollution, de collecte et de gestion des déchets de pesticides
  - label: égoutier
    synonyms: [égoutière, égout, assainissement, agent d'assainissement, sewer worker]
    classes: [wastewater, rodents, upper-limb-movements, kneeling]
    links:
      RG-7: travaux effectués dans les égouts
      RG-66bis: piscines, égouts
    main:
      tables:
        - RG-7
        - RG-19
        - RG-45
        - RA-5
        - RA-33
  - label: vidangeur
    synonyms: [hydrocureur, vidange de fosses, curage de canalisations, vidangeuse]
    classes: [wastewater, upper-limb-movements]
    links:
      RG-7: travaux effectués dans les égouts
      RG-19: [entretien et vidange des fosses, travaux effectués dans les égouts]
      RA-5: [entretien et vidange des fosses, travaux effectués dans les égouts]
  - label: station d'épuration
    synonyms:
      [
        agent de station d'épuration,
        traitement des eaux usées,
        opérateur de station d'épuration,
        opératrice de station d'épuration,
      ]
    classes: [rodents]
    links:
      RG-19: stations d'épuration
      RG-45: stations d'épuration
      RG-66bis: milieux contaminés par des micro-organismes aéroportés
      RA-5: bassins de réserve et de lagunage
      RA-33: travaux exposant au contact d'eaux usées
  - label: dératiseur
    synonyms:
      [
        dératiseuse,
        dératisation,
        technicien antinuisibles,
        applicateur 3D,
        rat catcher,
        pest controller,
        technicien hygiéniste,
        technicienne antinuisibles,
        applicatrice 3D,
        technicienne hygiéniste,
      ]
    classes: [rodents, pesticide-use, insecticide-use]
    links:
      RG-19: travaux de dératisation
      RG-26: agent de désinsectisation et de dératisation
      RA-5: travaux de dératisation
      RA-23: agent insecticide, rodenticide
    main:
      tables:
        - RG-19
        - RG-96
        - RG-102
        - RA-5
        - RA-56
        - RA-61
  - label: désinsectiseur
    synonyms:
      [désinsectisation, démoustication, désinsectisateur, agent anti-vectoriel, désinsectisatrice]
    classes: [pesticide-use, insecticide-use, allergenic-products]
    links:
      RG-26: agent de désinsectisation
      RG-65: insecticides organochlorés
      RA-23: utilisation comme agent insecticide
    main:
      tables:
        - RG-34
        - RG-102
        - RA-11
        - RA-58
        - RA-59
        - RA-61
  - label: coiffeur
    synonyms:
      [
        coiffeuse,
        coiffure,
        salon de coiffure,
        barbier,
        shampouineuse,
        hairdresser,
        décoloration des cheveux,
        visagiste,
        socio-coiffeur,
        coloriste capillaire,
        coloriste,
        barbière,
      ]
    classes: [upper-limb-movements, latex-gloves]
    links:
      RG-15: manipulation des amines aromatiques
      RG-15bis: matières colorantes
      RG-43: emploi et manipulation de l'aldéhyde formique
      RG-49: éthanolamines ou de produits en contenant
      RG-49bis: éthanolamines ou de produits en contenant
      RG-65: [persulfates alcalins, thioglycolate d'ammonium]
      RG-66: persulfates alcalins
      RA-44: manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45: manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
    main:
      label: produits et gestes de la coiffure
      tables:
        - RG-15bis
        - RG-57
        - RG-65
        - RG-66
        - RA-39
        - RA-44
        - RA-45
  - label: esthéticienne
    synonyms:
      [
        esthéticien,
        institut de beauté,
        esthétique,
        beautician,
        socio-esthéticien,
        cosméticien,
        épilation,
        extension de cils,
        cosméticienne,
      ]
    classes:
      [
        upper-limb-movements,
        acrylate-products,
        cyanoacrylate-adhesives,
        latex-gloves,
        cleaning-solvents,
      ]
    links:
      RG-65: [colophane et ses dérivés, acrylates et méthacrylates]
    main:
      tables:
        - RG-57
        - RG-65
        - RG-66
        - RA-39
        - RA-44
        - RA-45
  - label: prothésiste ongulaire
    synonyms: [onglerie, manucure, styliste ongulaire, pose de faux ongles, nail technician]
    classes:
      [
        methyl-methacrylate,
        cyanoacrylate-adhesives,
        cleaning-solvents,
        hand-movements,
        elbow-pressure,
      ]
    main:
      tables:
        - RG-57
        - RG-65
        - RG-66
        - RG-82
        - RA-39
        - RA-44
        - RA-45
  - label: tatoueur
    synonyms: [tatoueuse, tattoo artist, perceur corporel, perceuse corporelle]
    classes: [hand-movements, latex-gloves, disinfectants]
  - label: fleuriste
    synonyms: [jardinerie, florist, bouquetier, art floral]
    classes: [plant-allergens, repeated-gripping, treated-crops]
    links:
      RG-66: [manipulation de gypsophile, pollens et spores]
    main:
      tables:
        - RG-57
        - RG-65
        - RG-66
        - RA-39
        - RA-44
        - RA-45
  - label: caissier
    synonyms:
      [
        caissière,
        hôtesse de caisse,
        hôte de caisse,
        travail en caisse,
        péagiste,
        cashier,
        agent de péage,
        opérateur de péage,
        péager,
        employé de caisse,
        agent de billetterie,
        péagère,
      ]
    classes: [upper-limb-movements]
  - label: employé de libre-service
    synonyms:
      [
        employée de libre-service,
        ELS,
        mise en rayon,
        employé de rayon,
        chef de rayon,
        employé commercial,
        shelf stacker,
        rayonniste,
        rayonneur,
        gondolier,
        approvisionneur de rayon,
        réassortisseur,
        inventoriste,
        équipier de magasin,
        merchandiser,
        étalagiste,
        manager de rayon,
        responsable de rayon,
        employée commerciale,
        rayonneuse,
        gondolière,
        approvisionneuse de rayon,
        équipière de magasin,
        manageuse de rayon,
        cheffe de rayon,
      ]
    classes: [upper-limb-movements, kneeling, loads-storage]
  - label: grande distribution
    synonyms:
      [
        supermarché,
        hypermarché,
        grande surface,
        commerce de détail,
        supermarket,
        supérette,
        hard-discount,
      ]
    classes: [upper-limb-movements, kneeling, loads-storage, forklift-driving]
    main:
      tables:
        - RG-57
        - RG-98
        - RA-39
        - RA-57bis
  - label: vendeur
    synonyms:
      [
        vendeuse,
        employé de magasin,
        commerçant,
        commerçante,
        épicier,
        primeur,
        libraire,
        shop assistant,
        épicerie,
        vendeur en prêt-à-porter,
        conseiller de vente,
        conseillère de vente,
        quincaillier,
        brocanteur,
        marchandiseur,
        buraliste,
        débitant de tabac,
        tabac-presse,
        kiosquier,
        marchand de journaux,
        droguiste,
        disquaire,
        mercier,
        antiquaire,
        bouquiniste,
        fripier,
        crémier,
        grossiste,
        marchand ambulant,
        vendeur ambulant,
        vendeur sur les marchés,
        vendeur en habillement,
        vendeur en bricolage,
        vendeur en lingerie,
        vendeur en literie,
        vendeur en crèmerie,
        vendeur de chaussures,
        vendeur de meubles,
        vendeur d'articles de sport,
        vendeur de fruits et légumes,
        parapharmacie,
        responsable de magasin,
        gérant de magasin,
        boutique,
        employé de commerce,
        épicière,
        quincaillière,
        brocanteuse,
        marchandiseuse,
        débitante de tabac,
        kiosquière,
        marchande de journaux,
        fripière,
        crémière,
        marchande ambulante,
        vendeuse ambulante,
        gérante de magasin,
      ]
    classes: [upper-limb-movements, loads-storage, kneeling]
  - label: pompiste
    synonyms: [station-service, distribution de carburant]
    classes: [petrol-handling, engine-exhaust]
  - label: secrétaire
    synonyms:
      [
        secrétariat,
        assistante de direction,
        assistante administrative,
        assistant administratif,
        assistante commerciale,
        assistant commercial,
        dactylo,
        secretary,
        télésecrétaire,
        sténodactylo,
        sténotypiste,
        sténographe,
        secrétaire juridique,
        secrétaire de mairie,
        secrétaire de direction,
        assistant de direction,
        assistant de gestion,
        assistant juridique,
        assistant RH,
        assistant ressources humaines,
        assistant marketing,
        administration des ventes,
        office manager,
        clerc de notaire,
        greffier,
        assistante RH,
        greffière,
      ]
    classes: [hand-movements, elbow-pressure, air-conditioned-offices]
  - label: employé de bureau
    synonyms:
      [
        employée de bureau,
        travail de bureau,
        agent administratif,
        comptable,
        gestionnaire de paie,
        employé de banque,
        guichetier,
        guichetière,
        office worker,
        aide-comptable,
        juriste,
        agent d'assurance,
        adjoint administratif,
        employé administratif,
        gestionnaire administratif,
        comptabilité,
        expert-comptable,
        facturier,
        agent de recouvrement,
        contrôleur de gestion,
        conseiller bancaire,
        chargé de clientèle,
        gestionnaire de sinistres,
        ressources humaines,
        rédacteur,
        traducteur,
        correcteur,
        agent de voyages,
        agent de réservation,
        billettiste,
        agent de transit,
        déclarant en douane,
        affréteur,
        agent d'ordonnancement,
        agent des impôts,
        agent d'accueil,
        hôtesse d'accueil,
        hôte d'accueil,
        chargé d'accueil,
        réceptionniste,
        adjointe administrative,
        experte-comptable,
        facturière,
        contrôleuse de gestion,
        chargée de clientèle,
        rédactrice,
        traductrice,
        correctrice,
        déclarante en douane,
        affréteuse,
        chargée d'accueil,
      ]
    classes: [hand-movements, elbow-pressure, air-conditioned-offices]
  - label: opérateur de saisie
    synonyms:
      [
        opératrice de saisie,
        saisie informatique,
        claviste,
        data entry clerk,
        agent de saisie,
        transcripteur,
        codificateur,
        mécanographe,
        transcriptrice,
      ]
    classes: [hand-movements, elbow-pressure, air-conditioned-offices]
  - label: informaticien
    synonyms:
      [
        informaticienne,
        développeur,
        développeuse,
        graphiste,
        infographiste,
        dessinateur,
        dessinatrice,
        programmeur,
        analyste-programmeur,
        développeur web,
        webmaster,
        webdesigner,
        designer graphique,
        illustrateur,
        dessinateur-projeteur,
        opérateur PAO,
        opérateur prépresse,
        monteur vidéo,
        cartographe,
        technicien informatique,
        ingénieur informatique,
        programmeuse,
        analyste-programmeuse,
        illustratrice,
        dessinatrice-projeteuse,
        monteuse vidéo,
        ingénieure informatique,
      ]
    classes: [hand-movements, elbow-pressure, air-conditioned-offices]
  - label: téléconseiller
    synonyms:
      [
        téléconseillère,
        téléopérateur,
        téléopératrice,
        centre d'appels,
        standardiste,
        call centre,
        télévendeur,
        télévendeuse,
        téléacteur,
        téléprospecteur,
        hotliner,
        permanencier,
        assistant de régulation médicale,
        service clients,
        téléactrice,
        téléprospectrice,
        permanencière,
      ]
    classes: [hand-movements, elbow-pressure, air-conditioned-offices]
  - label: bibliothécaire
    synonyms:
      [
        archiviste,
        documentaliste,
        librarian,
        médiathécaire,
        ludothécaire,
        employé aux archives,
        agent de bibliothèque,
      ]
    classes: [upper-limb-movements]
  - label: interprète en langue des signes
    classes: [upper-limb-movements]
  - label: pompier
    synonyms:
      [
        sapeur-pompier,
        pompière,
        soldat du feu,
        SDIS,
        lutte contre les incendies,
        firefighter,
        pompier volontaire,
        sapeuse-pompière,
        soldate du feu,
      ]
    classes: [emergency-services, loads-stretchers, furnace-gases]
    links:
      RG-16bis: lutte contre les incendies
      RG-19: de secours et de sauvetage en milieu aquatique naturel
      RG-30: lutte contre les incendies
      RG-43bis: travaux d'extinction d'incendies
      RG-100: transport et d'accompagnement des malades
    main:
      tables:
        - RG-16bis
        - RG-30
        - RG-43bis
        - RG-45
        - RG-98
  - label: secouriste
    synonyms:
      [sauveteur, sauveteuse, sécurité civile, rescuer, pisteur secouriste, pisteuse secouriste]
    classes: [emergency-services, loads-stretchers]
    links:
      RG-19: de secours et de sauvetage en milieu aquatique naturel
      RG-30: sauvetage et déblaiement lors des effondrements de constructions
      RG-100: transport et d'accompagnement des malades
  - label: policier
    synonyms:
      [
        policière,
        police,
        gendarme,
        gardien de la paix,
        police officer,
        policier municipal,
        officier de police,
        agent de police,
        CRS,
        gendarmerie,
        gardienne de la paix,
        policière municipale,
        officière de police,
      ]
    classes: [emergency-services, noise-explosives]
    main:
      tables:
        - RG-45
  - label: surveillant pénitentiaire
    synonyms:
      [
        surveillante pénitentiaire,
        gardien de prison,
        prison,
        prison officer,
        agent pénitentiaire,
        surveillant de prison,
        gardienne de prison,
      ]
    classes: [emergency-services]
  - label: militaire
    synonyms:
      [
        soldat,
        armée,
        artilleur,
        démineur,
        artificier,
        légionnaire,
        fantassin,
        soldate,
        artilleuse,
        démineuse,
        artificière,
      ]
    classes: [noise-explosives]
  - label: moniteur de tir
    synonyms: [stand de tir, armurier, monitrice de tir, armurière]
    classes: [noise-explosives, lead-handling]
  - label: gardien de parking
    synonyms:
      [
        parking souterrain,
        agent de parking,
        voiturier,
        agent de stationnement,
        gardienne de parking,
        voiturière,
      ]
    classes: [engine-exhaust]
  - label: maître-nageur
    synonyms:
      [
        maître-nageuse,
        piscine,
        MNS,
        surveillant de baignade,
        lifeguard,
        chef de bassin,
        surveillant de piscine,
        surveillant d'espaces aquatiques,
        professeur de natation,
        maîtresse-nageuse,
        professeure de natation,
      ]
    classes: [swimming-pools]
    links:
      RG-19: surveillance des parcs aquatiques
      RA-5: surveillance des parcs aquatiques
    main:
      tables:
        - RG-46
        - RG-66
        - RA-15
        - RA-45
  - label: pisciniste
    synonyms: [agent de piscine, entretien de piscines, piscinier, piscinière]
    classes: [swimming-pools, cleaning-products]
    links:
      RG-40: [travaux d'entretien des piscines et aquarium, travaux en milieu aquatique]
    main:
      tables:
        - RG-40
        - RG-46
        - RG-65
        - RG-66
        - RA-15
        - RA-16
        - RA-44
        - RA-45
  - label: aquariologiste
    synonyms: [aquariophilie, entretien d'aquariums]
    links:
      RG-40: travaux d'entretien des piscines et aquarium
      RA-16: travaux en milieu aquatique
  - label: moniteur de canoë-kayak
    synonyms:
      [
        moniteur de canyoning,
        moniteur de rafting,
        base nautique,
        moniteur d'aviron,
        guide de rivière,
        monitrice de canoë-kayak,
        monitrice de canyoning,
        monitrice de rafting,
        monitrice d'aviron,
      ]
    classes: [aquatic-environments]
    links:
      RG-19: encadrement d'activité en milieu aquatique naturel
  - label: scaphandrier
    synonyms: [plongeur, plongeuse, moniteur de plongée, diver, scaphandrière, monitrice de plongée]
    classes: [aquatic-environments]
    links:
      RG-19: activités nautiques, halieutiques, subaquatiques
      RG-29: [travaux effectués par les scaphandriers, travaux effectués par les plongeurs]
    main:
      tables:
        - RG-29
  - label: sportif
    synonyms:
      [
        sportive,
        footballeur,
        rugbyman,
        basketteur,
        athlète,
        éducateur sportif,
        coach sportif,
        professeur de fitness,
        entraîneur sportif,
        animateur sportif,
        préparateur physique,
        professeur de sport,
        moniteur de sport,
        professeur de tennis,
        handballeur,
        volleyeur,
        gymnaste,
        joueur de football,
        joueur de tennis,
        professeure de fitness,
        entraîneuse sportive,
        animatrice sportive,
        professeure de sport,
        professeure de tennis,
        joueuse de football,
        joueuse de tennis,
      ]
    classes: [upper-limb-movements, knee-movements, tiptoe-posture]
    links:
      RG-46: activités sportives exercées à titre professionnel
    main:
      tables:
        - RG-57
        - RA-39
  - label: danseur
    synonyms:
      [
        danseuse,
        professeur de danse,
        dancer,
        chorégraphe,
        ballerine,
        maître de ballet,
        professeure de danse,
        maîtresse de ballet,
      ]
    classes: [knee-movements, tiptoe-posture]
  - label: musicien
    synonyms:
      [
        musicienne,
        pianiste,
        violoniste,
        guitariste,
        musician,
        concertiste,
        violoncelliste,
        flûtiste,
        harpiste,
        percussionniste,
        professeur de musique,
        professeure de musique,
      ]
    classes: [upper-limb-movements]
  - label: technicien du son
    synonyms:
      [
        ingénieur du son,
        sonorisateur,
        acousticien,
        sound engineer,
        régisseur du son,
        ingénieure du son,
        sonorisatrice,
        acousticienne,
        régisseuse du son,
      ]
    links:
      RG-42: essais ou de réparation des dispositifs d'émission sonore
  - label: machiniste de spectacle
    synonyms:
      [
        technicien de plateau,
        monteur de stands,
        éclairagiste,
        accessoiriste,
        régisseur lumière,
        régisseur de scène,
        monteur de décors,
        monteur de chapiteaux,
        afficheur,
        colleur d'affiches,
        régisseuse lumière,
        régisseuse de scène,
        afficheuse,
        colleuse d'affiches,
      ]
    classes: [upper-limb-movements, climbing]
  - label: restaurateur de tableaux
    synonyms:
      [
        restauratrice de tableaux,
        artiste peintre,
        fresquiste,
        artiste plasticien,
        artiste plasticienne,
      ]
    classes: [solvent-coatings, lead-handling, upper-limb-movements]
    links:
      RG-65: essence de térébenthine
