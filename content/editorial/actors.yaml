- id: cpam
  kind: fund
  scheme: general
  url: https://www.ameli.fr/assure/adresses-et-contacts
  source: service-public-claim
  name:
    fr: Caisse primaire d’assurance maladie (CPAM)
    en: Local health insurance fund (CPAM)
  role:
    fr: >-
      La CPAM reçoit la déclaration de maladie professionnelle des salariés du régime général. Elle
      étudie le dossier, saisit au besoin le comité régional, puis décide. Si la maladie est
      reconnue, elle prend en charge les soins et verse les indemnités.
    en: >-
      The CPAM receives occupational disease declarations from employees in the general scheme. It
      investigates, refers the file to the regional committee if needed, then decides. If the
      disease is recognised, it covers the care and pays the benefits.

- id: msa
  kind: fund
  scheme: agricultural
  url: https://www.msa.fr/lfy/web/msa/contact/coordonnees-msa
  source: CRPM L. 723-3
  name:
    fr: Mutualité sociale agricole (MSA)
    en: Agricultural social insurance fund (MSA)
  role:
    fr: >-
      La MSA assure les salariés et les exploitants agricoles contre les maladies professionnelles.
      Elle reçoit la déclaration, étudie le dossier, décide et verse les prestations. Elle mène
      aussi la prévention des risques en agriculture. En Alsace et en Moselle, les caisses
      d’assurance accidents agricoles gèrent un régime local.
    en: >-
      The MSA insures agricultural employees and farmers against occupational diseases. It receives
      the declaration, investigates, decides and pays the benefits. It also runs risk prevention in
      agriculture. In Alsace and Moselle, the agricultural accident insurance funds run a local
      scheme.

- id: cgss
  kind: fund
  scheme: both
  url: null
  source: CSS L. 752-4
  name:
    fr: Caisse générale de sécurité sociale (CGSS)
    en: Overseas social security fund (CGSS)
  role:
    fr: >-
      En Guadeloupe, en Guyane, en Martinique et à La Réunion, la CGSS gère les maladies
      professionnelles de tous les salariés, y compris agricoles. C’est à elle qu’ils envoient leur
      déclaration. Elle mène aussi des actions de prévention.
    en: >-
      In Guadeloupe, French Guiana, Martinique and Réunion, the CGSS handles occupational diseases
      for all employees, including agricultural ones. They send their declaration to it. It also
      carries out prevention work.

- id: cnam
  kind: fund
  scheme: general
  url: https://www.ameli.fr/
  source: CSS L. 221-1
  name:
    fr: Caisse nationale de l’assurance maladie (Cnam)
    en: National health insurance fund (Cnam)
  role:
    fr: >-
      La Cnam gère au niveau national la branche des accidents du travail et des maladies
      professionnelles du régime général. Elle veille à son équilibre financier et définit les
      mesures de prévention. Les demandes individuelles relèvent des CPAM.
    en: >-
      The Cnam runs the general scheme’s branch for work accidents and occupational diseases at
      national level. It oversees its finances and defines prevention measures. Individual claims go
      to the CPAM.

- id: fivp
  kind: fund
  scheme: both
  url: https://fonds-indemnisation-pesticides.fr/
  source: CSS L. 491-2
  name:
    fr: Fonds d’indemnisation des victimes de pesticides (FIVP)
    en: Compensation fund for pesticide victims (FIVP)
  role:
    fr: >-
      Le FIVP étudie les demandes de reconnaissance des maladies liées aux pesticides et décide,
      pour les deux régimes. Vous pouvez le saisir directement ou par votre caisse, qui reste
      chargée de verser les prestations. Il indemnise aussi les enfants malades d’avoir été exposés
      avant la naissance du fait du travail d’un parent.
    en: >-
      The FIVP investigates and decides claims for diseases linked to pesticides, in both schemes.
      You can apply directly or through your usual fund, which still pays the benefits. It also
      compensates children made ill by exposure before birth through a parent’s work.

- id: fiva
  kind: fund
  scheme: both
  url: https://www.fiva.fr/
  source: service-public-fiva
  name:
    fr: Fonds d’indemnisation des victimes de l’amiante (Fiva)
    en: Compensation fund for asbestos victims (FIVA)
  role:
    fr: >-
      Le Fiva indemnise les personnes malades de l’amiante, que la maladie soit reconnue
      professionnelle ou non, et leurs proches en cas de décès. Il faut lui adresser une demande
      distincte de la déclaration à la caisse. La victime a 10 ans pour le faire, à partir du
      premier certificat médical qui relie la maladie à l’amiante.
    en: >-
      The FIVA compensates people with an asbestos disease, whether or not it is recognised as
      occupational, and their relatives after a death. The application is separate from the
      declaration to your fund. The victim has 10 years to apply, from the first medical certificate
      that links the disease to asbestos.

- id: crrmp
  kind: committee
  scheme: both
  url: null
  source: CSS D. 461-27
  name:
    fr: Comité régional de reconnaissance des maladies professionnelles (CRRMP)
    en: Regional committee for the recognition of occupational diseases (CRRMP)
  role:
    fr: >-
      Le CRRMP réunit un médecin-conseil, un médecin inspecteur du travail ou un médecin compétent
      en pathologies professionnelles, et un praticien hospitalier. Il se prononce sur le lien avec
      le travail quand une condition du tableau manque ou que la maladie ne figure dans aucun
      tableau. C’est la caisse qui le saisit, et elle doit suivre son avis. Une réforme du 1er
      janvier 2027, non reprise ici, lui retire certains dossiers.
    en: >-
      The CRRMP brings together a medical adviser, a medical labour inspector or a doctor qualified
      in occupational disease, and a hospital specialist. It assesses the link with work when a
      condition of a table is not met or the disease is in no table. The fund refers the file to it
      and must follow its opinion. A reform of 1 January 2027, not reflected here, takes some files
      away from it.

- id: coct
  kind: committee
  scheme: general
  url: null
  source: CT R. 4641-13
  name:
    fr: Conseil d’orientation des conditions de travail (COCT)
    en: Working conditions advisory council (COCT)
  role:
    fr: >-
      Placé auprès du ministre du Travail, le COCT réunit l’État, les syndicats, les employeurs et
      des experts. Il donne son avis avant la création ou la révision d’un tableau du régime
      général. L’une de ses commissions se consacre aux pathologies professionnelles.
    en: >-
      The COCT advises the labour minister and brings together the State, trade unions, employers
      and experts. It gives an opinion before a general scheme table is created or revised. One of
      its commissions is devoted to occupational diseases.

- id: cosmap
  kind: committee
  scheme: agricultural
  url: null
  source: CRPM D. 751-19
  name:
    fr: Commission supérieure des maladies professionnelles en agriculture (Cosmap)
    en: Higher commission for occupational diseases in agriculture (Cosmap)
  role:
    fr: >-
      La Cosmap donne son avis sur la création et la modification des tableaux du régime agricole.
      Elle réunit notamment des représentants des ministères, des employeurs, des salariés, des
      victimes et de la MSA, ainsi que des experts.
    en: >-
      The Cosmap gives an opinion on new and amended tables of the agricultural scheme. Its members
      include experts and representatives of ministries, employers, employees, victims and the MSA.

- id: labour-ministry
  kind: administration
  scheme: both
  url: https://travail-emploi.gouv.fr
  source: CT R. 8121-14
  name:
    fr: Ministère du Travail
    en: Ministry of Labour
  role:
    fr: >-
      Sa direction générale du travail fixe les orientations de la politique du travail et dirige
      l’inspection du travail. Le conseil consulté sur les tableaux du régime général, le COCT, est
      placé auprès du ministre.
    en: >-
      Its Directorate-General for Labour sets labour policy and leads the labour inspectorate. The
      council consulted on the general scheme tables, the COCT, is attached to the minister.

- id: agriculture-ministry
  kind: administration
  scheme: agricultural
  url: https://agriculture.gouv.fr
  source: CRPM D. 751-20
  name:
    fr: Ministère de l’Agriculture
    en: Ministry of Agriculture
  role:
    fr: >-
      Le ministère suit les tableaux du régime agricole, qui sont créés et révisés par décret. Il
      siège à la Cosmap, la commission consultée sur ces tableaux, et lui soumet des questions
      médicales et techniques.
    en: >-
      The ministry oversees the agricultural scheme tables, which are created and revised by decree.
      It sits on the Cosmap, the commission consulted on these tables, and refers medical and
      technical questions to it.

- id: dreets
  kind: administration
  scheme: both
  url: null
  source: CT R. 8122-1
  name:
    fr: Direction régionale de l’économie, de l’emploi, du travail et des solidarités (DREETS)
    en: Regional directorate for the economy, employment, labour and solidarity (DREETS)
  role:
    fr: >-
      La DREETS applique dans la région la politique d’amélioration des conditions de travail. Elle
      organise l’inspection du travail et se coordonne avec les organismes de prévention. Elle
      s’appelle DRIEETS en Île-de-France et, en général, DEETS outre-mer.
    en: >-
      The DREETS applies the policy on better working conditions in its region. It organises labour
      inspection and coordinates with prevention bodies. It is called DRIEETS in Île-de-France and,
      in general, DEETS overseas.

- id: labour-inspectorate
  kind: administration
  scheme: both
  url: null
  source: CT L. 8112-1
  name:
    fr: Inspection du travail
    en: Labour inspectorate
  role:
    fr: >-
      L’inspection du travail veille au respect du code du travail, dont les règles de santé et de
      sécurité, et constate les infractions. La CPAM lui envoie une copie de chaque déclaration de
      maladie professionnelle. Elle ne décide pas de la reconnaissance.
    en: >-
      The labour inspectorate enforces the Labour Code, including its health and safety rules, and
      records offences. The CPAM sends it a copy of each occupational disease declaration. It does
      not decide on recognition.

- id: occupational-health
  kind: prevention
  scheme: both
  url: null
  source: CT L. 4622-2
  name:
    fr: Service de prévention et de santé au travail
    en: Occupational health service
  role:
    fr: >-
      Ce service, où exerce le médecin du travail, suit la santé des salariés et contribue à garder
      la trace de leurs expositions. Il conseille l’employeur et les salariés pour réduire les
      risques et aide au maintien dans l’emploi. La caisse peut demander l’avis du médecin du
      travail sur un dossier.
    en: >-
      This service, where the occupational physician works, monitors employees’ health and helps
      keep a record of their exposure. It advises employers and employees on reducing risks and
      helps people stay in work. The fund may ask the occupational physician for an opinion on a
      claim.

- id: carsat
  kind: prevention
  scheme: general
  url: null
  source: CSS L. 215-1
  name:
    fr: Caisse d’assurance retraite et de la santé au travail (Carsat)
    en: Regional pension and occupational health fund (Carsat)
  role:
    fr: >-
      La Carsat développe la prévention des risques dans les entreprises du régime général et
      participe au calcul de leurs cotisations. Elle peut demander à un employeur des mesures de
      prévention, et offre un service social aux assurés. En Île-de-France, ce rôle revient à la
      Cramif.
    en: >-
      The Carsat promotes risk prevention in general scheme companies and helps set their
      contributions. It can ask an employer to take preventive measures, and runs a social service
      for insured people. In Île-de-France, the Cramif has this role.

- id: crppe
  kind: prevention
  scheme: both
  url: null
  source: istnf-crppe
  name:
    fr: Centre régional de pathologies professionnelles et environnementales (CRPPE)
    en: Regional centre for occupational and environmental diseases (CRPPE)
  role:
    fr: >-
      Installé dans un hôpital public, le CRPPE aide à diagnostiquer et à prendre en charge les
      maladies qui peuvent être liées au travail ou à l’environnement. Il appuie les professionnels
      de santé de la région. Il participe aussi à l’enseignement et à la recherche.
    en: >-
      Based in a public hospital, the CRPPE helps diagnose and manage diseases that may be linked to
      work or the environment. It supports the health professionals of its region. It also takes
      part in teaching and research.

- id: inrs
  kind: prevention
  scheme: general
  url: https://www.inrs.fr/
  source: wikipedia-inrs
  name:
    fr: Institut national de recherche et de sécurité (INRS)
    en: National research and safety institute (INRS)
  role:
    fr: >-
      L’INRS est une association consacrée à la prévention des risques professionnels, gérée par des
      représentants des employeurs et des salariés et financée par l’Assurance Maladie. Il publie
      une base commentée des tableaux des deux régimes.
    en: >-
      The INRS is an association devoted to preventing occupational risks, run by employer and
      employee representatives and funded by the national health insurance. It publishes an
      annotated database of the tables of both schemes.

- id: anses
  kind: prevention
  scheme: both
  url: https://www.anses.fr/fr
  source: actu-environnement-anses
  name:
    fr: >-
      Agence nationale de sécurité sanitaire de l’alimentation, de l’environnement et du travail
      (Anses)
    en: Agency for food, environmental and occupational health and safety (Anses)
  role:
    fr: >-
      Depuis 2018, l’Anses mène l’expertise scientifique qui précède la création ou la révision des
      tableaux. Elle évalue les liens entre une exposition au travail et une maladie. L’État décide
      ensuite, après avoir consulté les partenaires sociaux.
    en: >-
      Since 2018, Anses has carried out the scientific assessment that precedes the creation or
      revision of tables. It evaluates the links between an exposure at work and a disease. The
      State then decides, after consulting unions and employers.

- id: sante-publique-france
  kind: prevention
  scheme: both
  url: https://www.santepubliquefrance.fr/
  source: inrs-surveillance
  name:
    fr: Santé publique France
    en: National public health agency (Santé publique France)
  role:
    fr: >-
      Avec des équipes de santé au travail volontaires, cette agence surveille les maladies liées au
      travail qui ne sont pas reconnues. Ses données servent à cibler la prévention, à estimer la
      sous-déclaration et à faire évoluer les tableaux.
    en: >-
      With volunteer occupational health teams, this agency monitors work-related diseases that are
      not recognised. Its data help target prevention, estimate under-reporting and update the
      tables.
