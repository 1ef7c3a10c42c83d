# Food trades, catering and the agri-food industry.

entries:
  - label: boulanger
    synonyms:
      [
        boulangère,
        boulangerie,
        boulanger-pâtissier,
        mitron,
        fournil,
        baker,
        pétrisseur,
        viennoisier,
        chef boulanger,
        viennoisière,
      ]
    classes: [flour-dust, upper-limb-movements, loads-storage]
    main:
      label: travail de la farine en boulangerie
      tables:
        - RG-63
        - RG-65
        - RG-66
        - RA-44
        - RA-45
  - label: pâtissier
    synonyms:
      [
        pâtissière,
        pâtisserie,
        tourier,
        viennoiserie,
        biscuiterie,
        pastry chef,
        biscuitier,
        chef pâtissier,
        tourière,
        biscuitière,
      ]
    classes: [flour-dust, sweet-fruit, upper-limb-movements, loads-storage]
    main:
      tables:
        - RG-57
        - RG-63
        - RG-65
        - RG-66
        - RA-39
        - RA-44
        - RA-45
  - label: pizzaïolo
    synonyms: [pizzaïola, crêpier, crêpière, pizzeria]
    classes: [flour-dust, food-allergens, upper-limb-movements, kitchens]
    main:
      tables:
        - RG-57
        - RG-65
        - RG-66
        - RA-39
        - RA-44
        - RA-45
  - label: chocolatier
    synonyms:
      [
        chocolatière,
        confiseur,
        confiseuse,
        confiserie,
        confiturier,
        glacier,
        chocolaterie,
        nougatier,
        confiturière,
      ]
    classes: [sweet-fruit, upper-limb-movements, allergenic-products]
  - label: meunier
    synonyms: [meunière, minoterie, minotier, meunerie, semoulerie, miller, minotière]
    classes: [flour-dust, grain-dust, noise-food-processing, loads-storage, rodents]
    main:
      tables:
        - RG-42
        - RG-63
        - RG-66
        - RG-66bis
        - RG-98
        - RA-45
        - RA-46
        - RA-57bis
  - label: boucher
    synonyms:
      [
        bouchère,
        boucherie,
        boucher-charcutier,
        tripier,
        butcher,
        chevillard,
        boucher chevalin,
        chef boucher,
        tripière,
        chevillarde,
      ]
    classes: [butchery, upper-limb-movements, loads-storage]
    links:
      RG-53: bovins, caprins, ovins, leurs viscères
      RA-49: bovins, caprins, ovins, leurs viscères
    main:
      tables:
        - RG-40
        - RG-57
        - RG-88
        - RG-92
        - RG-98
        - RA-16
        - RA-39
        - RA-51
        - RA-55
        - RA-57bis
  - label: charcutier
    synonyms:
      [charcutière, charcuterie, salaison, salaisonnier, boyaudier, salaisonnière, boyaudière]
    classes:
      [butchery, upper-limb-movements, loads-storage, noise-food-processing, allergenic-products]
    links:
      RG-66bis: charcuterie
    main:
      tables:
        - RG-57
        - RG-66bis
        - RG-88
        - RG-92
        - RG-98
        - RA-39
        - RA-45
        - RA-51
        - RA-55
        - RA-57bis
  - label: désosseur
    synonyms:
      [
        désosseuse,
        désossage,
        pareur,
        découpe de viande,
        atelier de découpe,
        meat cutter,
        opérateur de transformation des viandes,
        pareuse,
        opératrice de transformation des viandes,
      ]
    classes: [butchery, upper-limb-movements, loads-manufacturing, noise-food-processing]
    main:
      tables:
        - RG-57
        - RG-88
        - RG-92
        - RG-98
        - RA-39
        - RA-51
        - RA-55
        - RA-57bis
  - label: abattoir
    synonyms:
      [
        ouvrier d'abattoir,
        ouvrière d'abattoir,
        opérateur d'abattoir,
        abatteur de bestiaux,
        tueur en abattoir,
        saigneur,
        sacrificateur,
        dépouilleur,
        éviscérateur,
        déboyaudeur,
        opératrice d'abattoir,
        abatteuse de bestiaux,
        saigneuse,
        sacrificatrice,
        dépouilleuse,
        éviscératrice,
        déboyaudeuse,
      ]
    classes: [slaughterhouses, ruminants, birds, upper-limb-movements]
    links:
      RG-42: l'abattage et l'éviscération des volailles
      RG-68: travaux d'élevage, abattage, transport
      RG-77: travaux dans les abattoirs au contact des animaux
      RA-7: travaux d'élevage, abattage, transport
      RA-15:
        [travaux dans les abattoirs au contact des animaux, "abattoirs, chantiers d'équarrissage"]
      RA-46: l'abattage et l'éviscération des volailles
    main:
      tables:
        - RG-24
        - RG-42
        - RG-53
        - RG-57
        - RG-88
        - RG-98
        - RA-6
        - RA-39
        - RA-46
        - RA-49
        - RA-51
        - RA-57bis
        - RG-92
        - RG-19
        - RA-55
        - RA-5
  - label: abattage de volailles
    synonyms:
      [
        volailler,
        volaillère,
        découpe de volailles,
        accrocheur de volailles,
        plumage,
        accrocheuse de volailles,
      ]
    classes: [birds, upper-limb-movements, allergenic-products]
    links:
      RG-19: dans les abattoirs
      RG-42: plumage de volailles
      RG-66: plumes et de duvets
      RG-77: travaux dans les abattoirs
      RG-86: travaux de soins, d'abattage
      RG-88: volailleries
      RG-98: dans les abattoirs
      RA-5: dans les abattoirs
      RA-15: travaux dans les abattoirs
      RA-46: travail sur plumeuse de volailles
      RA-50: travaux de soins, d'abattage
      RA-51: volailleries
      RA-57bis: dans les abattoirs
    main:
      tables:
        - RG-42
        - RG-57
        - RG-87
        - RG-88
        - RA-39
        - RA-46
        - RA-51
        - RA-52
  - label: équarrisseur
    synonyms: [équarrissage, knacker]
    classes: [slaughterhouses, ruminants, rabies-suspect-animals, upper-limb-movements]
    main:
      tables:
        - RG-18
        - RG-19
        - RG-24
        - RG-40
        - RG-88
        - RG-98
        - RA-4
        - RA-5
        - RA-6
        - RA-16
        - RA-51
        - RA-57bis
  - label: inspecteur des viandes
    synonyms:
      [
        technicien des services vétérinaires,
        inspectrice des viandes,
        technicienne des services vétérinaires,
      ]
    classes: [butchery, ruminants, birds]
    links:
      RG-19: dans les abattoirs
      RG-92: [travaux d'inspection de viande de porc, 'boucheries, charcuteries, triperies']
      RA-5: dans les abattoirs
      RA-55: [travaux d'inspection de viande de porc, 'boucheries, charcuteries, triperies']
    main:
      tables:
        - RG-24
        - RG-40
        - RG-53
        - RG-92
        - RA-6
        - RA-16
        - RA-49
        - RA-55
  - label: fabrication de gélatine
    synonyms: [traitement des os]
    links:
      RG-18: débris d'animaux
      RG-40: du sang, des glandes, des os, des cornes
      RG-88: fabrication de gélatine
      RA-4: débris d'animaux
      RA-16: du sang, des glandes, des os, des cornes
      RA-51: fabrication de gélatine
  - label: poissonnier
    synonyms:
      [
        poissonnière,
        poissonnerie,
        mareyeur,
        mareyage,
        fileteur,
        fileteuse,
        écailler,
        fishmonger,
        découpeur de poissons,
        filetage de poissons,
        ouvrier de marée,
        écaillère,
        mareyeuse,
        découpeuse de poissons,
      ]
    classes: [kitchens, seafood-allergens, upper-limb-movements, loads-storage]
    links:
      RG-40: contact avec des eaux contaminées
      RA-16: contact avec des eaux contaminées
    main:
      tables:
        - RG-57
        - RG-66
        - RG-88
        - RG-98
        - RA-39
        - RA-45
        - RA-51
        - RA-57bis
  - label: cuisinier
    synonyms:
      [
        cuisinière,
        cuisine,
        chef de cuisine,
        commis de cuisine,
        aide-cuisinier,
        cuistot,
        traiteur,
        cook,
        grillardin,
        rôtisseur,
        cuisinier de collectivité,
        chef de partie,
        second de cuisine,
        entremétier,
        sushiman,
        restaurateur ambulant,
        food truck,
        chef cuisinier,
        commise de cuisine,
        traiteuse,
        grillardine,
        seconde de cuisine,
        restauratrice ambulante,
        cheffe de cuisine,
        cheffe de partie,
      ]
    classes:
      [kitchens, canteens, food-allergens, sweet-fruit, cleaning-products, upper-limb-movements]
    links:
      RG-66: [utilisations de farines, utilisation de détergents]
      RG-92: boyauderies, cuisines
      RA-55: boyauderies, cuisines
    main:
      tables:
        - RG-57
        - RG-65
        - RG-66
        - RG-77
        - RG-88
        - RA-15
        - RA-39
        - RA-44
        - RA-45
        - RA-51
  - label: restauration
    synonyms:
      [
        restaurant,
        hôtellerie-restauration,
        restauration rapide,
        équipier de restauration,
        employé de restauration,
        employé polyvalent de restauration,
        employée polyvalente de restauration,
        équipier polyvalent,
        fast-food,
        catering,
        employé de cafétéria,
        sandwicherie,
        snack,
        équipière de restauration,
        équipière polyvalente,
      ]
    classes: [kitchens, dishwashing, food-allergens, cleaning-products, upper-limb-movements]
    main:
      tables:
        - RG-57
        - RG-65
        - RG-77
        - RA-15
        - RA-39
        - RA-44
  - label: agent de restauration collective
    synonyms:
      [
        cantine,
        cantinière,
        cantinier,
        agent de cantine,
        restauration collective,
        restauration scolaire,
        employé de cantine,
        dame de cantine,
        employé de collectivité,
        agente de restauration collective,
        employée de cantine,
        employée de collectivité,
      ]
    classes: [kitchens, canteens, dishwashing, cleaning-products, upper-limb-movements]
    main:
      tables:
        - RG-45
        - RG-57
        - RG-65
        - RG-66
        - RG-77
        - RA-15
        - RA-33
        - RA-39
        - RA-44
        - RA-45
  - label: plongeur en restauration
    synonyms: [plonge, plongeuse en restauration, plongeur, dishwasher, plongeuse]
    classes: [dishwashing, canteens, cleaning-products, upper-limb-movements]
    main:
      tables:
        - RG-57
        - RG-65
        - RG-77
        - RA-15
        - RA-39
        - RA-44
  - label: serveur
    synonyms:
      [
        serveuse,
        garçon de café,
        chef de rang,
        maître d'hôtel,
        waiter,
        waitress,
        sommelier,
        sommelière,
        cafetier,
        limonadier,
        bistrotier,
        commis de salle,
        employé de salle,
        runner,
        maîtresse d'hôtel,
        limonadière,
        bistrotière,
        commise de salle,
        cheffe de rang,
      ]
    classes: [upper-limb-movements]
  - label: barman
    synonyms: [barmaid, barista, bartender]
    classes: [upper-limb-movements, sweet-fruit]
  - label: industrie agroalimentaire
    synonyms:
      [
        ouvrier agroalimentaire,
        ouvrière agroalimentaire,
        agroalimentaire,
        IAA,
        industrie alimentaire,
        food industry,
      ]
    classes:
      [upper-limb-movements, loads-manufacturing, noise-food-processing, disinfectants, enzymes]
    links:
      RG-19: fabriques de conserves alimentaires
      RG-66: [toute protéine en aérosol, travaux de désinfection et de stérilisation]
      RG-88: produits alimentaires d'origine animale
      RG-92: travaux de l'industrie alimentaire
      RA-5: fabriques de conserves alimentaires
      RA-51: produits alimentaires d'origine animale
      RA-55: travaux de l'industrie alimentaire
    main:
      tables:
        - RG-42
        - RG-57
        - RG-65
        - RG-66
        - RG-88
        - RG-98
        - RA-39
        - RA-44
        - RA-45
        - RA-46
        - RA-51
        - RA-57bis
  - label: conserverie
    synonyms: [ouvrier de conserverie, ouvrière de conserverie, cannery]
    classes: [upper-limb-movements, loads-manufacturing, sweet-fruit, food-allergens, sulphites]
    links:
      RG-19: fabriques de conserves alimentaires
      RG-42: emboîtage de conserves alimentaires
      RG-88: mise en conserve
      RA-5: fabriques de conserves alimentaires
      RA-34: conserveries de champignons
      RA-46: emboîtage de conserves alimentaires
      RA-51: mise en conserve
    main:
      tables:
        - RG-42
        - RG-57
        - RG-77
        - RG-88
        - RA-15
        - RA-39
        - RA-46
        - RA-51
  - label: fromager
    synonyms: [fromagère, fromagerie, affineur, affinage de fromages, cheesemaker, affineuse]
    classes: [enzymes, upper-limb-movements, loads-storage]
    links:
      RG-19: les laiteries, les fromageries
      RG-24: caprins, ovins, bovins, porcins
      RG-46: laiteries
      RG-66: toute protéine en aérosol
      RG-66bis: charcuterie, fromages
      RA-5: les laiteries, les fromageries
      RA-6: caprins, ovins, bovins, porcins
      RA-15: laiteries
      RA-45:
        [
          affinage de fromages,
          "manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits",
        ]
    main:
      tables:
        - RG-57
        - RG-66bis
        - RG-98
        - RA-39
        - RA-45
        - RA-57bis
  - label: laiterie
    synonyms: [ouvrier laitier, industrie laitière, dairy, beurrier, yaourtier]
    classes: [disinfectants, upper-limb-movements, loads-manufacturing, noise-bottling]
    links:
      RG-19: les laiteries, les fromageries
      RG-24: caprins, ovins, bovins, porcins
      RG-46: laiteries
      RA-5: les laiteries, les fromageries
      RA-6: caprins, ovins, bovins, porcins
      RA-15: laiteries
      RA-34: dans les laiteries et laboratoires de contrôle
    main:
      tables:
        - RG-24
        - RG-46
        - RG-57
        - RA-6
        - RA-15
        - RA-39
  - label: brasseur
    synonyms: [brasseuse, brasserie, malteur, malterie, brewer, malteuse]
    classes: [grain-dust, enzymes, noise-bottling, loads-storage]
    links:
      RG-19: les brasseries
      RG-46: les brasseries
      RG-66bis: ["du houblon, de l'orge", broyage des grains de céréales]
      RA-5: les brasseries
      RA-15: les brasseries
    main:
      tables:
        - RG-19
        - RG-46
        - RG-66
        - RG-66bis
        - RG-98
        - RA-5
        - RA-15
        - RA-45
        - RA-57bis
  - label: caviste
    synonyms:
      [
        ouvrier de chai,
        maître de chai,
        chai,
        cave viticole,
        vinification,
        œnologue,
        cellar worker,
        cidrier,
        cidrerie,
        agent de chai,
        ouvrier de cave,
        remueur,
        dégorgeur,
        maîtresse de chai,
        cidrière,
      ]
    classes: [sulphites, noise-bottling, loads-storage, upper-limb-movements, sweet-fruit]
    links:
      RG-19: les caves, les chais
      RA-5: les caves, les chais
    main:
      tables:
        - RG-19
        - RG-57
        - RG-66
        - RG-98
        - RA-5
        - RA-39
        - RA-45
        - RA-57bis
  - label: embouteillage
    synonyms: [embouteilleur, mise en bouteilles, bottling, embouteilleuse]
    classes: [noise-bottling, upper-limb-movements, loads-manufacturing]
  - label: torréfacteur
    synonyms: [torréfaction, torréfactrice]
    classes: [allergenic-products]
    links:
      RG-66: manipulation du café vert
      RG-66bis: manipulation du café vert
  - label: manufacture de tabac
    synonyms: [tabaculteur, cigarière, tabacultrice]
    classes: [allergenic-products]
    links:
      RG-66: préparation et manipulation du tabac
      RG-66bis: du soja, du tabac
  - label: huilerie
    synonyms: [trituration d'oléagineux]
    classes: [allergenic-products]
    links:
      RG-59: par l'hexane
      RG-66: résidus d'extraction des huiles
      RG-84: agents d'extraction
      RA-41: par l'hexane
      RA-48: agents d'extraction
  - label: sucrerie
    synonyms: [rhumerie, ouvrier sucrier]
    classes: [noise-food-processing, loads-manufacturing]
    links:
      RG-66bis: bagasse de la canne à sucre
      RA-45: particules végétales moisies
  - label: déshydratation de luzerne
    synonyms: [séchage de fourrage]
    classes: [mouldy-hay]
    links:
      RG-42: séchage de matières organiques par ventilation
      RG-66: poussières végétales
  - label: fabrication d'aliments du bétail
    synonyms: [nutrition animale, alimentation animale, provenderie]
    classes: [grain-dust, enzymes, antibiotics, noise-food-processing, loads-storage]
    links:
      RG-19: fabriques d'aliments du bétail
      RG-75: additifs alimentaires contenant du sélénium
      RA-5: fabriques d'aliments du bétail
      RA-26: vente d'aliments du bétail
    main:
      tables:
        - RG-42
        - RG-63
        - RG-66
        - RG-66bis
        - RA-45
        - RA-46
  - label: saunier
    synonyms:
      [paludier, marais salant, saliculteur, salinier, saunière, paludière, salicultrice, salinière]
    classes: [upper-limb-movements, loads-farming]
  - label: vendeuse en boulangerie
    synonyms: [vendeur en boulangerie]
    classes: [upper-limb-movements, allergenic-products]
    links:
      RG-65: farines de céréales
      RG-66: utilisations de farines
