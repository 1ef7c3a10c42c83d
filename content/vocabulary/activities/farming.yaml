# Crops, livestock, forestry, landscaping, fishing and animal care.

entries:
  - label: agriculteur
    synonyms: [agricultrice, agriculture, paysan, paysanne, farmer]
    classes:
      [
        pesticide-use,
        insecticide-use,
        herbicide-use,
        tractor-driving,
        noise-farm-machinery,
        loads-farming,
        upper-limb-movements,
        kneeling,
        grain-dust,
        mouldy-hay,
        animal-allergens,
        ruminants,
        cattle,
        animal-care,
        mammals,
        rodents,
        farm-work,
        petrol-tools,
        lubricants,
      ]
    main:
      tables:
        - RG-57
        - RG-66
        - RG-66bis
        - RG-97
        - RG-98
        - RG-102
        - RA-39
        - RA-45
        - RA-57
        - RA-57bis
        - RA-58
        - RA-61
        - RA-59
        - RA-11
  - label: exploitant agricole
    synonyms:
      [
        exploitante agricole,
        fermier,
        fermière,
        chef d'exploitation agricole,
        métayer,
        aide familial,
        aide familiale,
      ]
    classes:
      [
        pesticide-use,
        insecticide-use,
        herbicide-use,
        tractor-driving,
        noise-farm-machinery,
        loads-farming,
        upper-limb-movements,
        kneeling,
        grain-dust,
        mouldy-hay,
        animal-allergens,
        ruminants,
        cattle,
        animal-care,
        mammals,
        rodents,
        farm-work,
        petrol-tools,
        lubricants,
      ]
    main:
      tables:
        - RG-57
        - RG-66
        - RG-66bis
        - RG-97
        - RG-98
        - RG-102
        - RA-39
        - RA-45
        - RA-57
        - RA-57bis
        - RA-58
        - RA-61
        - RA-59
  - label: ferme
    synonyms: [exploitation agricole, polyculture-élevage]
    classes:
      [
        pesticide-use,
        insecticide-use,
        herbicide-use,
        tractor-driving,
        noise-farm-machinery,
        loads-farming,
        upper-limb-movements,
        kneeling,
        grain-dust,
        mouldy-hay,
        animal-allergens,
        ruminants,
        cattle,
        animal-care,
        mammals,
        rodents,
        farm-work,
        petrol-tools,
        lubricants,
      ]
    main:
      tables:
        - RG-57
        - RG-66
        - RG-66bis
        - RG-97
        - RG-98
        - RG-102
        - RA-39
        - RA-45
        - RA-57
        - RA-57bis
        - RA-58
        - RA-61
        - RA-59
  - label: ouvrier agricole
    synonyms:
      [
        ouvrière agricole,
        saisonnier agricole,
        farm worker,
        agent de plaine,
        journalier agricole,
        commis de ferme,
        commise de ferme,
      ]
    classes:
      [
        pesticide-use,
        insecticide-use,
        herbicide-use,
        tractor-driving,
        noise-farm-machinery,
        loads-farming,
        upper-limb-movements,
        kneeling,
        grain-dust,
        mouldy-hay,
        animal-allergens,
        ruminants,
        animal-care,
        mammals,
        rodents,
        farm-work,
        lubricants,
        cattle,
      ]
    main:
      tables:
        - RG-57
        - RG-66
        - RG-79
        - RG-97
        - RG-98
        - RG-102
        - RA-39
        - RA-45
        - RA-57
        - RA-57bis
        - RA-58
        - RA-61
        - RA-59
  - label: salarié agricole
    synonyms: [salariée agricole, aide agricole]
    classes:
      [
        pesticide-use,
        insecticide-use,
        herbicide-use,
        tractor-driving,
        noise-farm-machinery,
        loads-farming,
        upper-limb-movements,
        kneeling,
        grain-dust,
        mouldy-hay,
        animal-allergens,
        ruminants,
        animal-care,
        mammals,
        rodents,
        farm-work,
        lubricants,
        cattle,
      ]
    main:
      tables:
        - RG-57
        - RG-66
        - RG-79
        - RG-97
        - RG-98
        - RG-102
        - RA-39
        - RA-45
        - RA-57
        - RA-57bis
        - RA-58
        - RA-61
        - RA-59
  - label: céréalier
    synonyms:
      [
        céréalière,
        grandes cultures,
        cultivateur,
        cultivatrice,
        betteravier,
        moisson,
        arable farmer,
        maïsiculteur,
        sojaculteur,
        liniculteur,
        polyculteur,
        betteravière,
        maïsicultrice,
        sojacultrice,
        polycultrice,
      ]
    classes:
      [
        pesticide-use,
        insecticide-use,
        herbicide-use,
        tractor-driving,
        noise-farm-machinery,
        loads-farming,
        grain-dust,
        rodents,
        lubricants,
        farm-work,
      ]
    main:
      tables:
        - RG-66
        - RG-97
        - RG-102
        - RA-45
        - RA-57
        - RA-58
        - RA-59
        - RA-61
  - label: tractoriste
    synonyms:
      [
        conducteur d'engins agricoles,
        chauffeur agricole,
        entrepreneur de travaux agricoles,
        CUMA,
        tractor driver,
        conductrice d'engins agricoles,
        chauffeuse agricole,
        entrepreneuse de travaux agricoles,
      ]
    classes:
      [
        tractor-driving,
        noise-farm-machinery,
        pesticide-use,
        insecticide-use,
        lubricants,
        loads-landscaping,
        farm-work,
      ]
    main:
      tables:
        - RG-97
        - RG-102
        - RA-46
        - RA-57
        - RA-58
        - RA-59
        - RA-61
  - label: viticulteur
    synonyms: [viticultrice, viticulture, winegrower, propriétaire-récoltant]
    classes:
      [
        pesticide-use,
        insecticide-use,
        herbicide-use,
        arsenical-vine-treatment,
        tractor-driving,
        noise-farm-machinery,
        loads-farming,
        upper-limb-movements,
        kneeling,
        sulphites,
        farm-work,
      ]
    links:
      RA-29: utilisation de sécateurs pneumatiques
    main:
      tables:
        - RG-20
        - RG-57
        - RG-97
        - RG-98
        - RG-102
        - RA-10
        - RA-39
        - RA-57
        - RA-58
        - RA-59
        - RA-61
  - label: vigneron
    synonyms: [vigneronne]
    classes:
      [
        pesticide-use,
        insecticide-use,
        herbicide-use,
        arsenical-vine-treatment,
        tractor-driving,
        noise-farm-machinery,
        loads-farming,
        upper-limb-movements,
        kneeling,
        sulphites,
        farm-work,
      ]
    links:
      RA-29: utilisation de sécateurs pneumatiques
    main:
      tables:
        - RG-20
        - RG-57
        - RG-97
        - RG-98
        - RG-102
        - RA-10
        - RA-39
        - RA-57
        - RA-58
        - RA-59
        - RA-61
  - label: vigne
    synonyms: [vignoble]
    classes:
      [
        pesticide-use,
        insecticide-use,
        herbicide-use,
        arsenical-vine-treatment,
        tractor-driving,
        noise-farm-machinery,
        loads-farming,
        upper-limb-movements,
        kneeling,
        sulphites,
        farm-work,
      ]
    links:
      RA-29: utilisation de sécateurs pneumatiques
    main:
      tables:
        - RG-20
        - RG-57
        - RG-97
        - RG-98
        - RG-102
        - RA-10
        - RA-39
        - RA-57
        - RA-58
        - RA-59
        - RA-61
  - label: ouvrier viticole
    synonyms: [ouvrière viticole, tâcheron viticole, agent viticole]
    classes:
      [
        pesticide-use,
        insecticide-use,
        herbicide-use,
        arsenical-vine-treatment,
        tractor-driving,
        noise-farm-machinery,
        loads-farming,
        upper-limb-movements,
        kneeling,
        sulphites,
        farm-work,
      ]
    links:
      RA-29: utilisation de sécateurs pneumatiques
    main:
      tables:
        - RG-20
        - RG-57
        - RG-97
        - RG-98
        - RG-102
        - RA-10
        - RA-39
        - RA-57
        - RA-58
        - RA-59
        - RA-61
  - label: vendangeur
    synonyms: [vendangeuse, vendanges, grape picker]
    classes: [repeated-gripping, kneeling, loads-farming, treated-crops, sweet-fruit, farm-work]
    main:
      tables:
        - RG-57
        - RG-79
        - RG-98
        - RA-39
        - RA-53
        - RA-57bis
  - label: arboriculteur
    synonyms:
      [
        arboricultrice,
        arboriculture,
        verger,
        ouvrier arboricole,
        oléiculteur,
        fruit grower,
        agrumiculteur,
        pomiculteur,
        fruiticulteur,
        kiwiculteur,
        pruniculteur,
        nuciculteur,
        producteur de fruits,
        ouvrière arboricole,
        oléicultrice,
        agrumicultrice,
        pomicultrice,
        fruiticultrice,
        kiwicultrice,
        prunicultrice,
      ]
    classes:
      [
        pesticide-use,
        insecticide-use,
        tractor-driving,
        loads-farming,
        upper-limb-movements,
        climbing,
        sweet-fruit,
        allergenic-products,
        farm-work,
        noise-farm-machinery,
      ]
    links:
      RG-20: emploi de pesticides arsenicaux
      RA-10: manipulation ou emploi d'arsenic
      RA-29: utilisation de sécateurs pneumatiques
    main:
      tables:
        - RG-57
        - RG-98
        - RG-102
        - RA-39
        - RA-57
        - RA-57bis
        - RA-58
        - RA-59
        - RA-61
  - label: cueilleur
    synonyms: [cueilleuse, cueillette de fruits, tri de fruits, station fruitière, fruit picker]
    classes: [upper-limb-movements, loads-farming, treated-crops, sweet-fruit, allergenic-products]
    main:
      tables:
        - RG-57
        - RG-98
        - RA-39
        - RA-57bis
  - label: maraîcher
    synonyms:
      [
        maraîchère,
        maraîchage,
        légumier,
        serriste,
        endivier,
        market gardener,
        producteur de légumes,
        producteur de fraises,
        récolte des fraises,
        endivière,
        productrice de légumes,
        productrice de fraises,
      ]
    classes:
      [
        pesticide-use,
        insecticide-use,
        loads-farming,
        upper-limb-movements,
        kneeling,
        food-allergens,
        plant-allergens,
        tractor-driving,
        farm-work,
        noise-farm-machinery,
      ]
    links:
      RG-26: emploi du bromure de méthyle
      RA-23: emploi pour le traitement des sols
    main:
      tables:
        - RG-57
        - RG-65
        - RG-79
        - RG-98
        - RG-102
        - RA-39
        - RA-53
        - RA-57bis
        - RA-58
        - RA-59
        - RA-61
  - label: horticulteur
    synonyms:
      [
        horticultrice,
        horticulture,
        pépiniériste,
        pépinière,
        ouvrier horticole,
        floriculteur,
        horticulturist,
        bulbiculteur,
        rosiériste,
        greffeur,
        floricultrice,
        bulbicultrice,
        greffeuse,
      ]
    classes:
      [
        pesticide-use,
        insecticide-use,
        loads-farming,
        upper-limb-movements,
        kneeling,
        plant-allergens,
        farm-work,
      ]
    links:
      RG-26: emploi du bromure de méthyle
      RA-23: emploi pour le traitement des sols
    main:
      tables:
        - RG-57
        - RG-65
        - RG-66
        - RG-98
        - RG-102
        - RA-39
        - RA-44
        - RA-57bis
        - RA-58
        - RA-59
        - RA-61
  - label: paysagiste
    synonyms: [ouvrier paysagiste, landscaper]
    classes:
      [
        garden-machinery,
        pesticide-use,
        insecticide-use,
        herbicide-use,
        loads-landscaping,
        upper-limb-movements,
        kneeling,
        plant-allergens,
        petrol-tools,
        farm-work,
      ]
    links:
      RA-5bis: toute zone présentant un couvert végétal
      RA-14: emploi de ciments
      RA-35: dans les entreprises paysagistes
      RA-57: tondeuses autoportées
    main:
      tables:
        - RG-42
        - RG-57
        - RG-65
        - RG-69
        - RG-79
        - RG-102
        - RA-29
        - RA-39
        - RA-46
        - RA-57bis
        - RA-58
        - RA-61
        - RA-59
  - label: espaces verts
    synonyms: [agent des espaces verts]
    classes:
      [
        garden-machinery,
        pesticide-use,
        insecticide-use,
        herbicide-use,
        loads-landscaping,
        upper-limb-movements,
        kneeling,
        plant-allergens,
        petrol-tools,
        farm-work,
      ]
    links:
      RA-5bis: toute zone présentant un couvert végétal
      RA-14: emploi de ciments
      RA-35: dans les entreprises paysagistes
      RA-57: tondeuses autoportées
    main:
      tables:
        - RG-42
        - RG-57
        - RG-65
        - RG-69
        - RG-79
        - RG-102
        - RA-29
        - RA-39
        - RA-46
        - RA-57bis
        - RA-58
        - RA-61
        - RA-59
  - label: jardinier
    synonyms: [jardinière, jardinage, gardener]
    classes:
      [
        garden-machinery,
        pesticide-use,
        insecticide-use,
        herbicide-use,
        loads-landscaping,
        upper-limb-movements,
        kneeling,
        plant-allergens,
        petrol-tools,
        farm-work,
      ]
    links:
      RA-5bis: toute zone présentant un couvert végétal
      RA-14: emploi de ciments
      RA-35: dans les entreprises paysagistes
      RA-57: tondeuses autoportées
    main:
      tables:
        - RG-42
        - RG-57
        - RG-65
        - RG-69
        - RG-79
        - RG-102
        - RA-29
        - RA-39
        - RA-46
        - RA-57bis
        - RA-58
        - RA-61
        - RA-59
  - label: greenkeeper
    synonyms: [jardinier de golf, entretien de terrains de sport]
    classes:
      [
        garden-machinery,
        pesticide-use,
        insecticide-use,
        tractor-driving,
        upper-limb-movements,
        farm-work,
      ]
    main:
      tables:
        - RG-57
        - RG-102
        - RA-39
        - RA-46
        - RA-57
        - RA-58
        - RA-59
        - RA-61
  - label: champignonniste
    synonyms: [champignonnière, culture de champignons, mushroom grower]
    classes:
      [
        formaldehyde-disinfection,
        engine-exhaust,
        pesticide-use,
        upper-limb-movements,
        loads-farming,
        allergenic-products,
      ]
    links:
      RG-66: pollens et spores
      RG-66bis: manipulation de champignons comestibles
      RA-2: dans les champignonnières
      RA-28: [dans les champignonnières, travaux de désinfection]
      RA-28bis: [dans les champignonnières, opérations de désinfection]
      RA-34: production du mycélium
      RA-40: [dans les champignonnières, moteurs à allumage commandé]
      RA-45:
        [
          culture des champignons de couche,
          "manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits",
        ]
    main:
      tables:
        - RG-43
        - RG-57
        - RG-66bis
        - RA-2
        - RA-28
        - RA-28bis
        - RA-39
        - RA-40
        - RA-45
  - label: riziculteur
    synonyms: [riziculture, rizière, rizicultrice]
    classes: [pesticide-use, tractor-driving, farm-work, noise-farm-machinery]
    links:
      RG-19: travaux de drainage, de curage des fossés
      RA-2: dans les rizières
      RA-5: travaux de drainage, de curage des fossés
    main:
      tables:
        - RG-102
        - RA-2
        - RA-5
        - RA-58
  - label: bananeraie
    synonyms:
      [ouvrier de bananeraie, culture de la banane, planteur de bananes, planteuse de bananes]
    classes: [pesticide-use, insecticide-use, loads-farming, upper-limb-movements, farm-work]
    links:
      RG-19: travaux de culture de la banane
      RA-5: travaux de culture de la banane
    main:
      tables:
        - RG-19
        - RG-102
        - RA-5
        - RA-39
        - RA-57bis
        - RA-58
        - RA-59
        - RA-61
  - label: coupeur de canne
    synonyms:
      [culture de la canne à sucre, planteur de canne, coupeuse de canne, planteuse de canne]
    classes: [pesticide-use, loads-farming, upper-limb-movements, farm-work]
    links:
      RG-19: travaux de coupe de cannes à sucre
      RA-5: travaux de coupe de cannes à sucre
    main:
      tables:
        - RG-19
        - RG-57
        - RG-98
        - RA-5
        - RA-39
        - RA-57bis
  - label: applicateur de produits phytosanitaires
    synonyms: [applicatrice de produits phytosanitaires]
    classes: [pesticide-use, insecticide-use, herbicide-use, allergenic-products]
    links:
      RG-65: dithiocarbamates
      RG-66: utilisation de fungicides
      RA-25: préposés aux traitements phytosanitaires
      RA-48: produits à usage phytopharmaceutique
    main:
      tables:
        - RG-102
        - RA-58
        - RA-59
        - RA-61
  - label: agent de silo
    synonyms:
      [
        silo,
        coopérative agricole,
        stockage de céréales,
        magasinier agricole,
        grainetier,
        grainetière,
      ]
    classes: [grain-dust, pesticide-use, insecticide-use, rodents, loads-storage, forklift-driving]
    links:
      RG-26: agent de désinsectisation
      RA-8: organismes de stockage de produits agricoles
      RA-23: utilisation comme agent insecticide
    main:
      tables:
        - RG-66
        - RG-66bis
        - RG-98
        - RG-102
        - RA-45
        - RA-57bis
        - RA-58
        - RA-59
        - RA-61
  - label: semencier
    synonyms: [traitement des semences, station de semences, enrobage de semences, semencière]
    classes: [pesticide-use, insecticide-use, grain-dust, loads-storage]
    links:
      RG-2: phyto-pharmaceutiques contenant du mercure
      RA-12: traitement, conservation et utilisation de semences
    main:
      tables:
        - RG-66
        - RG-102
        - RA-45
        - RA-58
        - RA-59
        - RA-61
  - label: éleveur
    synonyms:
      [éleveuse, livestock farmer, polyéleveur, naisseur, aide d'élevage, polyéleveuse, naisseuse]
    classes:
      [
        ruminants,
        cattle,
        pigs,
        birds,
        animal-care,
        mammals,
        animal-allergens,
        mouldy-hay,
        treated-crops,
        loads-farming,
        tractor-driving,
        upper-limb-movements,
        rodents,
        noise-farm-machinery,
      ]
    main:
      tables:
        - RG-18
        - RG-24
        - RG-53
        - RG-57
        - RG-66
        - RG-98
        - RA-4
        - RA-6
        - RA-39
        - RA-45
        - RA-49
        - RA-57bis
  - label: élevage
    synonyms: [ouvrier d'élevage, agent d'élevage]
    classes:
      [
        ruminants,
        cattle,
        pigs,
        birds,
        animal-care,
        mammals,
        animal-allergens,
        mouldy-hay,
        treated-crops,
        loads-farming,
        tractor-driving,
        upper-limb-movements,
        rodents,
        noise-farm-machinery,
      ]
    main:
      tables:
        - RG-18
        - RG-24
        - RG-53
        - RG-57
        - RG-66
        - RG-98
        - RA-4
        - RA-6
        - RA-39
        - RA-45
        - RA-49
        - RA-57bis
  - label: éleveur de bovins
    synonyms:
      [
        éleveur laitier,
        élevage bovin,
        cattle farmer,
        producteur laitier,
        productrice laitière,
        producteur de lait,
        vituliculteur,
        éleveur de veaux,
        éleveur de vaches,
        manadier,
        gardian,
        productrice de lait,
        vitulicultrice,
        manadière,
      ]
    classes:
      [
        ruminants,
        cattle,
        animal-care,
        mammals,
        animal-allergens,
        mouldy-hay,
        treated-crops,
        loads-farming,
        tractor-driving,
        upper-limb-movements,
        rodents,
        noise-farm-machinery,
      ]
    links:
      RA-26: soins donnés au bétail
    main:
      tables:
        - RG-24
        - RG-46
        - RG-53
        - RG-57
        - RG-66bis
        - RG-98
        - RA-6
        - RA-15
        - RA-39
        - RA-45
        - RA-49
        - RA-57bis
  - label: vacher
    synonyms: [vachère, bouvier, étable]
    classes:
      [
        ruminants,
        cattle,
        animal-care,
        mammals,
        animal-allergens,
        mouldy-hay,
        treated-crops,
        loads-farming,
        tractor-driving,
        upper-limb-movements,
        rodents,
        noise-farm-machinery,
      ]
    links:
      RA-26: soins donnés au bétail
    main:
      tables:
        - RG-24
        - RG-46
        - RG-53
        - RG-57
        - RG-66bis
        - RG-98
        - RA-6
        - RA-15
        - RA-39
        - RA-45
        - RA-49
        - RA-57bis
  - label: berger
    synonyms: [bergère, bergerie, shepherd, moutonnier, pâtre, moutonnière]
    classes:
      [
        ruminants,
        animal-care,
        mammals,
        animal-allergens,
        mouldy-hay,
        treated-crops,
        loads-farming,
        upper-limb-movements,
      ]
    links:
      RG-88: élevages d'ovins
      RA-51: élevages d'ovins
      RA-52: élevages d'ovins
    main:
      tables:
        - RG-24
        - RG-53
        - RG-57
        - RG-66
        - RG-98
        - RA-6
        - RA-39
        - RA-45
        - RA-49
        - RA-57bis
  - label: éleveur de moutons
    synonyms: [éleveur ovin, élevage ovin]
    classes:
      [
        ruminants,
        animal-care,
        mammals,
        animal-allergens,
        mouldy-hay,
        treated-crops,
        loads-farming,
        upper-limb-movements,
      ]
    links:
      RG-88: élevages d'ovins
      RA-51: élevages d'ovins
      RA-52: élevages d'ovins
    main:
      tables:
        - RG-24
        - RG-53
        - RG-57
        - RG-66
        - RG-98
        - RA-6
        - RA-39
        - RA-45
        - RA-49
        - RA-57bis
  - label: chevrier
    synonyms: [chevrière, éleveur de chèvres, élevage caprin, goat farmer]
    classes:
      [
        ruminants,
        animal-care,
        mammals,
        animal-allergens,
        mouldy-hay,
        loads-farming,
        upper-limb-movements,
        treated-crops,
      ]
    main:
      tables:
        - RG-24
        - RG-53
        - RG-57
        - RG-66
        - RG-98
        - RA-6
        - RA-39
        - RA-45
        - RA-49
        - RA-57bis
  - label: tondeur de moutons
    synonyms: [tonte des moutons, sheep shearer]
    classes: [ruminants, animal-allergens, mammals, upper-limb-movements, kneeling, treated-crops]
    links:
      RG-88: élevages d'ovins
      RA-51: élevages d'ovins
    main:
      tables:
        - RG-24
        - RG-53
        - RG-57
        - RA-6
        - RA-39
        - RA-49
  - label: porcher
    synonyms: [porchère, porcherie]
    classes:
      [
        pigs,
        animal-care,
        mammals,
        animal-allergens,
        grain-dust,
        disinfectants,
        loads-farming,
        upper-limb-movements,
        treated-crops,
      ]
    main:
      tables:
        - RG-57
        - RG-66
        - RG-88
        - RG-92
        - RG-98
        - RA-39
        - RA-45
        - RA-51
        - RA-55
        - RA-57bis
  - label: éleveur de porcs
    synonyms: [élevage porcin, pig farmer]
    classes:
      [
        pigs,
        animal-care,
        mammals,
        animal-allergens,
        grain-dust,
        disinfectants,
        loads-farming,
        upper-limb-movements,
        treated-crops,
      ]
    main:
      tables:
        - RG-57
        - RG-66
        - RG-88
        - RG-92
        - RG-98
        - RA-39
        - RA-45
        - RA-51
        - RA-55
        - RA-57bis
  - label: aviculteur
    synonyms: [avicultrice, aviculture, élevage avicole, poulailler, poultry farmer]
    classes:
      [
        birds,
        animal-allergens,
        animal-care,
        formaldehyde-disinfection,
        disinfectants,
        loads-farming,
        upper-limb-movements,
        treated-crops,
      ]
    links:
      RG-88: de porcins, de volailles
      RA-51: de porcins, de volailles
    main:
      tables:
        - RG-57
        - RG-66
        - RG-66bis
        - RG-87
        - RG-98
        - RA-39
        - RA-45
        - RA-52
        - RA-57bis
  - label: éleveur de volailles
    synonyms: [éleveur de canards, gaveur, ramasseur de volailles, gaveuse]
    classes:
      [
        birds,
        animal-allergens,
        animal-care,
        formaldehyde-disinfection,
        disinfectants,
        loads-farming,
        upper-limb-movements,
        treated-crops,
      ]
    links:
      RG-88: de porcins, de volailles
      RA-51: de porcins, de volailles
    main:
      tables:
        - RG-57
        - RG-66
        - RG-66bis
        - RG-87
        - RG-98
        - RA-39
        - RA-45
        - RA-52
        - RA-57bis
  - label: accouveur
    synonyms: [couvoir, sexeur, accouveuse, sexeuse]
    classes: [birds, animal-allergens, formaldehyde-disinfection, hand-movements]
    main:
      tables:
        - RG-43
        - RG-66
        - RG-87
        - RA-28
        - RA-45
        - RA-52
  - label: éleveur d'oiseaux
    synonyms: [oiselier, oisellerie, colombophile, éleveur de pigeons, fauconnier, fauconnière]
    classes: [birds, animal-allergens]
  - label: cuniculteur
    synonyms: [éleveur de lapins, cuniculture, éleveur de visons, cuniculiculteur, cuniculicultrice]
    classes: [animal-allergens, animal-care, mammals]
    links:
      RG-68: léporidés, de petits rongeurs et d'animaux à fourrure
      RA-7: léporidés, de petits rongeurs et d'animaux à fourrure
    main:
      tables:
        - RG-66
        - RG-68
        - RG-86
        - RA-7
        - RA-45
        - RA-50
  - label: éleveur de gibier
    synonyms: [faisanderie]
    classes: [animal-allergens, animal-care, birds]
    links:
      RG-68: travaux d'élevage
      RG-88: de volailles ou de gibiers
      RA-7: travaux d'élevage
      RA-51: de volailles ou de gibier
    main:
      tables:
        - RG-68
        - RG-87
        - RG-88
        - RA-7
        - RA-51
        - RA-52
  - label: apiculteur
    synonyms: [apicultrice, apiculture, beekeeper]
    classes: [animal-allergens, loads-farming, farm-work]
  - label: éleveur d'insectes
    synonyms: [sériciculteur, magnanerie, magnanier, séricicultrice]
    classes: [allergenic-products]
    links:
      RG-66: arthropodes et de leurs larves
      RG-66bis: les arthropodes
  - label: inséminateur
    synonyms: [inséminatrice, insémination, technicien d'élevage]
    classes: [ruminants, cattle, animal-care, mammals, animal-allergens, upper-limb-movements]
    links:
      RG-92: travaux exposant au contact de porcs
      RA-55: entreprises d'insémination
    main:
      tables:
        - RG-24
        - RG-53
        - RG-57
        - RA-6
        - RA-39
        - RA-49
  - label: contrôleur laitier
    synonyms: [peseur laitier, contrôle laitier, contrôleuse laitière, peseuse laitière]
    classes: [ruminants, cattle, animal-allergens]
    links:
      RA-34: laiteries et laboratoires de contrôle
    main:
      tables:
        - RG-24
        - RG-53
        - RA-6
        - RA-49
  - label: palefrenier
    synonyms:
      [
        palefrenière,
        centre équestre,
        lad,
        écurie,
        haras,
        éleveur de chevaux,
        moniteur d'équitation,
        monitrice d'équitation,
        stable hand,
        étalonnier,
        enseignant d'équitation,
        guide équestre,
        soigneur d'équidés,
        cocher,
        soigneuse d'équidés,
      ]
    classes:
      [animal-care, mammals, animal-allergens, mouldy-hay, loads-farming, upper-limb-movements]
    main:
      tables:
        - RG-57
        - RG-66
        - RG-66bis
        - RG-98
        - RA-39
        - RA-45
        - RA-57bis
  - label: jockey
    synonyms: [cavalier d'entraînement]
    classes: [animal-care, animal-allergens, mouldy-hay, upper-limb-movements]
    main:
      tables:
        - RG-57
        - RG-66
        - RA-39
        - RA-45
  - label: driver de trot
    synonyms: [lad-driver, entraîneur de chevaux, entraîneuse de chevaux]
    classes: [animal-care, animal-allergens, mouldy-hay, upper-limb-movements]
    links:
      RA-57: conduite des sulkys de courses et d'entraînement de trot
    main:
      tables:
        - RG-57
        - RG-66
        - RA-39
        - RA-45
        - RA-57
  - label: maréchal-ferrant
    synonyms: [maréchalerie, pareur de sabots, farrier, maréchale-ferrante, pareuse de sabots]
    classes: [hammering, upper-limb-movements, kneeling, animal-allergens, animal-care]
    links:
      RG-42: le martelage
      RA-46: le martelage
      RA-57bis: entreprises artisanales rurales
    main:
      tables:
        - RG-57
        - RG-69
        - RG-79
        - RA-29
        - RA-39
        - RA-53
        - RA-57bis
  - label: vétérinaire
    synonyms: [véto, clinique vétérinaire, veterinarian]
    classes:
      [
        animal-care,
        ruminants,
        cattle,
        pigs,
        birds,
        rabies-suspect-animals,
        animal-allergens,
        antibiotics,
        latex-gloves,
        industrial-radiation,
        pesticide-use,
        upper-limb-movements,
      ]
    links:
      RG-40: [soins vétérinaires, porteurs de bacilles bovins]
      RG-46: travaux de soins et de toilettage
      RA-15: contact de mammifères d'élevage
      RA-26: soins donnés au bétail
    main:
      tables:
        - RG-19
        - RG-24
        - RG-53
        - RG-56
        - RG-66
        - RG-86
        - RA-5
        - RA-6
        - RA-30
        - RA-45
        - RA-49
        - RA-50
  - label: auxiliaire vétérinaire
    synonyms: [ASV, assistante vétérinaire, assistant vétérinaire]
    classes:
      [
        animal-care,
        rabies-suspect-animals,
        animal-allergens,
        antibiotics,
        latex-gloves,
        disinfectants,
        industrial-radiation,
      ]
    links:
      RG-46: travaux de soins et de toilettage
      RA-15: garderies d'animaux
    main:
      tables:
        - RG-46
        - RG-65
        - RG-66
        - RG-86
        - RA-15
        - RA-44
        - RA-45
        - RA-50
  - label: laboratoire vétérinaire
    synonyms: [laboratoire d'analyses vétérinaires]
    classes: [microbiology-laboratory, formaldehyde-fixation]
    links:
      RG-18: cadavres de ces animaux
      RG-24: [laboratoires vétérinaires, laboratoires servant au diagnostic de la brucellose]
      RG-56: laboratoire de diagnostic de la rage
      RG-68: contact des léporidés et des petits rongeurs
      RG-86: de laboratoire exposant à l'inoculation de germes
      RG-87: travaux de laboratoire
      RG-88: laboratoires vétérinaires
      RG-92: travaux de laboratoire
      RA-4: cadavres de ces animaux
      RA-6: [laboratoires vétérinaires, laboratoires servant au diagnostic de la brucellose]
      RA-7: contact des léporidés et des petits rongeurs
      RA-28bis: travaux dans les laboratoires
      RA-30: suspects de rage ou avec leurs dépouilles
      RA-50: de laboratoire exposant à l'inoculation de germes
      RA-51: laboratoires vétérinaires
      RA-52: travaux de laboratoire
      RA-55: travaux de laboratoire
    main:
      tables:
        - RG-24
        - RG-53
        - RG-87
        - RG-88
        - RG-92
        - RA-6
        - RA-49
        - RA-51
        - RA-52
        - RA-55
  - label: toiletteur
    synonyms: [toiletteuse, toilettage, toiletteur canin, pet groomer, toiletteuse canine]
    classes: [animal-allergens, animal-care, upper-limb-movements]
    links:
      RG-46: travaux de soins et de toilettage
      RG-65: ammonium quaternaires
      RA-15: animaleries, garderies d'animaux
    main:
      tables:
        - RG-46
        - RG-57
        - RG-66
        - RG-86
        - RA-15
        - RA-39
        - RA-45
        - RA-50
  - label: soigneur animalier
    synonyms:
      [
        soigneuse animalière,
        zoo,
        parc zoologique,
        parc animalier,
        zookeeper,
        dresseur animalier,
        dompteur,
        dresseuse animalière,
        dompteuse,
      ]
    classes:
      [
        animal-care,
        mammals,
        birds,
        animal-allergens,
        mouldy-hay,
        cattle,
        rabies-suspect-animals,
        upper-limb-movements,
      ]
    links:
      RG-88: travaux exécutés dans les parcs zoologiques
      RA-51: travaux exécutés dans les parcs zoologiques
      RG-24: caprins, ovins, bovins, porcins
      RA-6: caprins, ovins, bovins, porcins
    main:
      tables:
        - RG-19
        - RG-46
        - RG-66
        - RG-86
        - RG-87
        - RG-88
        - RA-5
        - RA-15
        - RA-45
        - RA-50
        - RA-51
        - RA-52
  - label: animalerie
    synonyms: [vendeur en animalerie, vendeuse en animalerie, pet shop]
    classes: [animal-care, mammals, birds, animal-allergens, rodents]
    links:
      RG-40: entretien des piscines et aquarium
      RG-68: vente de léporidés, de petits rongeurs
      RA-7: vente de léporidés, de petits rongeurs
    main:
      tables:
        - RG-46
        - RG-66
        - RG-86
        - RG-87
        - RA-15
        - RA-45
        - RA-50
        - RA-52
  - label: animalier de laboratoire
    synonyms: [animalière de laboratoire, zootechnicien de laboratoire]
    classes: [animal-care, animal-allergens, rodents, disinfectants]
    links:
      RG-46: laboratoires où sont utilisés des animaux d'expérience
      RG-68: contact des léporidés et des petits rongeurs
      RA-7: contact des léporidés et des petits rongeurs
      RA-15: animaleries
      RA-45:
        [
          élevage des petits animaux de laboratoire,
          "manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits",
        ]
    main:
      tables:
        - RG-46
        - RG-66
        - RG-66bis
        - RA-15
        - RA-45
  - label: chenil
    synonyms:
      [
        refuge animalier,
        fourrière animale,
        éleveur de chiens,
        éducateur canin,
        maître-chien,
        kennel,
        dresseur de chiens,
        agent cynophile,
        pension pour animaux,
        éleveur de chats,
        éleveur d'animaux de compagnie,
        comportementaliste animalier,
        éducatrice canine,
        dresseuse de chiens,
      ]
    classes: [animal-care, mammals, animal-allergens, rabies-suspect-animals]
  - label: bûcheron
    synonyms:
      [
        bûcheronne,
        bûcheronnage,
        abattage d'arbres,
        exploitation forestière,
        lumberjack,
        abatteur d'arbres,
        tronçonneur,
        ébrancheur,
        abatteuse d'arbres,
      ]
    classes:
      [chainsaws, forests, wood-dust, loads-farming, upper-limb-movements, petrol-tools, farm-work]
    links:
      RG-65: frullania
    main:
      tables:
        - RG-42
        - RG-47
        - RG-57
        - RG-69
        - RG-98
        - RA-5bis
        - RA-29
        - RA-36
        - RA-39
        - RA-46
        - RA-57bis
  - label: ouvrier forestier
    synonyms:
      [
        sylviculteur,
        sylviculture,
        sylvicultrice,
        ouvrier sylvicole,
        forestier,
        forestry worker,
        reboiseur,
        populiculteur,
        planteur forestier,
        ouvrière forestière,
        reboiseuse,
        populicultrice,
        planteuse forestière,
      ]
    classes:
      [
        chainsaws,
        garden-machinery,
        forests,
        wood-dust,
        loads-farming,
        upper-limb-movements,
        petrol-tools,
        farm-work,
        pesticide-use,
      ]
    links:
      RG-65: frullania
    main:
      tables:
        - RG-42
        - RG-57
        - RG-69
        - RG-98
        - RA-5bis
        - RA-29
        - RA-39
        - RA-46
        - RA-56
        - RA-57bis
  - label: élagueur
    synonyms: [élagueuse, élagage, arboriste grimpeur, tree surgeon, éhouppeur, éhouppeuse]
    classes:
      [
        chainsaws,
        forests,
        wood-dust,
        loads-landscaping,
        upper-limb-movements,
        petrol-tools,
        farm-work,
      ]
    main:
      tables:
        - RG-42
        - RG-47
        - RG-57
        - RG-69
        - RA-5bis
        - RA-29
        - RA-36
        - RA-39
        - RA-46
        - RA-57bis
  - label: débardeur
    synonyms:
      [
        débardage,
        conducteur d'engins forestiers,
        conducteur d'abatteuse,
        porteur forestier,
        débusqueur,
        porteuse forestière,
      ]
    classes: [forests, noise-farm-machinery, lubricants]
    links:
      RG-42: ébranchage mécanique des arbres
      RG-97: tracteur agricole ou forestier
      RA-57: tracteurs ou engins forestiers
    main:
      tables:
        - RG-42
        - RG-97
        - RA-46
        - RA-57
  - label: garde forestier
    synonyms:
      [
        agent forestier,
        technicien forestier,
        ONF,
        forest ranger,
        écogarde,
        ingénieur forestier,
        technicienne forestière,
        ingénieure forestière,
      ]
    classes: [forests, wild-game, rabies-suspect-animals]
    links:
      RG-19: expertise agricole et foncière, arpentage et levé de plan
  - label: garde-chasse
    synonyms: [piégeur, piégeage, gamekeeper, trappeur, louvetier]
    classes: [forests, wild-game, rabies-suspect-animals]
    links:
      RG-19: destruction des rongeurs
      RG-88: travaux de gardes-chasse
      RA-5: de piégeage, de garde-chasse
      RA-51: travaux de garde-chasse
  - label: garde-pêche
    synonyms: [pêcheur en eau douce, guide de pêche, pêcheuse en eau douce]
    classes: [aquatic-environments]
    links:
      RG-19: activités nautiques, halieutiques, subaquatiques
      RA-5: de garde-pêche, de pêche professionnelle en eau douce
    main:
      tables:
        - RG-19
        - RA-5
  - label: agent de rivière
    synonyms:
      [
        technicien de rivière,
        éclusier,
        éclusière,
        faucardage,
        entretien des cours d'eau,
        barragiste,
        garde-rivière,
        dragage,
        curage des fossés,
        technicienne de rivière,
      ]
    classes: [waterway-maintenance, garden-machinery]
    main:
      tables:
        - RG-19
        - RA-5
  - label: pisciculteur
    synonyms:
      [
        piscicultrice,
        pisciculture,
        aquaculteur,
        aquaculture,
        fish farmer,
        ouvrier aquacole,
        ouvrier piscicole,
        salmoniculteur,
        aquacultrice,
        salmonicultrice,
      ]
    classes:
      [
        aquatic-environments,
        loads-aquaculture,
        seafood-allergens,
        formaldehyde-disinfection,
        upper-limb-movements,
      ]
    links:
      RG-19: travaux piscicoles de production et d'élevage
      RG-88: pêcheries
      RA-5: travaux de pisciculture
      RA-51: pêcheries
    main:
      tables:
        - RG-19
        - RG-40
        - RG-57
        - RA-5
        - RA-16
        - RA-39
        - RA-57bis
  - label: ostréiculteur
    synonyms:
      [
        ostréicultrice,
        conchyliculteur,
        conchyliculture,
        ostréiculture,
        mytiliculteur,
        oyster farmer,
        ouvrier ostréicole,
        ouvrier conchylicole,
        ouvrier mytilicole,
        conchylicultrice,
        mytilicultrice,
      ]
    classes: [aquatic-environments, loads-aquaculture, seafood-allergens, upper-limb-movements]
    main:
      tables:
        - RG-57
        - RA-39
        - RA-57bis
  - label: marin-pêcheur
    synonyms:
      [
        pêcheur,
        pêche,
        chalutier,
        fisherman,
        patron de pêche,
        capitaine de pêche,
        pêcheuse,
        patronne de pêche,
      ]
    classes: [seafood-allergens, boats-and-ports, noise-engines, upper-limb-movements]
    links:
      RG-88: pêcheries
      RA-51: pêcheries
    main:
      tables:
        - RG-42
        - RG-57
        - RG-88
        - RA-39
        - RA-46
        - RA-51
  - label: goémonier
    synonyms: [algoculteur, récolte d'algues, goémonière, algocultrice]
    classes: [allergenic-products]
    links:
      RG-66bis: l'utilisation des algues et alginates
  - label: marchand de bestiaux
    synonyms:
      [
        négociant en bétail,
        transport d'animaux,
        maquignon,
        marchande de bestiaux,
        négociante en bétail,
        maquignonne,
      ]
    classes: [ruminants, cattle, pigs, mammals, animal-allergens, truck-driving]
    main:
      tables:
        - RG-18
        - RG-24
        - RG-53
        - RG-97
        - RA-4
        - RA-6
        - RA-49
        - RA-57
  - label: cressiculteur
    synonyms: [cressiculture, cressonnière, cressicultrice]
    classes: [waterway-maintenance, kneeling, repeated-gripping, farm-work]
  - label: naturaliste de terrain
    synonyms: [botaniste, zoologiste, ornithologue, écologue]
    classes: [forests, fieldwork]
  - label: épandage de fumier
    synonyms: [fumier, lisier, purin]
    classes: [ruminants, farm-work]
