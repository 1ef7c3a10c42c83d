# Transport and logistics.

entries:
  - label: chauffeur routier
    synonyms:
      [
        conductrice routière,
        conducteur routier,
        chauffeur poids lourd,
        routier,
        camionneur,
        chauffeur PL,
        chauffeur SPL,
        transport routier,
        lorry driver,
        truck driver,
        chauffeur,
        conducteur de poids lourd,
        chauffeur de camion,
        chauffeur de benne,
        grumier,
        transport de marchandises,
        transporteur routier,
        conducteur de camion,
        conducteur PL,
        conducteur SPL,
        chauffeur super lourd,
        conducteur de convoi exceptionnel,
        chauffeur de toupie,
        routier international,
        chauffeuse routière,
        chauffeuse poids lourd,
        camionneuse,
        chauffeuse PL,
        chauffeuse SPL,
        chauffeuse,
        chauffeuse de camion,
        chauffeuse de benne,
        grumière,
        transporteuse routière,
        chauffeuse de toupie,
        routière internationale,
      ]
    classes: [truck-driving, loads-freight, upper-limb-movements]
    main:
      tables:
        - RG-97
        - RG-98
        - RA-57
        - RA-57bis
  - label: chauffeur-livreur
    synonyms:
      [
        livreur,
        livreuse,
        conducteur-livreur,
        livraison,
        messagerie,
        delivery driver,
        livreur de colis,
        livreur-installateur,
        agent de livraison,
        chauffeuse-livreuse,
        livreuse-installatrice,
      ]
    classes: [loads-delivery, truck-driving, upper-limb-movements]
    main:
      tables:
        - RG-97
        - RG-98
        - RA-57
        - RA-57bis
  - label: chauffeur-citernier
    synonyms: [citernier, transport de carburant, citerniste, chauffeuse-citernière, citernière]
    classes: [truck-driving, petrol-handling, upper-limb-movements]
    links:
      RG-99: transport de gaz de pétrole liquéfié
    main:
      tables:
        - RG-4
        - RG-97
        - RA-19
        - RA-57
  - label: conducteur de bus
    synonyms:
      [
        conductrice de bus,
        chauffeur de bus,
        chauffeur de car,
        conducteur de tramway,
        machiniste-receveur,
        bus driver,
        conducteur d'autocar,
        autocariste,
        conducteur de car,
        conducteur d'autobus,
        conducteur de trolleybus,
        conducteur-receveur,
        traminot,
        chauffeur de navette,
        transport en commun,
        conducteur de métro,
        chauffeuse de bus,
        chauffeuse de car,
        conductrice-receveuse,
        chauffeuse de navette,
      ]
    classes: [upper-limb-movements]
  - label: chauffeur de taxi conventionné
    synonyms: [taxi conventionné, transport de malades assis, chauffeuse de taxi conventionné]
    links:
      RG-100: transport et d'accompagnement des malades
  - label: coursier à vélo
    synonyms: [cycliste, bike courier, livreur à vélo, vélo-taxi, coursière à vélo]
    classes: [knee-movements, hand-movements]
  - label: facteur
    synonyms:
      [
        factrice,
        postier,
        postière,
        tri postal,
        distribution du courrier,
        postal worker,
        agent de courrier,
        vaguemestre,
        distributeur de prospectus,
        porteur de journaux,
        agent postal,
        distributrice de prospectus,
        porteuse de journaux,
      ]
    classes: [upper-limb-movements, loads-delivery]
  - label: cariste
    synonyms: [conducteur de chariot élévateur, magasinier-cariste, forklift driver]
    classes: [forklift-driving, loads-storage, upper-limb-movements, engine-exhaust]
    main:
      tables:
        - RG-97
        - RG-98
        - RA-57
        - RA-57bis
  - label: magasinier
    synonyms:
      [
        magasinière,
        gestionnaire de stock,
        réceptionnaire,
        storekeeper,
        employé de magasinage,
        agent d'expédition,
        agent de réception,
        aide-magasinier,
        employée de magasinage,
      ]
    classes: [loads-storage, forklift-driving, upper-limb-movements]
  - label: manutentionnaire
    synonyms:
      [
        agent de manutention,
        agent de quai,
        material handler,
        élingueur,
        ouvrier de quai,
        élingueuse,
      ]
    classes: [loads-storage, loads-freight, upper-limb-movements, kneeling]
    main:
      tables:
        - RG-57
        - RG-98
        - RA-39
        - RA-57bis
  - label: préparateur de commandes
    synonyms:
      [
        préparatrice de commandes,
        préparation de commandes,
        picking,
        order picker,
        préparateur drive,
        employé de drive,
      ]
    classes: [loads-storage, forklift-driving, upper-limb-movements, kneeling]
    main:
      tables:
        - RG-57
        - RG-98
        - RA-39
        - RA-57bis
  - label: logistique
    synonyms:
      [entrepôt, agent logistique, plateforme logistique, warehouse, logisticien, logisticienne]
    classes: [loads-storage, loads-freight, forklift-driving, upper-limb-movements]
  - label: déménageur
    synonyms: [déménageuse, déménagement, garde-meubles, removal worker]
    classes: [upper-limb-movements, climbing, kneeling, truck-driving]
    links:
      RG-98: dans le déménagement, les garde-meubles
    main:
      tables:
        - RG-57
        - RG-98
        - RA-39
  - label: docker
    synonyms: [manutention portuaire, ouvrier portuaire, dockworker, calier, acconier]
    classes:
      [loads-freight, boats-and-ports, forklift-driving, crane-operation, upper-limb-movements]
    links:
      RG-18: chargement, déchargement ou transport de marchandises
      RG-30: travaux exposant à l'inhalation de poussières d'amiante
      RG-30bis: utilisation d'amiante en vrac
      RG-30ter: utilisation d'amiante en vrac
      RA-4: chargement, déchargement ou transport de marchandises
    main:
      tables:
        - RG-30
        - RG-57
        - RG-97
        - RG-98
  - label: pontier
    synonyms: [pontière, pont roulant, portiqueur, conducteur de portique, portiqueuse]
    classes: [crane-operation]
  - label: marinier
    synonyms:
      [
        marinière,
        batelier,
        batelière,
        péniche,
        transport fluvial,
        navigation fluviale,
        pilote fluvial,
      ]
    classes: [boats-and-ports, noise-engines, loads-freight]
  - label: marin
    synonyms:
      [
        matelot,
        marine marchande,
        sailor,
        lamaneur,
        bosco,
        timonier,
        gabier,
        maître d'équipage,
        marin de commerce,
        matelote,
        lamaneuse,
        timonière,
        maîtresse d'équipage,
      ]
    classes:
      [boats-and-ports, noise-engines, loads-freight, asbestos-maintenance, upper-limb-movements]
  - label: bagagiste
    synonyms:
      [
        agent de piste,
        aéroport,
        assistant de piste,
        baggage handler,
        agent aéroportuaire,
        bagagiste aéroportuaire,
        tractiste,
        agent de trafic aérien,
        assistante de piste,
      ]
    classes: [noise-aircraft, loads-freight, upper-limb-movements, kneeling]
  - label: avitailleur
    synonyms: [avitaillement d'avions, avitailleuse]
    classes: [noise-aircraft, petrol-handling, truck-driving]
  - label: pilote d'avion
    synonyms:
      [
        pilote de ligne,
        pilote d'hélicoptère,
        aviateur,
        mécanicien navigant,
        pilot,
        copilote,
        commandant de bord,
        pilote de chasse,
        aviatrice,
        mécanicienne navigante,
        commandante de bord,
      ]
    classes: [flight-duty, noise-aircraft]
    main:
      tables:
        - RG-83
  - label: hôtesse de l'air
    synonyms: [steward, personnel navigant, PNC, flight attendant, chef de cabine]
    classes: [flight-duty, noise-aircraft, raised-arms]
    main:
      tables:
        - RG-83
  - label: conducteur de train
    synonyms:
      [conductrice de train, conducteur de locomotive, train driver, conducteur de locotracteur]
    classes: [noise-engines]
  - label: dépanneur-remorqueur
    synonyms: [dépanneur automobile, dépanneuse-remorqueuse, dépanneuse automobile]
    classes: [truck-driving, lubricants, upper-limb-movements, kneeling]
    main:
      tables:
        - RG-57
        - RG-97
        - RA-39
        - RA-57
