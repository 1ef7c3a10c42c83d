# Infectious agents and zoonoses.

classes:
  - id: care-staff
    label: personnel de soins
    links:
      RG-40: personnel de soins et assimilé
      RG-45:
        [
          "actes de soins, d'hygiène, d'entretien",
          travaux exposant aux produits biologiques d'origine humaine,
        ]
      RG-76: personnel de soins et assimilé
      RG-80: personnel de soins et assimilé
      RG-100: personnel de soins et assimilé
      RA-33: travaux exposant aux produits biologiques d'origine humaine
  - id: residential-care-staff
    label: soins aux personnes âgées ou handicapées
    links:
      RA-60: personnel administratif, de soins et assimilé
  - id: outpatient-care-staff
    label: soins hors de l'hôpital
    links:
      RG-40: personnel de soins et assimilé
      RG-45:
        [
          "actes de soins, d'hygiène, d'entretien",
          travaux exposant aux produits biologiques d'origine humaine,
        ]
      RG-80: personnel de soins et assimilé
      RG-100: personnel de soins et assimilé
      RA-33: travaux exposant aux produits biologiques d'origine humaine
  - id: allied-health-staff
    label: personnel de soins et assimilé
    links:
      RG-40: personnel de soins et assimilé
      RG-76: personnel de soins et assimilé
      RG-80: personnel de soins et assimilé
      RG-100: personnel de soins et assimilé
      RA-60: personnel administratif, de soins et assimilé
  - id: infectious-patient-care
    label: soins aux malades contagieux
    links:
      RG-54: contact de malades atteints de poliomyélite
      RG-55: prélèvements de produits pathologiques
      RG-96: personnel de soins et assimilé
      RA-38: contact de malades atteints de poliomyélite
  - id: care-service-staff
    label: personnel de service des établissements de soins
    links:
      RG-40: d'entretien, de service
      RG-45:
        [
          "actes de soins, d'hygiène, d'entretien",
          produits biologiques d'origine humaine et aux objets contaminés,
        ]
      RG-76: ["de service, d'entretien ou de services sociaux", "d'entretien, de service"]
      RG-80: de service et d'entretien
      RG-100: de service, d'entretien, administratif ou de services sociaux
      RA-33: produits biologiques d'origine humaine et aux objets contaminés
      RA-60: de soins et assimilé ou d'entretien
  - id: hospital-linen
    label: linge et matériel des services de soins
    links:
      RG-54: contact avec le matériel ou le linge utilisés
      RA-38: contact avec le matériel ou le linge utilisés
  - id: medical-laboratory
    label: personnel de laboratoire médical
    links:
      RG-40: personnel de soins et assimilé, de laboratoire
      RG-45: analyses de biologie médicale
      RG-76: personnel de soins et assimilé, de laboratoire
      RG-80: personnel de soins et assimilé, de laboratoire
      RG-100: personnel de soins et assimilé, de laboratoire
      RA-33: travaux exposant aux produits biologiques d'origine humaine
  - id: microbiology-laboratory
    label: laboratoires de bactériologie et de parasitologie
    links:
      RG-19: laboratoires de bactériologie
      RG-24: laboratoires servant au diagnostic de la brucellose
      RG-40: travaux de laboratoire de bactériologie
      RG-53: laboratoires effectuant le diagnostic
      RG-55: laboratoires de bactériologie
      RG-66bis: laboratoires de microbiologie
      RA-6: laboratoires servant au diagnostic de la brucellose
      RA-49: laboratoires effectuant le diagnostic
  - id: emergency-services
    label: services de secours et de sécurité
    links:
      RG-45: pompiers, secouristes, sauveteurs, ambulanciers, policiers, personnel pénitentiaire
  - id: childcare
    label: soins d'hygiène en crèche ou en institution
    links:
      RG-45: crèches, garderies, institutions sociales et médico-sociales
  - id: home-care-services
    label: aide à domicile auprès de personnes vulnérables
    links:
      RG-100: services d'aide et d'accompagnement à domicile
      RA-60: services d'aide et d'accompagnement à domicile
  - id: mortuary-care
    label: soins aux défunts
    links:
      RG-45: services de soins funéraires et morgues
      RA-33: travaux exposant aux produits biologiques d'origine humaine
  - id: waste-handling
    label: contact avec les déchets
    links:
      RG-45: ramassage, traitement, récupération de déchets médicaux, d'ordures ménagères
      RA-33: produits biologiques d'origine humaine et aux objets contaminés
  - id: wastewater
    label: contact avec les eaux usées
    links:
      RG-19: travaux effectués dans les égouts
      RG-45: l'exploitation et l'entretien des réseaux d'assainissement
      RA-5: travaux effectués dans les égouts
      RA-33: l'exploitation et l'entretien des réseaux d'assainissement
  - id: construction-sites
    label: travail sur les chantiers
    links:
      RG-46: chantiers du bâtiment, chantiers de travaux publics
      RG-77: chantiers du bâtiment, chantiers de travaux publics
      RA-15: chantiers du bâtiment, chantiers de terrassement
  - id: trenches
    label: travail en tranchée ou en galerie
    links:
      RG-19: les tranchées, les tunnels, les galeries, les souterrains
      RA-5: les tranchées, les tunnels, les galeries, les souterrains
  - id: waterway-maintenance
    label: entretien des milieux aquatiques
    links:
      RG-19: entretien des cours d'eau, canaux, marais, étangs et lacs
      RA-5: entretien des cours d'eau, canaux, marais, étangs et lacs
  - id: boats-and-ports
    label: travail sur les bateaux et dans les ports
    links:
      RG-19: les bateaux, les péniches, les installations portuaires
  - id: utility-lines
    label: réseaux en zone boisée
    links:
      RG-19: pose et entretien des lignes électriques, téléphoniques, des réseaux de gaz
      RA-5bis: toute zone présentant un couvert végétal
  - id: swimming-pools
    label: travail en piscine ou aux bains
    links:
      RG-40: travaux en milieu aquatique
      RG-45: dans les piscines, dans les établissements thermaux
      RG-46: travaux exécutés dans les bains et piscines
      RG-66: chloramine dans les piscines
      RG-66bis: saunas, piscines
      RA-15: travaux exécutés en milieu aquatique
      RA-16: travaux en milieu aquatique
      RA-45: manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - id: kitchens
    label: travail en cuisine ou en poissonnerie
    links:
      RG-19: les poissonneries, les cuisines
      RG-88: poissonneries, cuisines
      RA-5: les poissonneries, les cuisines
      RA-51: poissonneries, cuisines
  - id: canteens
    label: cuisines de restauration collective
    links:
      RG-45: cuisines de restauration collective
      RA-33: cuisines de restauration collective
  - id: dishwashing
    label: plonge en restauration
    links:
      RG-77: travaux de plonge en restauration
      RA-15: travaux de plonge en restauration
  - id: sweet-fruit
    label: manipulation de fruits sucrés
    links:
      RG-77: manipulation et emploi des fruits sucrés
      RA-15: manipulation et emploi des fruits sucrés
  - id: butchery
    label: travail des viandes
    links:
      RG-24: caprins, ovins, bovins, porcins
      RG-40: les boucheries, les charcuteries, les triperies
      RG-88: boucheries, charcuteries, triperies
      RG-92: boucheries, charcuteries, triperies
      RA-6: caprins, ovins, bovins, porcins
      RA-16: les boucheries, les charcuteries, les triperies
      RA-51: boucheries, charcuteries, triperies
      RA-55: boucheries, charcuteries, triperies
  - id: slaughterhouses
    label: abattage et équarrissage
    links:
      RG-19: les abattoirs, les chantiers d'équarrissage
      RG-40: travaux exécutés dans les abattoirs
      RG-46: les abattoirs, les chantiers d'équarrissage
      RG-86: travaux de soins, d'abattage, d'équarrissage
      RG-88: abattoirs, ateliers d'équarrissage
      RG-92: les abattoirs, les entreprises d'équarrissage
      RG-98: dans les abattoirs
      RA-1: animaux domestiques, leurs dépouilles
      RA-5: les abattoirs, les chantiers d'équarrissage
      RA-15: abattoirs, chantiers d'équarrissage
      RA-16: travaux exécutés dans les abattoirs
      RA-50: travaux de soins, d'abattage, d'équarrissage
      RA-51: abattoirs, ateliers d'équarrissage
      RA-55: les abattoirs, les entreprises d'équarrissage
      RA-57bis: dans les abattoirs
  - id: ruminants
    label: contact avec les bovins, ovins et caprins
    links:
      RG-18: en contact avec des animaux atteints
      RG-24: caprins, ovins, bovins, porcins
      RG-53: contact avec des bovins, caprins, ovins
      RA-4: en contact avec des animaux atteints
      RA-6: caprins, ovins, bovins, porcins
      RA-49: contact avec des bovins, caprins, ovins
  - id: cattle
    label: contact avec les bovins
    links:
      RG-40: porteurs de bacilles bovins
      RA-16: porteurs de bacilles bovins
  - id: pigs
    label: contact avec les porcs
    links:
      RG-24: caprins, ovins, bovins, porcins
      RG-88: élevages d'ovins, de porcins
      RG-92: travaux exposant au contact de porcs
      RA-6: caprins, ovins, bovins, porcins
      RA-51: élevages d'ovins, de porcins
      RA-55: travaux exposant au contact de porcs
  - id: birds
    label: contact avec les oiseaux et les volailles
    links:
      RG-66bis: poussières d'origine aviaire
      RG-87: contact avec des oiseaux, des volailles ou leurs déjections
      RA-45: poussières d'origine aviaire
      RA-52: contact avec des oiseaux, des volailles ou leurs déjections
  - id: animal-care
    label: soins aux animaux
    links:
      RG-19: travaux de soins aux animaux vertébrés
      RG-86: inoculation de germes à partir d'animaux
      RA-1: contact avec les animaux domestiques
      RA-5: travaux de soins aux animaux vertébrés
      RA-5bis: travaux de soins aux animaux vertébrés
      RA-50: inoculation de germes à partir d'animaux
  - id: mammals
    label: contact avec les mammifères
    links:
      RG-46: les ménageries, les élevages, les animaleries, les garderies d'animaux
      RA-15: élevage, animaleries, garderies d'animaux, ménageries
  - id: rabies-suspect-animals
    label: animaux suspects de rage
    links:
      RG-56: animaux atteints ou suspects de rage
      RA-30: animaux atteints ou suspects de rage
  - id: rodents
    label: lieux fréquentés par les rongeurs
    links:
      RG-96: travaux exposant au contact de rongeurs
      RA-56: locaux susceptibles d'abriter des rongeurs
  - id: forests
    label: présence habituelle en forêt
    links:
      RG-53: travaux effectués en forêt de manière habituelle
      RG-96: travaux exposant au contact de rongeurs
      RA-5bis: forêt, bois, bocage, steppe ou lande
      RA-49: travaux effectués en forêt de manière habituelle
      RA-56: travaux effectués en forêt
  - id: wild-game
    label: contact avec le gibier
    links:
      RG-68: travaux de gardes-chasse et gardes forestiers
      RA-7: travaux de gardes-chasse et gardes forestiers
  - id: farm-work
    label: travaux agricoles
    links:
      RA-1: travaux agricoles
  - id: aquatic-environments
    label: travail en milieu aquatique
    links:
      RG-40: travaux en milieu aquatique
      RA-15: travaux exécutés en milieu aquatique
      RA-16: travaux en milieu aquatique
  - id: raw-hides
    label: manipulation de peaux brutes
    links:
      RG-18: marchandises susceptibles d'avoir été souillées par des animaux
      RG-40: cuirs verts
      RG-68: transport et manipulation de peaux
      RG-88: cuirs verts
      RA-4: marchandises susceptibles d'avoir été souillées par des animaux
      RA-7: transport et manipulation de peaux
      RA-16: cuirs verts
      RA-51: cuirs verts
  - id: fieldwork
    label: travail de terrain en milieu naturel
    links:
      RG-19: forêt, bois, bocage, steppe ou lande
      RA-5bis: forêt, bois, bocage, steppe ou lande
