# Noise, vibration, radiation and pressure.

classes:
  - id: noise-metalwork
    label: bruit du travail des métaux
    links:
      RG-42: travaux sur métaux par percussion, abrasion ou projection
      RA-46: travaux sur métaux par percussion, abrasion ou projection
  - id: noise-engines
    label: bruit des moteurs et compresseurs
    links:
      RG-42: propulseurs, réacteurs, moteurs thermiques
      RA-46: propulseurs, réacteurs, moteurs thermiques
  - id: noise-compressors
    label: bruit des installations sous pression
    links:
      RG-42: groupes électrogènes, groupes hydrauliques, installations de compression
      RA-46: groupes électrogènes, groupes hydrauliques, installations de compression
  - id: noise-woodworking
    label: bruit des machines à bois
    links:
      RG-42: emploi des machines à bois en atelier
      RA-46: emploi de machines à bois
  - id: noise-minerals
    label: bruit du travail de la pierre et des minéraux
    links:
      RG-42: le sciage, l'usinage de pierres et de produits minéraux
  - id: noise-explosives
    label: bruit des tirs et des explosifs
    links:
      RG-42: l'emploi ou la destruction de munitions ou d'explosifs
  - id: noise-plastics
    label: bruit des machines à plastique et caoutchouc
    links:
      RG-42: usinage des matières plastiques et du caoutchouc
      RA-46: usinage des matières plastiques et du caoutchouc
  - id: noise-food-processing
    label: bruit des machines agroalimentaires
    links:
      RG-42: le sciage, le broyage, la compression des produits alimentaires
      RA-46: machines à malaxer, couper, scier, broyer, comprimer des produits alimentaires
  - id: noise-bottling
    label: bruit de l'embouteillage
    links:
      RG-42: embouteillage
      RA-46: embouteillage
  - id: noise-aircraft
    label: bruit des aéronefs
    links:
      RG-42: travaux sur ou à proximité des aéronefs
  - id: noise-farm-machinery
    label: bruit des machines agricoles
    links:
      RA-46: moteurs ci-dessus mentionnés et le matériel tracté
  - id: noise-concrete-vibrators
    label: bruit du matériel vibrant
    links:
      RG-42: matériel vibrant pour l'élaboration de produits en béton
      RA-46: matériel vibrant pour l'élaboration de produits en béton
  - id: jackhammers
    label: marteaux piqueurs et perforateurs
    links:
      RG-42: marteaux et perforateurs pneumatiques
      RG-69: machines percutantes, telles que les marteaux piqueurs
      RA-29: machines percutantes, telles que les marteaux piqueurs
      RA-46: marteaux et perforateurs pneumatiques
  - id: hammer-drills
    label: perçage à percussion
    links:
      RG-69: les marteaux perforateurs, les perceuses à percussion
      RA-29: marteaux perforateurs
  - id: impact-wrenches
    label: serrage à la clé à choc
    links:
      RG-69: clés à choc
      RA-29: machines roto-percutantes
  - id: grinding
    label: meulage et polissage
    links:
      RG-42: le meulage, le polissage
      RG-69: travaux de meulage et de polissage
      RA-29: travaux de meulage et de polissage
      RA-46: le meulage, le polissage
  - id: sanders
    label: ponceuses et scies portatives
    links:
      RG-69: les ponceuses et les scies sauteuses
      RA-29: les ponceuses et les scies sauteuses
  - id: hammering
    label: chocs du martelage
    links:
      RG-69: [travaux de martelage, outil percuté ou percutant]
      RA-29: [travaux de martelage, outil percuté ou percutant]
  - id: nailers
    label: clouage et rivetage
    links:
      RG-69: utilisation de clouteuses et de riveteuses
      RA-29: utilisation manuelle d'outils percutants
  - id: fastening-guns
    label: scellement au pistolet
    links:
      RG-42: utilisation de pistolets de scellement
      RG-69: utilisation de pistolets de scellements
      RA-29: utilisation de pistolets de scellement
  - id: digging-tools
    label: outils percutants de terrassement et de démolition
    links:
      RG-69: travaux de terrassement et de démolition
      RA-29: travaux de terrassement et de démolition
  - id: chainsaws
    label: travail à la tronçonneuse
    links:
      RG-42: l'abattage, le tronçonnage, l'ébranchage mécanique des arbres
      RG-69: les scies à chaîne, les tronçonneuses
      RA-29: scies à chaîne
      RA-46: outils mus par les propulseurs ou moteurs
  - id: garden-machinery
    label: débroussaillage, taille et tonte
    links:
      RG-42: moteurs thermiques
      RG-69: les tronçonneuses et les débroussailleuses
      RA-29: les taille-haies, les débroussailleuses portatives, les tondeuses
      RA-46: le débroussaillage, le taillage de haies, le soufflage, la tonte
  - id: earthmoving-machines
    label: conduite d'engins de chantier
    links:
      RG-42: utilisation d'engins de chantier
      RG-97: conduite des engins et véhicules tout terrain
      RA-46: utilisation de bouteurs, de décapeurs, de chargeuses
      RA-57: engins de travaux agricoles ou publics
  - id: truck-driving
    label: conduite de poids lourds
    links:
      RG-97: conduite de tracteur routier et de camion monobloc
      RA-57: conduite de tracteurs routiers et de camions monoblocs
  - id: forklift-driving
    label: conduite de chariots automoteurs
    links:
      RG-97: chariot automoteur à conducteur porté
      RA-57: chariots automoteurs à conducteurs portés
  - id: tractor-driving
    label: conduite de tracteurs et de machines agricoles
    links:
      RG-97: tracteur agricole ou forestier
      RA-57: tracteurs ou machines agricoles
  - id: crane-operation
    label: conduite d'appareils de levage
    links:
      RG-97: portique, pont roulant, grue de chantier
  - id: crushers
    label: conduite de concasseurs et de broyeurs
    links:
      RG-42: le broyage, le concassage, le criblage
      RG-97: crible, concasseur, broyeur
      RA-57: crible, concasseur, broyeur
  - id: medical-radiation
    label: rayonnements ionisants en milieu médical
    links:
      RG-6: travaux exposant les travailleurs au rayonnement dans les hôpitaux
      RA-20: travaux effectués dans les services médicaux
  - id: industrial-radiation
    label: sources de rayonnements ionisants
    links:
      RG-6: rayons X ou des substances radioactives naturelles ou artificielles
      RA-20: travaux exposant à l'action des rayonnements ionisants
  - id: incandescent-materials
    label: verre ou métal incandescent
    links:
      RG-71: rayonnement thermique de verre ou de métal portés à incandescence
  - id: flight-duty
    label: service aérien
    links:
      RG-83: travaux effectués en service aérien
